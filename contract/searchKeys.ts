// Defines which mosques a query matches. A mosque has a set of keys, and a query has one
// term for each word. The mosque matches when it has at least one key of every term.
// The server stores the keys, so a change here needs a migration that rebuilds them.
import deburr from 'lodash-es/deburr';
import uniq from 'lodash-es/uniq';

/** The alternative keys for one word of a query. */
export type SearchTerm = string[];

const MIN_TYPO_WORD_LENGTH = 4;
const MAX_TERM_COUNT = 8;

// Articles and words for "mosque", so that "Al-Nur Mosque" finds "Masjid an-Nur".
const STOP_WORDS = new Set([
  ...'al an ar as ash at ad az el ul e the of de la'.split(' '),
  ...'masjid mosque mosquee cami camii مسجد'.split(' '),
]);

// Letters that Arabic, Persian and Urdu keyboards type differently.
const LETTER_VARIANTS: [RegExp, string][] = [
  [/ٱ/g, 'ا'],
  [/[ىیے]/g, 'ي'],
  [/[ةۃہھ]/g, 'ه'],
  [/ک/g, 'ك'],
];

/** Accents, Arabic vowel marks, invisible formatting, tatweel and apostrophes. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640'`‘’ʻʼʾʿ]/gu;

/** Returns the words of `text` in lower case, without accents, marks or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = deburr(text.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '');
  const unifiedText = LETTER_VARIANTS.reduce(
    (result, [variants, letter]) => result.replace(variants, letter),
    plainText,
  );
  return unifiedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Adds the spelling that transliterations share: "noor" and "nour" both give "nur". */
function listSpellings(word: string): string[] {
  const sharedSpelling = word
    .replace(/^ال(?=..)/, '')
    .replace(/oo|ou/g, 'u')
    .replace(/ee/g, 'i')
    .replace(/([a-z])\1/g, '$1');
  return sharedSpelling === word ? [word] : [word, sharedSpelling];
}

function toPrefixKey(prefix: string): string {
  return `${prefix}*`;
}

function listPrefixKeys(word: string): string[] {
  return [...word].map((_, index, letters) =>
    toPrefixKey(letters.slice(0, index + 1).join('')),
  );
}

/**
 * Returns `word` and each of its one-letter deletions. Two words share one of these when
 * they differ by an insertion, a deletion, a substitution or a transposition.
 */
function listTypoKeys(word: string): string[] {
  const letters = [...word];
  if (letters.length < MIN_TYPO_WORD_LENGTH) {
    return [word];
  }
  const deletions = letters.map((_, deletedIndex) =>
    letters.filter((_letter, index) => index !== deletedIndex).join(''),
  );
  return [word, ...deletions];
}

export function createSearchKeys(mosque: {
  name: string;
  city: string;
}): string[] {
  const keys = splitWords(`${mosque.name} ${mosque.city}`)
    .flatMap(listSpellings)
    .flatMap(word => [...listPrefixKeys(word), ...listTypoKeys(word)]);
  return uniq(keys);
}

/**
 * Returns the term lists for `query` in ranking order: word prefixes, then prefixes or
 * words with a typo. A query without a letter or a digit has none.
 */
export function createSearchTiers(query: string): SearchTerm[][] {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }
  const keywords = words.filter(word => !STOP_WORDS.has(word));
  const spellingLists = (keywords.length > 0 ? keywords : words)
    .slice(0, MAX_TERM_COUNT)
    .map(listSpellings);
  return [
    spellingLists.map(spellings => spellings.map(toPrefixKey)),
    spellingLists.map(spellings =>
      uniq(
        spellings.flatMap(word => [toPrefixKey(word), ...listTypoKeys(word)]),
      ),
    ),
  ];
}
