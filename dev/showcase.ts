import type { Plugin } from 'vite';
import type { RunningCompanion } from '@/desktop/companion.type';
import { discoveryQuery } from '@/dev/simulator/flaky-network';
import { describeComputer } from '@/protocol/computer/description';

/** Answers the dev server's bare address with the app and the companion's page side by side. */
export const showcase = (companion: RunningCompanion): Plugin => ({
  name: 'showcase',

  config: () => ({
    server: {
      proxy: {
        // Host and Origin pass through unchanged, so the page's own checks still hold.
        '/computer/': {
          target: companion.pageUrl,
          rewrite: url => url.replace('/computer', ''),
          configure(proxy) {
            proxy.on('proxyRes', ({ headers }) => {
              headers['x-frame-options'] = 'SAMEORIGIN';
              headers['content-security-policy'] = String(
                headers['content-security-policy'],
              ).replace("frame-ancestors 'none'", "frame-ancestors 'self'");
            });
          },
        },
      },
    },
  }),

  configureServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      request.url = request.url === '/' ? '/showcase.html' : request.url;
      next();
    });
  },

  transformIndexHtml: html =>
    html.replace(
      '?COMPUTER',
      discoveryQuery(companion.port, describeComputer(companion.identity())),
    ),
});
