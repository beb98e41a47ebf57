const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

/** `*.test.ts` files cover code that imports no React Native module. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  moduleNameMapper,
};

/** `*.test.tsx` files render components, once for each platform. */
const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', '<rootDir>/test/setupStyles.ts'],
  moduleNameMapper,
});

module.exports = {
  globalSetup: '<rootDir>/test/globalSetup.js',
  testTimeout: 120_000,
  projects: [nodeProject, ...['ios', 'android'].map(createPlatformProject)],
};
