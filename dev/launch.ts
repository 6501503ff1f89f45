// `npm run dev`: the app in a browser beside a companion of its own, all on loopback.
import path from 'node:path';
import { build, createServer } from 'vite';
import { startCompanion } from '@/desktop/companion.service';
import { LOOPBACK } from '@/desktop/network/addresses';
import { createObsEngine } from '@/desktop/obs/obs-engine.service';
import { showcase } from '@/dev/showcase';
import { createSampleDesktopEngine } from '@/dev/simulator/desktop-engine';
import { createScriptedEngine } from '@/dev/simulator/script';
import { Refusal } from '@/protocol/computer/refusal';

async function launch(withObs: boolean) {
  const home = path.resolve(
    process.env.DEV_HOME ?? 'build/dev',
    withObs ? 'obs' : 'sample',
  );
  const pageDir = path.join(home, 'page');
  await build({
    configFile: 'desktop/vite.config.mts',
    logLevel: 'warn',
    build: { outDir: pageDir },
  });
  const companion = await startCompanion({
    ...(withObs
      ? { createEngine: createObsEngine }
      : {
          createEngine: ({ settings }) =>
            createSampleDesktopEngine(
              createScriptedEngine({ heldSec: 8 }),
              settings,
            ),
          defaultName: 'Sample PC',
        }),
    dataDir: path.join(home, 'data'),
    bindAddress: LOOPBACK,
    port: 0,
    pagePort: 0,
    pageDir,
  });

  // Vite's `build` leaves this set to "production".
  process.env.NODE_ENV = 'development';
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'warn',
    plugins: [showcase(companion)],
  });
  await server.listen();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process
      .removeAllListeners(signal)
      .on(signal, () => companion.close().finally(() => process.exit()));
  }
  console.log(`ClipPerch is running at ${server.resolvedUrls?.local[0]}`);
}

launch(process.argv.includes('--obs')).catch(error => {
  console.error(error instanceof Refusal ? error.message : error);
  process.exit(1);
});
