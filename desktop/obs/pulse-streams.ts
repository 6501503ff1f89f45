const FULL_VOLUME = 65_536;

export type PulseStream = ReturnType<typeof parseStreams>[number];

/**
 * The applications in `pactl list sink-inputs`. Its JSON form is no use: it is missing
 * before version 16, which in turn prints any name that isn't ASCII as "(null)".
 */
export function parseStreams(listing: string) {
  return listing.split(/^Sink Input #/m).flatMap(entry => {
    const property = (key: string) =>
      new RegExp(`^\\t\\t${key} = "(.*)"$`, 'm')
        .exec(entry)?.[1]
        ?.replace(/\\(.)/g, '$1');
    const appName = property('application.name');
    if (!appName || property('application.process.binary') === 'obs') {
      return [];
    }
    const level = /^\tVolume: [\w-]+: (\d+)/m.exec(entry)?.[1] ?? FULL_VOLUME;
    return {
      index: String(parseInt(entry, 10)),
      appName,
      // PulseAudio's scale is the cube root of the amplitude.
      volume: Math.min(
        100,
        Math.round((Number(level) / FULL_VOLUME) ** 3 * 100),
      ),
      muted: /^\tMute: yes/m.test(entry),
    };
  });
}
