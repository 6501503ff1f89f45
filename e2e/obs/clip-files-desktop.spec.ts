import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { execa } from 'execa';
import { test } from './clip-files.fixtures';
import { eventually, launch } from './rig/processes';

const NAME = '-[a] $(x) *, #1 🎯.mp4';

let environment, file, clip;

test.beforeEach(async ({ library, film }) => {
  expect(
    process.env.CLIPPERCH_ISOLATED,
    "the user's own trash is out of reach",
  ).toBeTruthy();
  environment = process.env;
  process.env = { ...environment, DISPLAY: '' };
  file = await film(NAME, { seconds: 2 });
  ({ clip } = await library.adopt(file));
});

test.afterEach(() => {
  process.env = environment ?? process.env;
});

/** Leaves only these programs on PATH. Each logs its arguments and runs its last line. */
function installOnly(space, lastLines) {
  const folder = path.join(space.root, 'programs');
  mkdirSync(folder);
  for (const [name, lastLine] of Object.entries(lastLines)) {
    const script = `#!/bin/sh\nprintf '%s\\n' "$@" > "$0.log"\n${lastLine}\n`;
    writeFileSync(path.join(folder, name), script, { mode: 0o755 });
  }
  Object.assign(process.env, { PATH: folder, DISPLAY: ':0' });
  return name => readFileSync(path.join(folder, `${name}.log`), 'utf8');
}

test('delete moves that one file to the trash', async ({
  library,
  space,
  film,
}) => {
  // Read as a pattern, the clip's name would match this one.
  const bystander = await film('-a $x z, #1 🎯.mp4', { seconds: 1 });
  const bytes = readFileSync(file);

  await library.send('clip.delete', clip);

  expect(library.clips()).toEqual([]);
  expect(space.names()).toEqual([path.basename(bystander)]);
  const trash = path.join(process.env.XDG_DATA_HOME, 'Trash/files');
  const trashed = readdirSync(trash).filter(name =>
    readFileSync(path.join(trash, name)).equals(bytes),
  );
  expect(trashed).toHaveLength(1);
});

test('copy puts the file on the X11 clipboard', async ({ library }) => {
  const server = launch(
    'Xvfb',
    '-displayfd 1 -nolisten unix -noreset'.split(' '),
  );
  try {
    const [number] = await eventually('Xvfb', () =>
      /^\d+$/m.exec(server.output()),
    );
    process.env.DISPLAY = `:${number}`;

    await library.send('clip.copy', clip);

    const pasted = await eventually(
      'the clipboard',
      () => execa`xclip -selection clipboard -target text/uri-list -out`,
    );
    expect(fileURLToPath(pasted.stdout)).toBe(file);
  } finally {
    await server.kill('SIGTERM');
  }
});

test('reveal asks the file manager to select the file', async ({
  library,
  space,
}) => {
  const logOf = installOnly(space, { 'dbus-send': 'exit 0' });
  await library.send('clip.reveal', clip);
  const [, address] = /^array:string:(.*)$/m.exec(logOf('dbus-send'));
  expect(fileURLToPath(address)).toBe(file);
});

test('reveal otherwise opens the folder, and does not wait for its window to close', async ({
  library,
  space,
}) => {
  const logOf = installOnly(space, {
    'dbus-send': 'exit 1',
    'xdg-open': 'while [ -e "$0" ]; do /bin/sleep 0.2; done',
  });
  await library.send('clip.reveal', clip);
  expect(logOf('xdg-open')).toBe(`${space.videos}\n`);
});

test('reveal and copy say what is missing', async ({ library, space }) => {
  await expect(library.send('clip.copy', clip)).rejects.toThrow(
    /without a desktop/,
  );
  installOnly(space, {});
  await expect(library.send('clip.reveal', clip)).rejects.toThrow(
    /No file browser/,
  );
  await expect(library.send('clip.copy', clip)).rejects.toThrow(/xclip/);
  process.env.WAYLAND_DISPLAY = 'wayland-0';
  await expect(library.send('clip.copy', clip)).rejects.toThrow(/wl-clipboard/);
});
