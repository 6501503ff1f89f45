import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';

export type Environment = Record<string, string>;

/** Starts a long-running program and keeps what it prints. */
export function launch(program: string, args: string[], env?: Environment) {
  if (!process.env.CLIPPERCH_ISOLATED) {
    throw new Error('The OBS rig runs only inside e2e/obs/isolated.sh.');
  }
  const child = execa(program, args, {
    env,
    all: true,
    buffer: false,
    reject: false,
    stdin: 'ignore',
  });
  let output = '';
  child.all.on('data', chunk => (output += chunk));
  const exited = new Promise(resolve => child.once('exit', resolve));
  return {
    pid: child.pid!,
    output: () => output,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    signal: (name: NodeJS.Signals) => child.kill(name),
    async kill(name: NodeJS.Signals = 'SIGKILL') {
      child.kill(name);
      await exited;
    },
  };
}

/** Repeats `attempt` until it gives something truthy, and returns that. */
export async function eventually<Value>(
  what: string,
  attempt: () => Value | Promise<Value>,
  { everyMs = 50, timeoutMs = 30_000 } = {},
) {
  const deadline = Date.now() + timeoutMs;
  let cause;
  while (Date.now() < deadline) {
    try {
      const value = await attempt();
      if (value) {
        return value;
      }
    } catch (error) {
      cause = error;
    }
    await sleep(everyMs);
  }
  throw new Error(`Gave up waiting for ${what}.`, { cause });
}
