import { readdirSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { attempt, compact } from 'es-toolkit';

function ffmpegFoldersIn(parent: string) {
  const [, names] = attempt(() => readdirSync(parent));
  return (names ?? [])
    .filter(name => /ffmpeg/i.test(name))
    .map(name => path.join(parent, name));
}

/** Without the right to make links, winget leaves the programs inside their package. */
const wingetFolders = (root: string) => [
  path.join(root, 'Links'),
  ...ffmpegFoldersIn(path.join(root, 'Packages'))
    .flatMap(ffmpegFoldersIn)
    .map(build => path.join(build, 'bin')),
];

/** Where ffmpeg may be. An installer's change to `PATH` doesn't reach a program that is running. */
export function programFolders(
  platform = process.platform,
  env = process.env,
): string[] {
  const { PATH = '', LOCALAPPDATA, ProgramData, ProgramFiles } = env;
  const wingetRoots = compact([
    LOCALAPPDATA && path.join(LOCALAPPDATA, 'Microsoft/WinGet'),
    ProgramFiles && path.join(ProgramFiles, 'WinGet'),
  ]);
  const installed =
    platform === 'win32'
      ? [
          ...wingetRoots.flatMap(wingetFolders),
          ProgramData && path.join(ProgramData, 'chocolatey/bin'),
          path.join(os.homedir(), 'scoop/shims'),
        ]
      : ['/opt/homebrew/bin', '/usr/local/bin', '/opt/local/bin'];
  return compact([...PATH.split(path.delimiter), ...installed]).filter(folder =>
    path.isAbsolute(folder),
  );
}
