// The real companion on loopback, over the sample engine with a checklist that tests script.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pairTestPhone } from '@/__tests__/support/test-phone';
import { startCompanion } from '@/desktop/companion.service';
import { createSampleEngine } from '@/dev/demo/sample-engine';

const cleanUps = [];

export const onCleanUp = step => cleanUps.push(step);

export async function cleanUp() {
  while (cleanUps.length > 0) {
    await cleanUps.pop()();
  }
}

export function temporaryFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'clipperch-'));
  onCleanUp(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The test's own timeout ends a wait that never does. */
export async function until(condition) {
  while (!condition()) {
    await sleep(5, undefined, { ref: false });
  }
}

function createScriptedEngine({ settings }) {
  const refuseIfAsked = () => {
    if (engine.refusal) {
      throw engine.refusal;
    }
  };
  const engine = {
    ...createSampleEngine(),
    settings,
    items: [],
    fixes: [],
    refusal: undefined,
    closed: false,
    checklist: () => engine.items,
    async fix(id) {
      refuseIfAsked();
      engine.fixes.push(id);
      engine.items = engine.items.map(item =>
        item.fix?.id === id ? { ...item, state: 'ok', fix: undefined } : item,
      );
    },
    async applySettings(next) {
      refuseIfAsked();
      engine.settings = next;
    },
    async close() {
      engine.closed = true;
    },
  };
  return engine;
}

export async function startTestCompanion(overrides = {}) {
  const options = {
    createEngine: createScriptedEngine,
    dataDir: temporaryFolder(),
    bindAddress: '127.0.0.1',
    port: 0,
    pagePort: 0,
    pageDir: path.resolve('desktop/page'),
    defaultName: 'Studio PC',
    ...overrides,
  };
  const companion = await startCompanion(options);
  onCleanUp(companion.close);
  const { gate, port, pagePort } = companion;
  return Object.assign(companion, {
    dataDir: options.dataDir,
    pair: deviceName =>
      pairTestPhone({
        port: companion.port,
        deviceName,
        approve: () => gate.answer(gate.prompt().id, true),
      }),
    async restart() {
      await companion.close();
      return startTestCompanion({ ...options, port, pagePort });
    },
  });
}
