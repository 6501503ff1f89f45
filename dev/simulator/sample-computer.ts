import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK } from '@/desktop/network/addresses';
import { startCompanion } from '@/desktop/companion.service';
import { createApprover } from '@/dev/simulator/approver';
import { createSampleDesktopEngine } from '@/dev/simulator/desktop-engine';
import { startFlakyNetwork } from '@/dev/simulator/flaky-network';
import {
  createScriptedEngine,
  type SimulatorOptions,
} from '@/dev/simulator/script';
import { describeComputer } from '@/protocol/computer/description';

/** The real companion, encryption and all, over the scripted engine. */
export async function startSampleComputer(options: SimulatorOptions = {}) {
  const scripted = createScriptedEngine(options);
  const dataDir = await mkdtemp(path.join(tmpdir(), 'clipperch-sample-'));
  const companion = await startCompanion({
    createEngine: () => createSampleDesktopEngine(scripted),
    dataDir,
    defaultName: options.name ?? 'Sample PC',
    bindAddress: LOOPBACK,
    port: 0,
    pagePort: 0,
    pageDir: path.resolve('build/desktop/page'),
  });
  if (options.theme) {
    companion.setTheme(options.theme);
  }
  const network = await startFlakyNetwork(
    companion.port,
    describeComputer(companion.identity()),
  );

  return {
    ...scripted.script,
    ...network,
    ...createApprover(companion.gate, options.autoApprove),
    pageUrl: companion.pageUrl,
    setTheme: companion.setTheme,
    pairedPhones: companion.phones,
    revoke: () =>
      companion.phones().forEach(({ id }) => companion.gate.revoke(id)),
    async stop() {
      await network.shutDown();
      await companion.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
