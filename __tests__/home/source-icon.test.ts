import { sourceIcon } from '@/src/libs/source-icon';

test.each([
  ['mic', 'Game headset', 'microphone'],
  ['system', 'Desktop Audio', 'speaker'],
  ['app', 'Discord.exe', 'forum'],
  ['app', 'Game chat', 'forum'],
  ['app', 'SPOTIFY', 'music'],
  ['app', 'Google Chrome', 'web'],
  ['app', 'Game', 'gamepad-variant'],
  ['app', 'Hedgewars', 'application-outline'],
])('the %s source %j shows %s', (kind, name, icon) => {
  expect(sourceIcon({ kind, name })).toBe(icon);
});
