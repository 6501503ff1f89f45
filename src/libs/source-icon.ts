import type { AudioSource } from '@/protocol/model.type';

const DEVICE_ICONS = { mic: 'microphone', system: 'speaker' } as const;

/** The computer sends no icons, so the name decides. The first match wins. */
const APP_ICONS = [
  [/\b(chat|voice|discord|teamspeak|mumble|teams|zoom|slack)\b/i, 'forum'],
  [/\b(music|spotify|itunes|tidal|deezer|radio)\b/i, 'music'],
  [
    /\b(browser|chrome|chromium|firefox|(ms)?edge|safari|opera|brave)\b/i,
    'web',
  ],
  [/\b(video|media|vlc|mpv|youtube|twitch)\b/i, 'play-circle'],
  [/\b(alerts?|notifications?)\b/i, 'bell'],
  [/\b(games?|steam|xbox)\b/i, 'gamepad-variant'],
] as const;

export const sourceIcon = ({
  kind,
  name,
}: Pick<AudioSource, 'kind' | 'name'>) =>
  kind === 'app'
    ? (APP_ICONS.find(([words]) => words.test(name))?.[1] ??
      'application-outline')
    : DEVICE_ICONS[kind];
