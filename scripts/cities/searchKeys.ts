import { compact, sortBy, uniq } from 'lodash-es';
import { toSearchKey } from '../../src/location/searchText';
import type { SourceCity } from './sourceCities';

const ARABIC_SCRIPT =
  /^[^\p{Script=Latin}]*\p{Script=Arabic}[^\p{Script=Latin}]*$/u;
/** Excludes airport codes, and the lower-case transliterations of other scripts. */
const CAPITALIZED_LATIN = /^(?=.*\p{Ll})(?!\p{Ll})[\p{Script=Latin} .'‘’-]+$/u;
const ARTICLE = /^(ال|(a[ltdrsnzşţḑ]|a[std]h|e[lsr]|the|l[aeo]s?)[ -])/i;

/** These two limits keep the generated data near 2.5 MB of bytecode. */
const SMALL_TOWN_POPULATION = 100_000;
const SMALL_TOWN_ALTERNATE_LIMIT = 3;

export function removeArticle(name: string): string {
  return name.replace(ARTICLE, '');
}

/** `name`, with the forms that people type in its place. */
function listVariants(name: string): string[] {
  return [
    name,
    removeArticle(name),
    name.replace(/\bSaint(e?)[ -]/, 'St$1 '),
    name.replace(/\bSt(e?)\.? /, 'Saint$1 '),
    name.replace(/^Fort /, 'Ft '),
    name.replace(/^Mount /, 'Mt '),
    name.replace(/ City$/, ''),
  ];
}

/** The keys of the city's own name, of `commonNames` and of its Arabic-script names. */
export function listPrimaryKeys(
  city: SourceCity,
  commonNames: string[],
): string[] {
  const arabicNames = city.alternateNames
    .filter(name => ARABIC_SCRIPT.test(name))
    // An Arabic comma introduces the region.
    .map(name => name.replace(/،.*/, ''));
  const names = [city.name, ...city.spellings, ...commonNames, ...arabicNames];
  return uniq(compact(names.flatMap(listVariants).map(toSearchKey)));
}

export function listAlternateKeys(
  city: SourceCity,
  primaryKeys: string[],
): string[] {
  const names = city.alternateNames.filter(name =>
    CAPITALIZED_LATIN.test(name),
  );
  const keys = uniq(names.map(toSearchKey)).filter(
    key => !primaryKeys.some(primaryKey => primaryKey.startsWith(key)),
  );
  return city.population < SMALL_TOWN_POPULATION
    ? sortBy(keys, 'length').slice(0, SMALL_TOWN_ALTERNATE_LIMIT)
    : keys;
}
