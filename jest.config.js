const onNode = (displayName, folders, more = {}) => ({
  displayName,
  roots: folders.map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/__tests__/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  ...more,
})

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: 'mobile',
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // React Navigation is built as ES modules only, which these CommonJS tests cannot load, so its source is compiled.
  testEnvironment: 'node',
  testEnvironmentOptions: { customExportConditions: ['source', 'require', 'react-native'] },
  transformIgnorePatterns: ['/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|gifted-charts-core)'],
})

export default {
  testTimeout: 60_000,
  projects: [
    onNode('packages', ['packages']),
    onNode('server', ['backend', 'dev'], {
      setupFiles: ['<rootDir>/backend/__tests__/support/preloadLockfile.js'],
      globalSetup: '<rootDir>/backend/__tests__/support/startDatabase.js',
      globalTeardown: '<rootDir>/backend/__tests__/support/stopDatabase.js',
    }),
    onPhone('ios'),
    onPhone('android'),
  ],
}
