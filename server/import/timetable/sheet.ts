/** A grid of cell texts. A CSV file is one sheet with an empty name. */
export interface Sheet {
  name: string;
  rows: string[][];
}

const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

/** 0 is "A" and 26 is "AA". */
export function toColumnLetters(index: number): string {
  const letter = String.fromCharCode(
    FIRST_LETTER_CODE + (index % LETTER_COUNT),
  );
  return index < LETTER_COUNT
    ? letter
    : toColumnLetters(Math.floor(index / LETTER_COUNT) - 1) + letter;
}

export function toColumnIndex(letters: string): number {
  return [...letters.toUpperCase()].reduce(
    (index, letter) =>
      (index + 1) * LETTER_COUNT + letter.charCodeAt(0) - FIRST_LETTER_CODE,
    -1,
  );
}

/** Returns `text` with Western digits and single spaces, and without invisible characters. */
export function normalizeCell(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      // Both Arabic digit blocks start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
      .replace(/\s+/g, ' ')
      .trim()
  );
}
