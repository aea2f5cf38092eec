const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/build/'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

/** ES-module-only packages, which Babel must transform. */
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@hyunbinseo',
  'standard-navigation',
  'uuid',
  'yaml',
];
const transformIgnorePatterns = [`/node_modules/(?!${transformedPackages.join('|')})`];

const nodeProject = { ...shared, testEnvironment: 'node', transformIgnorePatterns };

function createPlatformProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      // The source, as in Metro: Babel does not recognize the gesture callbacks of the CommonJS build as worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNativeMocks.ts'],
  };
}

/**
 * `*.test.ts` files run once in Node, and `*.server.test.ts` files with the Go dev server started for them.
 * `*.test.tsx` files run on the iOS and the Android preset.
 */
module.exports = {
  // The first screen test of a run transforms the whole app.
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'logic', testMatch: ['**/*.test.ts', '!**/*.server.test.ts'] },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['**/*.server.test.ts'],
      globalSetup: '<rootDir>/dev/testing/setUpServerProject.ts',
      globalTeardown: '<rootDir>/dev/testing/tearDownServerProject.ts',
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
