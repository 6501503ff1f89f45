import path from 'node:path';
import { readArguments, USAGE } from '@/desktop/arguments.schema';
import { startCompanion } from '@/desktop/companion.service';
import type { RunningCompanion } from '@/desktop/companion.type';
import { EVERY_ADDRESS } from '@/desktop/network/addresses';
import { advertise } from '@/desktop/network/advertise.service';
import { createObsEngine } from '@/desktop/obs/obs-engine.service';
import { Refusal } from '@/protocol/computer/refusal';

const LONGEST_SHUTDOWN_MS = 15_000;
const CURED_BY_ARGUMENTS = ['usage', 'port-unavailable'];

function openPage(url: string) {
  import('open')
    .then(({ default: open }) => open(url))
    .catch(() => console.log(`Open ${url} in a browser.`));
}

function fail(error: unknown): never {
  console.error(error instanceof Refusal ? error.message : error);
  if (error instanceof Refusal && CURED_BY_ARGUMENTS.includes(error.code)) {
    console.error(USAGE);
  }
  process.exit(1);
}

function describeServer({ settings, serverProblem, port }: RunningCompanion) {
  const { name, serverOn } = settings();
  return serverOn
    ? (serverProblem() ??
        `Phones see this computer as "${name}", on port ${port}.`)
    : 'The companion server is off. Switch it on in the settings.';
}

async function main() {
  const { help, ...places } = readArguments(process.argv.slice(2));
  if (help) {
    console.log(USAGE);
    return;
  }

  const companion = await startCompanion({
    ...places,
    createEngine: createObsEngine,
    bindAddress: EVERY_ADDRESS,
    pageDir: path.join(import.meta.dirname, 'page'),
    advertise,
    openPage,
  });

  // One stray failure must not end capture for the evening.
  process.on('unhandledRejection', error => console.error(error));

  // npm passes Ctrl+C on as well, so one press can arrive twice.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    // `atomically` hooks signals to kill the process again, at once on Windows.
    process.removeAllListeners(signal).on(signal, () => {
      setTimeout(
        fail,
        LONGEST_SHUTDOWN_MS,
        'ClipPerch quit with work unfinished.',
      );
      companion.close().then(() => process.exit(0), fail);
    });
  }

  console.log(`ClipPerch is running. Settings: ${companion.pageUrl}`);
  console.log(describeServer(companion));
  console.log('Press Ctrl+C to quit.');
}

main().catch(fail);
