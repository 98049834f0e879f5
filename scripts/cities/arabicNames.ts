// GeoNames lists alternate names without their language, so Arabic is mixed with
// Persian, Uyghur, historic names and the names of provinces.
import { maxBy, uniqBy } from 'lodash-es';
import { toSearchKey } from '../../src/location/searchText';
import { removeArticle } from './searchKeys';
import type { SourceCity } from './sourceCities';

const VOWEL_AND_DIRECTION_MARKS = /[\u064B-\u0652\u200E\u200F]/g;
const ARABIC_ALPHABET = /^[ء-غف-ي ]+$/;
const URDU_ALPHABET = /^[ءآؤئابپتٹثجچحخدڈذرڑزژسشصضطظعغفقکگلمنںوہھیے ]+$/;
/** "Province of", "governorate of", "city of" and the like. */
const ADMINISTRATIVE_PREFIX = /^(ولاية|محافظة|شعبية|إمارة|مدينة|قرية|استان) /;
/** An alef maqsura inside a word, an initial hamza on yeh, or a detached letter. */
const INVALID_SPELLING = /ى\S|^ئ|(^| )\S( |$)/;
/** Spellings that Arabic has and Persian lacks. */
const ARABIC_SPELLING = /^ال|[ةأإ]|ي$/g;

const SONORANTS: Partial<Record<string, string>> = {
  ل: 'l',
  م: 'm',
  ن: 'n',
  ر: 'r',
};

/** The sequence of l, m, n and r, which transliteration preserves. */
function extractSonorants(name: string): string {
  return toSearchKey(removeArticle(name))
    .replace(/[^lmnr]/g, letter => SONORANTS[letter] ?? '')
    .replace(/(.)\1+/g, '$1');
}

/**
 * Returns the city's name in Arabic, or in Urdu for Pakistan. Returns null unless the
 * candidates that transliterate its Latin name are all spellings of one name.
 */
export function selectArabicName(city: SourceCity): string | null {
  const alphabet = city.countryCode === 'PK' ? URDU_ALPHABET : ARABIC_ALPHABET;
  const latinSonorants = [city.name, ...city.spellings].map(extractSonorants);
  const candidates = city.alternateNames
    .map(name => name.replace(VOWEL_AND_DIRECTION_MARKS, '').trim())
    .filter(
      name =>
        alphabet.test(name) &&
        !ADMINISTRATIVE_PREFIX.test(name) &&
        !INVALID_SPELLING.test(name) &&
        latinSonorants.includes(extractSonorants(name)),
    );
  if (uniqBy(candidates, name => toSearchKey(removeArticle(name))).length > 1) {
    return null;
  }
  return (
    maxBy(candidates, name => name.match(ARABIC_SPELLING)?.length ?? 0) ?? null
  );
}
