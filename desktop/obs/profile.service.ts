import type { ObsConnection } from '@/desktop/obs/connection.service';

/** What OBS's encoders use unless they are told otherwise. */
const DEFAULT_KEYFRAME_GAP_FRAMES = 250;

export type ObsProfile = Awaited<ReturnType<typeof readProfile>>;

/** One section of the active profile's basic.ini. */
export function profileSection(obs: ObsConnection, parameterCategory: string) {
  return {
    async read(parameterName: string): Promise<string> {
      const { parameterValue } = await obs.call('GetProfileParameter', {
        parameterCategory,
        parameterName,
      });
      return parameterValue ?? '';
    },
    async write(values: Record<string, string | number | boolean>) {
      for (const [parameterName, value] of Object.entries(values)) {
        await obs.call('SetProfileParameter', {
          parameterCategory,
          parameterName,
          parameterValue: String(value),
        });
      }
    },
  };
}

/** Only simple mode's shared x264 encoder takes its options from basic.ini. */
async function readX264Options(obs: ObsConnection) {
  const simple = profileSection(obs, 'SimpleOutput');
  const applies =
    (await simple.read('RecQuality')) === 'Stream' &&
    (await simple.read('StreamEncoder')) === 'x264';
  return applies
    ? {
        text: await simple.read('x264Settings'),
        inUse: (await simple.read('UseAdvanced')) === 'true',
      }
    : null;
}

/** The active profile's saved settings. A running buffer may still have older ones. */
export async function readProfile(obs: ObsConnection) {
  const { currentProfileName, profiles } = await obs.call('GetProfileList');
  const video = await obs.call('GetVideoSettings');
  const fps = video.fpsNumerator / video.fpsDenominator;
  const isAdvanced =
    (await profileSection(obs, 'Output').read('Mode')) === 'Advanced';
  const outputSection = isAdvanced ? 'AdvOut' : 'SimpleOutput';
  const output = profileSection(obs, outputSection);
  const x264 = isAdvanced ? null : await readX264Options(obs);
  const keyint = x264?.inUse && /(?:^|\s)keyint=(\d+)/.exec(x264.text)?.[1];
  const encoders = [
    await output.read('RecEncoder'),
    await output.read('RecAudioEncoder'),
  ];

  return {
    name: currentProfileName,
    allNames: profiles,
    outputSection,
    folder: (await obs.call('GetRecordDirectory')).recordDirectory,
    pixelsPerSecond: video.outputWidth * video.outputHeight * fps,
    keyframeGapSec: Math.ceil(
      Number(keyint || DEFAULT_KEYFRAME_GAP_FRAMES) / fps,
    ),
    fps,
    canSetKeyframes: x264?.text === '',
    fitsMp4: !encoders.some(id => /prores|pcm|flac/i.test(id)),
    /** 0 unless the bit rate is known to be constant. OBS then ignores the size limit. */
    fixedKbps:
      !isAdvanced && (await output.read('RecQuality')) === 'Stream'
        ? Number(await output.read('VBitrate'))
        : 0,
    supportsBuffer: isAdvanced
      ? (await output.read('RecType')) !== 'FFmpeg'
      : (await output.read('RecQuality')) !== 'Lossless',
    bufferEnabled: (await output.read('RecRB')) === 'true',
    bufferSeconds: Number(await output.read('RecRBTime')),
    bufferMegabytes: Number(await output.read('RecRBSize')),
  };
}
