import { accessSync, constants } from 'node:fs';
import { access } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { attempt, noop } from 'es-toolkit';
import { execa } from 'execa';
import { codeOf, refusal } from '@/desktop/clips/failure';
import { programFolders } from '@/desktop/clips/program-folders';
import { createSignal } from '@/protocol/signal';

const LOOK_AGAIN_MS = 2000;

type Program = 'ffmpeg' | 'ffprobe';

interface RunOptions {
  signal?: AbortSignal;
  cwd?: string;
  /** Written to standard input once it is known. */
  input?: Promise<string>;
  /** For work that must leave the processor to the game. */
  lowPriority?: boolean;
  timeoutMs?: number;
}

const programIn = (folder: string, program: Program) =>
  path.join(folder, process.platform === 'win32' ? `${program}.exe` : program);

export type Ffmpeg = ReturnType<typeof createFfmpeg>;

/** Finds and runs ffmpeg, and the ffprobe beside it. */
export function createFfmpeg(onlyFolders?: string[]) {
  const folders = () => onlyFolders ?? programFolders();
  const installed = createSignal();
  let lookedAt = performance.now();
  let home = folders().find(folder => {
    const [error] = attempt(() =>
      accessSync(programIn(folder, 'ffmpeg'), constants.X_OK),
    );
    return !error;
  });

  async function lookAgain() {
    // No second search starts while one is held up by a slow network folder.
    lookedAt = Infinity;
    const found = await Promise.all(
      folders().map(folder =>
        access(programIn(folder, 'ffmpeg'), constants.X_OK).then(
          () => folder,
          () => undefined,
        ),
      ),
    );
    lookedAt = performance.now();
    const wasMissing = !home;
    home = found.find(Boolean);
    if (wasMissing && home) {
      installed.emit();
    }
  }

  function isPresent() {
    if (!home && performance.now() - lookedAt > LOOK_AGAIN_MS) {
      void lookAgain();
    }
    return home !== undefined;
  }

  /** Resolves with what the program wrote to standard output. */
  async function run(program: Program, args: string[], options: RunOptions) {
    options.signal?.throwIfAborted();
    if (!home) {
      throw refusal('ffmpeg-missing');
    }
    const child = execa(programIn(home, program), ['-v', 'error', ...args], {
      cwd: options.cwd,
      cancelSignal: options.signal,
      timeout: options.timeoutMs,
      killSignal: 'SIGKILL',
      stdin: options.input ? 'pipe' : 'ignore',
      encoding: 'buffer',
      stripFinalNewline: false,
    });
    const { pid } = child;
    if (options.lowPriority && pid) {
      // Throws if the program has already ended.
      attempt(() =>
        os.setPriority(pid, os.constants.priority.PRIORITY_BELOW_NORMAL),
      );
    }
    options.input?.then(text => child.stdin?.end(text), noop);

    try {
      return Buffer.from((await child).stdout);
    } catch (error) {
      if (program === 'ffmpeg' && codeOf(error) === 'ENOENT') {
        await lookAgain();
      }
      throw home ? error : refusal('ffmpeg-missing');
    }
  }

  return { isPresent, run, onInstalled: installed.subscribe };
}
