import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterTest } from '@/__tests__/support/cleanup';
import { programFolders } from '@/desktop/clips/program-folders';

test('a winget package is found once it is installed, though it made no link', () => {
  const LOCALAPPDATA = mkdtempSync(path.join(tmpdir(), 'clipperch-winget-'));
  afterTest(() => rmSync(LOCALAPPDATA, { recursive: true }));
  const bin = path.join(
    LOCALAPPDATA,
    'Microsoft/WinGet/Packages/Gyan.FFmpeg_Microsoft.Winget.Source_8wekyb3d8bbwe/ffmpeg-8.0-full_build/bin',
  );

  expect(programFolders('win32', { LOCALAPPDATA })).not.toContain(bin);
  mkdirSync(bin, { recursive: true });
  expect(programFolders('win32', { LOCALAPPDATA })).toContain(bin);
});
