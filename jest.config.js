const onNode = (displayName, folders, more = {}) => ({
  displayName,
  roots: folders.map((folder) => `<rootDir>/${folder}`),
  testMatch: ['**/__tests__/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  ...more,
})

export default {
  testTimeout: 60_000,
  projects: [
    onNode('packages', ['packages']),
    onNode('server', ['backend', 'dev'], {
      globalSetup: '<rootDir>/backend/__tests__/support/startDatabase.js',
      globalTeardown: '<rootDir>/backend/__tests__/support/stopDatabase.js',
    }),
  ],
}
