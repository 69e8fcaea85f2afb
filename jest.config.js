function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/testing/jest-setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render of a run transforms React Native's source, which is slow with a cold cache.
  testTimeout: 60_000,
};
