import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { execa } from 'execa';

/**
 * OBS writes its files through a separate muxer. In the rig's private mounts, this puts a
 * script in front of it that can be made to wait after the first 150 kB.
 */
export async function installSlowDisk(folder: string) {
  const { stdout: installed } =
    await execa`find /usr/bin /usr/lib -maxdepth 4 ! -readable -prune -o -name obs-ffmpeg-mux -print -quit`;
  const [muxer, script, flag] = ['muxer', 'muxer.sh', 'hold'].map(name =>
    path.join(folder, name),
  );
  copyFileSync(installed, muxer);
  writeFileSync(
    script,
    `#!/bin/sh
{ head -c 150000; while [ -e '${flag}' ]; do sleep 0.05; done; cat; } | '${muxer}' "$@"
`,
    { mode: 0o755 },
  );
  await execa`mount --bind ${script} ${installed}`;
  return {
    hold() {
      writeFileSync(flag, '');
      return () => rmSync(flag);
    },
    remove: () => execa`umount --lazy ${installed}`,
  };
}
