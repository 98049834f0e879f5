import { groupBy, mapValues, uniq } from 'lodash-es';
import { LANGUAGE_CODES } from '../../../src/settings/settings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node, key) {
  return typeof node === 'string'
    ? [{ key, text: node }]
    : Object.entries(node).flatMap(([name, child]) =>
        flattenStrings(child, key ? `${key}.${name}` : name),
      );
}

const listStrings = language =>
  flattenStrings(require(`../../../src/i18n/locales/${language}`).default);
const groupPluralForms = language =>
  groupBy(listStrings(language), ({ key }) => key.replace(PLURAL_SUFFIX, ''));
const getPlaceholdersByKey = language =>
  mapValues(groupPluralForms(language), forms =>
    uniq(forms.flatMap(({ text }) => text.match(/{{.*?}}/g) ?? [])).sort(),
  );

describe.each(LANGUAGE_CODES)('the %s locale', language => {
  it('has the same keys and placeholders as English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  it('has exactly the plural forms of its language', () => {
    const expectedForms = new Intl.PluralRules(language)
      .resolvedOptions()
      .pluralCategories.sort();
    const formsByKey = groupBy(
      listStrings(language)
        .map(({ key }) => key)
        .filter(key => PLURAL_SUFFIX.test(key))
        .sort(),
      key => key.replace(PLURAL_SUFFIX, ''),
    );

    expect(formsByKey).toEqual(
      mapValues(formsByKey, (_forms, key) =>
        expectedForms.map(form => `${key}_${form}`),
      ),
    );
  });

  it('has no empty string', () => {
    expect(
      listStrings(language).filter(({ text }) => text.trim() === ''),
    ).toEqual([]);
  });

  it('has no number that would bypass the digit setting', () => {
    const hasLiteralNumber = ({ text }) =>
      /{{count}}|[\d٠-٩۰-۹]/.test(text.replace(/MP3|M4A/g, ''));

    expect(listStrings(language).filter(hasLiteralNumber)).toEqual([]);
  });
});
