const BASE_MODULES = ['time', 'astronomy'];
const DOMAIN_MODULES = [
  'prayer',
  'hijri',
  'ramadan',
  'location',
  'alerts',
  'settings',
];
const CONTROLLER_MODULES = [
  'audio',
  'mosque',
  'notifications',
  'storage',
  'runtime',
];
const INTERFACE_MODULES = ['components', 'theme', 'screens', 'navigation'];

const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-device-brightness',
    'react-native-file-access',
    'react-native-geolocation-service',
    'react-native-localize',
    'react-native-track-player',
  ],
  message: 'Only src/native imports device libraries.',
};
const ZONE_LIBRARY = {
  group: ['moment', 'moment-timezone'],
  message: 'Only src/time imports moment-timezone.',
};
const REACT_LIBRARIES = {
  group: ['react', 'react-native', 'react-i18next', 'recoil'],
  message: 'Domain modules and controllers run without React.',
};
const ICON_INDEX = {
  name: 'lucide-react-native',
  message:
    'Import from lucide-react-native/icons/<name>: Metro would bundle every icon of the index.',
};

const LOCAL_DATE_METHODS =
  '/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes|Seconds)|getTimezoneOffset|toLocale(Date|Time)?String|formatToParts)$/';

const toDirectories = modules => modules.map(name => `./src/${name}`);
const toGlobs = modules => modules.map(name => `src/${name}/**`);
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns, paths: [ICON_INDEX] }],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', 'assets', 'build', 'vendor'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          {
            target: [
              './src',
              './App.tsx',
              './index.js',
              './server',
              './contract',
            ],
            from: ['./dev', './test', './bench', './scripts'],
          },
          { target: ['./src', './App.tsx', './contract'], from: './server' },
          { target: ['./server', './contract'], from: './src' },
          {
            target: ['./App.tsx', './dev', './src/!(native)/**'],
            from: './src/native',
          },
          {
            target: toDirectories(BASE_MODULES),
            from: toDirectories(DOMAIN_MODULES),
          },
          {
            target: toDirectories([...BASE_MODULES, ...DOMAIN_MODULES]),
            from: toDirectories(['services', 'storage', 'runtime']),
          },
          {
            target: toDirectories([
              ...BASE_MODULES,
              ...DOMAIN_MODULES,
              ...CONTROLLER_MODULES,
            ]),
            from: toDirectories(['state', ...INTERFACE_MODULES]),
          },
          { target: './src/state', from: toDirectories(INTERFACE_MODULES) },
          {
            target: toDirectories(['components', 'theme', 'i18n']),
            from: './src/screens',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'App.tsx', 'contract/**'],
      rules: {
        ...restrictImports(DEVICE_LIBRARIES, ZONE_LIBRARY),
        'no-restricted-syntax': [
          'error',
          {
            selector: `CallExpression > MemberExpression.callee[property.name=${LOCAL_DATE_METHODS}]`,
            message:
              'Hermes caches the zone offset and uses the device tzdata. Use src/time.',
          },
          {
            selector:
              'MemberExpression[property.name=/^(toSorted|toReversed|toSpliced)$/], MemberExpression[object.name=/^(Object|Map)$/][property.name=groupBy]',
            message: 'Hermes lacks this built-in. Use lodash-es.',
          },
        ],
      },
    },
    {
      files: toGlobs(['astronomy', ...DOMAIN_MODULES, ...CONTROLLER_MODULES]),
      rules: restrictImports(DEVICE_LIBRARIES, ZONE_LIBRARY, REACT_LIBRARIES),
    },
    {
      files: ['src/time/**'],
      rules: restrictImports(DEVICE_LIBRARIES, REACT_LIBRARIES),
    },
    { files: ['src/native/**'], rules: restrictImports(ZONE_LIBRARY) },
    // It reads the device's own offset, to compare it with the bundled rules.
    {
      files: ['src/native/devicePreferences.ts'],
      rules: { 'no-restricted-syntax': 'off' },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    { files: ['test/**'], env: { jest: true } },
  ],
};
