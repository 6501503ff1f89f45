import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const repository = path.resolve(import.meta.dirname, '..');
const pageSource = path.join(import.meta.dirname, 'page');
const output = path.join(repository, 'build/desktop');

// `vite build` writes the settings page; with `--app`, the companion as well.
export default defineConfig({
  root: pageSource,
  base: './',
  resolve: { alias: { '@': repository } },
  css: {
    postcss: {
      plugins: [tailwindcss(path.join(pageSource, 'tailwind.config.js'))],
    },
  },
  build: {
    outDir: path.join(output, 'page'),
    emptyOutDir: true,
    // The page's security policy allows no `data:` URLs.
    assetsInlineLimit: 0,
    rolldownOptions: {
      // "use client" in a library matters only to server rendering.
      checks: { pluginTimings: false, moduleLevelDirective: false },
    },
  },
  environments: {
    ssr: {
      // Little of these is used, and loading them whole costs memory.
      resolve: { noExternal: ['es-toolkit', 'mediabunny'] },
      build: {
        target: 'node20',
        outDir: output,
        emptyOutDir: false,
        rolldownOptions: {
          input: path.join(import.meta.dirname, 'main.ts'),
          output: {
            entryFileNames: '[name].mjs',
            chunkFileNames: '[name].mjs',
          },
        },
      },
    },
  },
});
