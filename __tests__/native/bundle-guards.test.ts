import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';
import { findFaults } from '@/scripts/bundle-guards';

const root = mkdtempSync(path.join(tmpdir(), 'clipperch-bundle-'));
afterAll(() => rmSync(root, { recursive: true }));

const CAMERA = 'node_modules/@acme/camera';
const NESTED_CAMERA = 'node_modules/plain/node_modules/@acme/camera';

for (const library of [CAMERA, NESTED_CAMERA, 'node_modules/react-native']) {
  mkdirSync(path.join(root, library, 'android'), { recursive: true });
  writeFileSync(path.join(root, library, 'android/build.gradle'), '');
  writeFileSync(path.join(root, library, 'Library.podspec'), '');
}

const linkCamera = (platforms = {}) => ({
  '@acme/camera': {
    root: path.join(root, CAMERA),
    platforms: { android: {}, ios: {}, ...platforms },
  },
});

const faultsOf = (files, autolinking = {}) =>
  findFaults({
    root,
    platform: Platform.OS,
    sources: ['__prelude__', ...files.map(file => path.join(root, file))],
    autolinking,
  });

test('passes the app, the demo computer and linked libraries', () => {
  const files = [
    'index.js',
    'dev/demo/demo-computer.ts',
    'node_modules/plain/dev/index.js',
    'node_modules/react-native/index.js',
    `${CAMERA}/src/index.ts`,
  ];
  expect(faultsOf(files, linkCamera())).toEqual([]);
});

test.each(['dev/simulator/plain-desktop.ts', 'dev/demo-logins.ts'])(
  'refuses %s',
  file => {
    expect(faultsOf([file])).toEqual([`${file} is for development only`]);
  },
);

test.each([
  ['that autolinking does not know', {}],
  ['linked only on the other platform', linkCamera({ [Platform.OS]: null })],
])('refuses a native library %s', (_, autolinking) => {
  expect(faultsOf([`${CAMERA}/a.js`, `${CAMERA}/b.js`], autolinking)).toEqual([
    `${CAMERA} is not autolinked`,
  ]);
});

test('refuses a second copy of a linked library', () => {
  expect(faultsOf([`${NESTED_CAMERA}/index.js`], linkCamera())).toEqual([
    `${NESTED_CAMERA} is not autolinked`,
  ]);
});
