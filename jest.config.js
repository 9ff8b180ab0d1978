const phonePreset = require('@react-native/jest-preset/jest-preset');

const PHONE_TESTS = [
  '<rootDir>/__tests__/**/*.test.tsx',
  '<rootDir>/__tests__/**/*.native.test.ts',
];

const common = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/packs'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/seed.ts'],
};

const nodeProject = {
  ...common,
  displayName: 'node',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.native\\.test\\.ts$'],
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/__tests__/support/transform.js' },
  // Several packages ship only ES modules.
  transformIgnorePatterns: [],
  // Looking a global up through the sandbox makes numeric loops many times slower.
  sandboxInjectedGlobals: ['Math', 'Number'],
};

const phoneProject = platform => ({
  ...phonePreset,
  ...common,
  displayName: platform,
  testMatch: PHONE_TESTS,
  haste: { ...phonePreset.haste, defaultPlatform: platform },
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/__tests__/support/phoneTransform.js',
    ...phonePreset.transform,
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@[^/]+/)?[^/]*react-native|@react-native|@react-navigation|@shopify|@op-engineering|standard-navigation|exifr|@exodus|encoding-sniffer)',
  ],
  setupFiles: [
    ...phonePreset.setupFiles,
    '<rootDir>/__tests__/support/nativeModules.ts',
  ],
});

module.exports = {
  projects: [nodeProject, phoneProject('ios'), phoneProject('android')],
  // A first run compiles React Native inside the first test that renders.
  testTimeout: 60_000,
};
