const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

/** Packages that ship only ES modules or untranspiled React Native source. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@shopify/flash-list',
  '@zip.js',
  'adhan',
  'destr',
  'expo',
  'fast-check',
  'fast-png',
  'iconv-lite/dist',
  'iobuffer',
  'lucide-react-native',
  'modern-tar',
  'node-pg-migrate',
  'ofetch',
  'pure-rand',
  'react-native',
  'standard-navigation',
  'ufo',
  'uuid',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createNodeProject(displayName, testMatch, testPathIgnorePatterns = []) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...testPathIgnorePatterns],
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns,
  };
}

function createPlatformProject(platform, preset, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/setup-react-native.ts'],
  };
}

module.exports = {
  // The first render of a worker transforms React Native when the cache is cold.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    createNodeProject(
      'unit',
      ['<rootDir>/{src,dev,contract,test}/**/*.test.ts'],
      ['/src/adapters/', '/test/reference/'],
    ),
    createNodeProject('server', ['<rootDir>/server/**/*.test.ts']),
    createNodeProject('reference', ['<rootDir>/test/reference/**/*.test.ts']),
    createPlatformProject('android', androidPreset, [
      '<rootDir>/{src,test}/**/*.test.tsx',
      '<rootDir>/src/adapters/**/*.test.ts',
      '!**/ios/**',
    ]),
    createPlatformProject('ios', iosPreset, [
      '<rootDir>/{src,test}/**/*.test.tsx',
      '<rootDir>/src/adapters/**/*.test.ts',
      '!**/android/**',
    ]),
  ],
};
