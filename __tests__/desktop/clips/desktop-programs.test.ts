import {
  copyInvocations,
  detectDesktop,
  revealInvocations,
} from '@/desktop/clips/desktop-programs';

const NAME = "it's $(odd); a,b & 100%.mp4";

test.each([
  ['win32', {}, 'windows'],
  ['darwin', { DISPLAY: ':0' }, 'macos'],
  ['linux', { DISPLAY: ':0', WAYLAND_DISPLAY: 'wayland-0' }, 'wayland'],
  ['linux', { DISPLAY: ':0' }, 'x11'],
  ['linux', {}, null],
])('%s with %j is %s', (platform, env, desktop) => {
  expect(detectDesktop(platform, env)).toBe(desktop);
});

test("PowerShell's script is the same for every file", () => {
  const [odd] = copyInvocations('windows', `C:\\${NAME}`);
  const [plain] = copyInvocations('windows', 'C:\\a.mp4');
  expect(odd.args).toEqual(plain.args);
  expect(Object.values(odd.env)).toEqual([`C:\\${NAME}`]);
});

test("AppleScript's source is the same for every file", () => {
  const [odd] = copyInvocations('macos', `/${NAME}`);
  const [plain] = copyInvocations('macos', '/a.mp4');
  expect(odd.args).toEqual([...plain.args.slice(0, -1), `/${NAME}`]);
});

test('Explorer gets the whole path inside one pair of quotes', () => {
  expect(revealInvocations('windows', `C:\\${NAME}`)).toMatchObject([
    { args: [`/select,"C:\\${NAME}"`], windowsVerbatimArguments: true },
  ]);
});

test('Linux programs get one address, with nothing in it to split at', () => {
  const [{ input }] = copyInvocations('wayland', `/${NAME}`);
  const [{ args }] = revealInvocations('wayland', `/${NAME}`);
  const address = input.trimEnd();

  expect(address).not.toMatch(/[\s,]/);
  expect(decodeURIComponent(address)).toContain(NAME);
  expect(args).toContain(`array:string:${address}`);
});
