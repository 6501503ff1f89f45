// Everything that needs no React Native, run as native ES modules on real sockets.
module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/native/'],
  testTimeout: 30_000,
  extensionsToTreatAsEsm: ['.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/__tests__/support/node-setup.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      { configFile: false, presets: ['@babel/preset-typescript'] },
    ],
  },
};
