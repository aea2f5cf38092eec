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

function createPlatformProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpNativeMocks.ts'],
  };
}

/** `*.test.ts` files run once in Node; `*.test.tsx` files run on the iOS and the Android preset. */
module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
