const babelConfig = require('./babel.config');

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

// Jest does not expand <rootDir> in a transform's pattern.
const APP_SOURCE_PATTERN = `^${__dirname.replace(/\W/g, '.')}/(src/.*|App)\\.tsx?$`;

// As on the phone, an app module is evaluated at its first use. Presets run last to first.
const inlineRequiresTransform = [
  'babel-jest',
  {
    configFile: false,
    presets: [
      {
        plugins: [
          require.resolve('metro-transform-plugins/private/inline-requires-plugin'),
        ],
      },
      ...babelConfig.presets,
    ],
  },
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
  // A test that loads a module lazily also waits for Babel, when the cache is cold.
  testTimeout: 300_000,
  projects: [
    createNodeProject('unit'),
    createNodeProject('server'),
    createNodeProject('soak'),
    createReactNativeProject('app', '<rootDir>/test/app/**/*.test.{ts,tsx}'),
    {
      ...createReactNativeProject(
        'startup',
        '<rootDir>/test/startup/*.test.tsx',
      ),
      transform: { [APP_SOURCE_PATTERN]: inlineRequiresTransform },
    },
    createReactNativeProject('bench', '<rootDir>/bench/**/*.bench.tsx'),
  ],
};
