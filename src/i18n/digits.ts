import type { DigitSystem } from '../settings/settings';

const DIGITS: Record<DigitSystem, string> = {
  WESTERN: '0123456789',
  ARABIC_INDIC: '٠١٢٣٤٥٦٧٨٩',
  EASTERN_ARABIC_INDIC: '۰۱۲۳۴۵۶۷۸۹',
};

export function localizeDigits(
  value: string | number,
  digitSystem: DigitSystem,
): string {
  return String(value).replace(/\d/g, digit =>
    DIGITS[digitSystem].charAt(Number(digit)),
  );
}
