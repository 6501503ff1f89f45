import { getRequestListener } from '@hono/node-server';
import { once } from 'es-toolkit';
import type {
  CompanionOptions,
  DesktopEngine,
  RunningCompanion,
} from '@/desktop/companion.type';
import { startComputer } from '@/desktop/computer.service';
import { claimInstance, pageUrlAt } from '@/desktop/instance.service';
import { createPageApp } from '@/desktop/page-server/page-app.service';
import { createStateFeed } from '@/desktop/page-server/state-feed.service';
import { watchUnseenPrompts } from '@/desktop/page-server/unseen-prompts';
import { openStores } from '@/desktop/stores.service';

/** The whole companion: the computer that phones talk to, and its settings page. */
export async function startCompanion<Engine extends DesktopEngine>(
  options: CompanionOptions<Engine>,
): Promise<RunningCompanion<Engine>> {
  const instance = await claimInstance(options.dataDir, options.pagePort);
  try {
    const stores = openStores(options.dataDir, options.defaultName);
    const computer = await startComputer(options, stores);

    const feed = createStateFeed(computer, options.bindAddress);
    const app = createPageApp(computer, feed, options.pageDir);
    instance.server.on(
      'request',
      getRequestListener(app.fetch, { overrideGlobalObjects: false }),
    );

    const pageUrl = pageUrlAt(instance.pagePort);
    const openPage = () => options.openPage?.(pageUrl);
    watchUnseenPrompts(computer.gate, feed.isWatched, openPage);
    if (stores.identity.isNew) {
      openPage();
    }

    return {
      ...computer,
      get port() {
        return computer.port;
      },
      pagePort: instance.pagePort,
      pageUrl,
      close: once(() => computer.close().finally(instance.release)),
    };
  } catch (error) {
    await instance.release();
    throw error;
  }
}
