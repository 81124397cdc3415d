const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const { standInsChosenBy, standInsFrom } = require('./scripts/lib/standIns');

const SOURCE_FILES = '\\.[jt]sx?$';

const ES_MODULES = [
  '@noble',
  '@scure',
  'country-to-currency',
  'es-hangul',
  'p-limit',
  'yocto-queue',
];

const NATIVE_SOURCES = ['@?react-native', '@?expo', '@shopify/flash-list', 'standard-navigation'];

const transformingOnly = (packages) => [`/node_modules/(?!${packages.join('|')})`];

/** Expo's transforms, which leave `import()` to Metro, with that turned into a `require`. */
function transformsFor(platform) {
  const { transform } = platform === 'ios' ? getIOSPreset() : getAndroidPreset();
  const [babel, options] = transform[SOURCE_FILES];
  const plugins = ['@babel/plugin-transform-dynamic-import'];
  return { ...transform, [SOURCE_FILES]: [babel, { ...options, plugins }] };
}

const aliasesWith = (standIns) => ({
  ...Object.fromEntries(Object.entries(standIns).map(([name, file]) => [`^${name}$`, file])),
  '^@/(.*)$': '<rootDir>/$1',
});

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['/test/phone/', '/test/release/'],
  // Plain Node, but compiled as for a phone.
  transform: transformsFor('ios'),
  transformIgnorePatterns: transformingOnly(ES_MODULES),
  moduleNameMapper: aliasesWith(standInsFrom('dev/fakes')),
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpProperties.ts'],
};

// These run Expo's own export and prebuild, which take minutes.
const releaseProject = {
  ...nodeProject,
  displayName: 'release',
  testMatch: ['<rootDir>/test/release/**/*.test.ts'],
  testPathIgnorePatterns: [],
};

const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
  transform: transformsFor(platform),
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [
    ...transformingOnly([...NATIVE_SOURCES, ...ES_MODULES]),
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: aliasesWith(standInsChosenBy(process.env)),
  setupFilesAfterEnv: [
    '<rootDir>/test/support/setUpProperties.ts',
    '<rootDir>/test/support/phone/setUp.ts',
  ],
});

/** @type {import('jest').Config} */
module.exports = {
  projects: [nodeProject, phoneProject('ios'), phoneProject('android'), releaseProject],
  // The first test to render a screen also waits for React Native to be compiled.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
