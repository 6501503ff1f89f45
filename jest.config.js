const preset = require('@react-native/jest-preset');

const NEED_BABEL = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gluestack-ui',
  '@legendapp',
  '@noble',
  '@sayem314',
  '@shopify',
  'toastify-react-native',
];

// Each test runs once for each platform, unless its name ends in one: `*.ios.test.ts`.
const project = (platform, otherPlatform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__/native'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
  setupFiles: ['<rootDir>/__tests__/native/support/phone.ts'],
  transform: { '\\.jsx$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${NEED_BABEL.join('|')})`],
  clearMocks: true,
});

module.exports = {
  // With an empty cache, Babel first works through every library, for each platform.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [project('android', 'ios'), project('ios', 'android')],
};
