import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { LOOPBACK } from '@/desktop/network/addresses';

/** Serves the browser entry's production build on a free loopback port. */
export async function servePreview(
  root = process.env.PREVIEW_DIR ?? 'build/preview',
) {
  const { fetch } = new Hono().use(serveStatic({ root }));
  const server = serve({
    fetch,
    hostname: LOOPBACK,
    port: 0,
    overrideGlobalObjects: false,
  }) as Server;
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
