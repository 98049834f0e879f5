const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lodash-es',
  'recoil',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
];

const createNodeProject = name => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transformIgnorePatterns,
});

const createReactNativeProject = (name, testPattern) => ({
  displayName: name,
  preset: '@react-native/jest-preset',
  testMatch: [testPattern],
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/test/support/setUpReactNative.ts'],
  moduleNameMapper: {
    // The build that Metro resolves on the phone.
    '^recoil$': '<rootDir>/node_modules/recoil/native/index.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('server'),
    createNodeProject('soak'),
    createReactNativeProject('app', '<rootDir>/test/app/**/*.test.{ts,tsx}'),
    createReactNativeProject('bench', '<rootDir>/bench/**/*.bench.tsx'),
  ],
};
