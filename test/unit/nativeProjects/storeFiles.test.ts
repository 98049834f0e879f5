import { readdirSync } from 'node:fs';
import { LANGUAGES, readText } from './projectFiles';

const NON_LOCALE_NAMES = ['primary_category.txt', 'review_information'];

function readStoreTexts(store, field) {
  const directory = `fastlane/metadata/${store}`;
  return readdirSync(directory)
    .filter(name => !NON_LOCALE_NAMES.includes(name))
    .map(locale => readText(`${directory}/${locale}/${field}.txt`).trim());
}

test.each([
  ['android', 'title', 30],
  ['android', 'short_description', 80],
  ['android', 'full_description', 4000],
  ['android', 'changelogs/default', 500],
  ['ios', 'name', 30],
  ['ios', 'subtitle', 30],
  ['ios', 'description', 4000],
])(
  'the %s %s has at most %i characters in each language',
  (store, field, limit) => {
    const texts = readStoreTexts(store, field);
    expect(texts).toHaveLength(LANGUAGES.length);
    expect(texts.filter(text => text.length > limit)).toEqual([]);
  },
);

test('the App Store keywords have at most 100 bytes', () => {
  const texts = readStoreTexts('ios', 'keywords');
  expect(texts.filter(text => Buffer.byteLength(text) > 100)).toEqual([]);
});
