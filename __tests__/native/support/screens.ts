// What the screens need beyond the native modules: the view libraries' own Jest
// set-ups, and the style sheet that Metro would compile.
import { execFileSync } from 'node:child_process';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@/global.css', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Node has these and Hermes does not.
delete global.crypto;
delete global.structuredClone;
delete global.TextDecoder;
// Without it, react-native-get-random-values takes Jest for a browser's debugger.
global.nativeCallSyncHook = () => {};

configure({ asyncUtilTimeout: 60_000 });

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: 'pipe' },
).toString();

beforeEach(() => {
  // A live link renders whenever a message comes, never inside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});
