const { transformIgnorePatterns: expoIgnorePatterns } = require('jest-expo/jest-preset')

const sharedConfig = {
  moduleNameMapper: {
    '^@app/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/modules/[^/]+/build/', '<rootDir>/dev/workspace/'],
}

/** Tests that run under plain Node, with no React Native environment. */
function createNodeProject(displayName, testMatch, overrides = {}) {
  return {
    ...sharedConfig,
    displayName,
    testMatch: testMatch.map(pattern => `<rootDir>/${pattern}`),
    testEnvironment: 'node',
    transform: {
      '\\.[jt]s$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform: 'web', isServer: true } },
      ],
    },
    ...overrides,
  }
}

const ESM_PACKAGES = 'immer|react-redux|@reduxjs/toolkit|@shopify/flash-list|@gorhom'
const usesRealEngine = { globalSetup: '<rootDir>/test/buildEngine.js' }

module.exports = {
  testTimeout: 180_000,
  // The default leaves one core idle, which on two cores means no parallel tests.
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit', [
      'src/{lib,engine,modules}/**/__tests__/*.test.ts',
      '{dev,plugins,scripts}/**/__tests__/*.test.ts',
      'test/app/**/*.test.ts',
    ]),
    {
      ...sharedConfig,
      displayName: 'ui',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/{src,test}/**/*.test.tsx',
        '<rootDir>/src/services/device/__tests__/*.test.ts',
      ],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/ui/setup.ts'],
      transformIgnorePatterns: expoIgnorePatterns.map(pattern =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
    },
    createNodeProject('engine', ['test/engine/**/*.test.ts'], usesRealEngine),
    createNodeProject('build', ['test/{build,native}/**/*.test.ts']),
    createNodeProject('extended', ['test/extended/**/*.test.ts'], usesRealEngine),
  ],
}
