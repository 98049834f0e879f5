import { uniq } from 'lodash-es';
import { toSearchWords } from '../../src/location/searchText';
import { LANGUAGE_CODES } from '../../src/settings/settings';
import nameOverrides from './nameOverrides.json';

const countryAliases: Partial<Record<string, string>> =
  nameOverrides.countryAliases;

function describeCountry(countryCode: string) {
  const names = Object.fromEntries(
    LANGUAGE_CODES.map(language => [
      language,
      new Intl.DisplayNames(language, {
        type: 'region',
        // CLDR's long forms are "Palestinian Territories" and "Hong Kong SAR China".
        style: ['PS', 'HK', 'MO'].includes(countryCode) ? 'short' : 'long',
      }).of(countryCode),
    ]),
  );
  const searchText = [
    countryCode,
    countryAliases[countryCode],
    ...Object.values(names),
  ].join(' ');
  return { names, keywords: uniq(toSearchWords(searchText)) };
}

/** Hermes has no Intl.DisplayNames, so the names come from Node's. */
export function buildCountryTable(countryCodes: string[]) {
  return Object.fromEntries(
    uniq(countryCodes)
      .sort()
      .map(countryCode => [countryCode, describeCountry(countryCode)]),
  );
}
