const preset = require('@react-native/jest-preset');

const PUBLISHED_AS_SOURCE = [
  'react-native',
  '@react-native',
  '@sayem314/react-native-keep-awake',
];

// Each test runs once for each platform, unless its name ends in one: `*.ios.test.ts`.
const project = (platform, otherPlatform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/__tests__/native'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
  setupFiles: ['<rootDir>/__tests__/native/support/phone.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${PUBLISHED_AS_SOURCE.join('|')})`,
  ],
  clearMocks: true,
});

module.exports = {
  testTimeout: 30_000,
  projects: [project('android', 'ios'), project('ios', 'android')],
};
