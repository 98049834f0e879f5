import type { LanguageCode, Settings } from '../settings/settings';
import type { Coordinates } from './coordinates';

type PlaceNames = Pick<Settings, 'placeName' | 'placeNameArabic'>;

/** The settings that choosing a location changes. */
export type Place = Coordinates &
  PlaceNames &
  Pick<Settings, 'countryCode' | 'timezone' | 'followsDeviceTimezone'>;

export function getPlaceName(
  { placeName, placeNameArabic }: PlaceNames,
  language: LanguageCode,
): string {
  const usesArabicScript = language === 'ar' || language === 'ur';
  return usesArabicScript ? (placeNameArabic ?? placeName) : placeName;
}
