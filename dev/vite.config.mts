import path from 'node:path';
import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const repository = path.resolve(import.meta.dirname, '..');
const inRepository = (file: string) => path.join(repository, file);

const plainExtensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
const extensions = [
  ...plainExtensions.map(extension => `.web${extension}`),
  ...plainExtensions,
];
// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;
const jsx = { runtime: 'automatic', importSource: 'nativewind' } as const;

// Libraries' marks for server rendering, and the Node half of CanvasKit's loader.
const HARMLESS_WARNINGS = /"use client"|externalized .*canvaskit\.js/;

/** Gives worklets their closures, as Metro's Babel pass does for a phone. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
      code: /['"]worklet['"]|react-native-(reanimated|gesture-handler)['"]/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: repository,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };

  return {
    root: inRepository('dev/browser'),
    base: './',
    define,
    plugins: [worklets],
    oxc: { jsx },
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: '@', replacement: repository },
      ],
    },
    css: {
      postcss: { plugins: [tailwindcss(inRepository('tailwind.config.js'))] },
    },
    server: { host: '127.0.0.1' },
    optimizeDeps: {
      include: ['@/src/libs/motion'],
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets],
        resolve: { extensions },
        transform: { define, jsx },
      },
    },
    build: {
      outDir: inRepository('build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        transform: { jsx },
        checks: { pluginTimings: false },
        onLog(level, log, report) {
          if (!HARMLESS_WARNINGS.test(log.message)) {
            report(level, log);
          }
        },
      },
    },
  };
});
