import generatedCountries from '../../assets/data/countries.json';
import type { LanguageCode } from '../settings/settings';

export interface Country {
  names: Record<LanguageCode, string>;
  /** The search words of its ISO code, its names and its common abbreviations. */
  keywords: string[];
}

const countries: Partial<Record<string, Country>> = generatedCountries;

/** Returns `countryCode` itself when it is not in the list. */
export function getCountryName(
  countryCode: string,
  language: LanguageCode,
): string {
  return countries[countryCode]?.names[language] ?? countryCode;
}

export function getCountryKeywords(countryCode: string): string[] {
  return countries[countryCode]?.keywords ?? [];
}
