import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { noop } from 'es-toolkit';

const WORKING_NAME =
  /^clipperch-(buffer|unfinished(?=.*\.part$))-([0-9a-f]{12})-\d+\.\w+$/;

export type WorkingFiles = ReturnType<typeof createWorkingFiles>;

/** Temporary names. They hold nobody's text, and tell this run's files from an earlier one's. */
export function createWorkingFiles() {
  const run = randomBytes(6).toString('hex');
  let count = 0;
  const nextStem = (role: string) => `clipperch-${role}-${run}-${++count}`;

  return {
    bufferStem: () => nextStem('buffer'),
    unfinishedName: () => `${nextStem('unfinished')}.part`,
    /** What a file was to the earlier run that left it, if it is such a file. */
    leftoverRole(name: string) {
      const [, role, owner] = WORKING_NAME.exec(name) ?? [];
      return owner === run ? undefined : role;
    },
  };
}

/** A working file that can't be removed now is dealt with at the next start. */
export const discard = (file: string) => rm(file, { force: true }).catch(noop);
