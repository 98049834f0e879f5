// The generator and the search both fold text here, so their keys always agree.

const COMBINING_MARKS = /[\u0300-\u036F\u064B-\u065F\u0670]/g;
/** Apostrophes, the standalone hamza and the tatweel do not end a word. */
const SILENT_CHARACTERS = /['`‘’ʻʼʾʿ.\u0621\u0640]/g;
const WORD_PATTERN = /[a-z0-9\u0627-\u064A]+/g;

/** Each replacement, with the letters that Unicode normalization does not fold to it. */
const LETTER_VARIANTS = {
  a: 'ə',
  ae: 'æ',
  d: 'ðđ',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  th: 'þ',
  ا: 'ٱ',
  ب: 'پ',
  ت: 'ٹټ',
  ج: 'چ',
  د: 'ڈډ',
  ر: 'ڑڕ',
  ز: 'ژ',
  ف: 'ڤ',
  ك: 'کگڪڭ',
  ن: 'ں',
  ه: 'ةۃہھە',
  و: 'ۆۇۈۋ',
  ي: 'ىیےېێۍ',
};

const REPLACEMENTS = new Map(
  Object.entries(LETTER_VARIANTS).flatMap(([replacement, variants]) =>
    [...variants].map(variant => [variant, replacement] as const),
  ),
);

/** Splits `text` into words without case, accents or Arabic spelling variants. */
export function toSearchWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(SILENT_CHARACTERS, '')
    .replace(/[^ -~]/g, letter => REPLACEMENTS.get(letter) ?? letter);
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** A key has no spaces, so "Abu Dhabi", "Abu-Dhabi" and "Abudhabi" are equal. */
export function toSearchKey(text: string): string {
  return toSearchWords(text).join('');
}

/** Whether each of `words` starts one of `keywords`. */
export function matchesPrefixes(words: string[], keywords: string[]): boolean {
  return words.every(word =>
    keywords.some(keyword => keyword.startsWith(word)),
  );
}
