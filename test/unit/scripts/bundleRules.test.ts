import { findBundleErrors } from '../../../scripts/bundleRules';

const VALID_BUNDLE = {
  bytecodeBytes: 7_999_999,
  sourcePaths: [
    'index.js',
    'src/native/display.ts',
    'node_modules/library/dev/index.js',
  ],
  missingAudioPaths: [],
};

test('a bundle within the rules has no errors', () => {
  expect(findBundleErrors(VALID_BUNDLE)).toEqual([]);
});

test.each([
  [{ bytecodeBytes: 8_000_000 }, 'must stay under 8.00 MB'],
  [{ sourcePaths: ['dev/main.tsx'] }, 'dev/main.tsx is in the bundle'],
  [{ sourcePaths: ['test/fakes/a.ts'] }, 'test/fakes/a.ts is in the bundle'],
  [{ missingAudioPaths: ['a.m4a'] }, "a.m4a is not among the bundle's assets"],
])('%j is an error', (overrides, expectedMessage) => {
  expect(findBundleErrors({ ...VALID_BUNDLE, ...overrides })).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});
