import { finished } from 'node:stream/promises';
import type { HttpBindings } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { noop } from 'es-toolkit';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { streamSSE } from 'hono/streaming';
import type { Companion } from '@/desktop/companion.type';
import { FieldRefusal } from '@/desktop/field-refusal';
import { createActions } from '@/desktop/page-server/actions.service';
import { ownPageOnly, protectiveHeaders } from '@/desktop/page-server/guards';
import type { StateFeed } from '@/desktop/page-server/state-feed.service';
import { Refusal } from '@/protocol/computer/refusal';

const LARGEST_BODY_BYTES = 8 * 1024;

export function createPageApp(
  companion: Companion,
  feed: StateFeed,
  pageDir: string,
) {
  const app = new Hono<{ Bindings: HttpBindings }>();
  app.use(protectiveHeaders, ownPageOnly);

  app.get('/api/events', context =>
    streamSSE(context, async stream => {
      const unwatch = feed.watch(data => {
        void stream.writeSSE({ data });
      });
      await finished(context.env.outgoing).catch(noop);
      unwatch();
    }),
  );

  const smallBody = bodyLimit({
    maxSize: LARGEST_BODY_BYTES,
    onError: context => context.json({ message: 'That is too long.' }, 413),
  });
  for (const [name, run] of Object.entries(createActions(companion))) {
    app.post(`/api/${name}`, smallBody, async context => {
      const body: unknown = await context.req.json().catch(() => {
        throw new Refusal('invalid', 'The request is not JSON.');
      });
      await run(body);
      return context.body(null, 204);
    });
  }

  app.get(
    '*',
    (context, next) => {
      // After an update, a cached page would ask for scripts that are gone.
      context.header('Cache-Control', 'no-cache');
      return next();
    },
    serveStatic({ root: pageDir }),
  );

  app.onError((error, context) => {
    if (error instanceof Refusal) {
      const fields = error instanceof FieldRefusal ? error.fields : undefined;
      return context.json({ message: error.message, fields }, 422);
    }
    console.error(error);
    return context.json({ message: `That didn't work: ${error.message}` }, 500);
  });

  return app;
}
