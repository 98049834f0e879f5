import type { Direction } from '../i18n/locale';
import type { FontWeight } from './tokens';

/** For the adhan and the dua only. */
export const CALLIGRAPHY_FONT_FAMILY = 'Amiri-Regular';

/** For a number, whose digits and sign run left to right in every language. */
export const LEFT_TO_RIGHT = {
  direction: 'ltr',
  writingDirection: 'ltr',
} as const;

const ARABIC_SCRIPT_PATTERN =
  /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;
const RTL_FIRST_LETTER_PATTERN =
  /^[^A-Za-z\u00C0-\u052F]*[\u05D0-\u05EA\u0620-\u064A\u0671-\u06D3]/;

export function hasArabicScript(text: string): boolean {
  return ARABIC_SCRIPT_PATTERN.test(text);
}

/** The direction of the first letter in `text`. */
export function detectDirection(text: string): Direction {
  return RTL_FIRST_LETTER_PATTERN.test(text) ? 'rtl' : 'ltr';
}

/** Inter has no Arabic glyphs. Android needs one family name for each weight. */
export function getFontFamily(text: string, weight: FontWeight): string {
  return `${hasArabicScript(text) ? 'IBMPlexSansArabic' : 'Inter'}-${weight}`;
}
