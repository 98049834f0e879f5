import { pick } from 'lodash-es';
import type { LanguageCode, Settings } from '../settings/settings';
import type { Coordinates } from './coordinates';

const PLACE_FIELDS = [
  'placeName',
  'placeNameArabic',
  'countryCode',
  'timezone',
  'followsDeviceTimezone',
] as const;

/** The settings that choosing a location changes. */
export type Place = Coordinates & Pick<Settings, (typeof PLACE_FIELDS)[number]>;

export function getPlaceName(
  { placeName, placeNameArabic }: Pick<Place, 'placeName' | 'placeNameArabic'>,
  language: LanguageCode,
): string {
  const usesArabicScript = language === 'ar' || language === 'ur';
  return usesArabicScript ? (placeNameArabic ?? placeName) : placeName;
}

/** Returns null until a location is chosen. */
export function getSavedPlace(settings: Settings): Place | null {
  const { latitude, longitude } = settings;
  if (latitude === null || longitude === null) {
    return null;
  }
  return { ...pick(settings, PLACE_FIELDS), latitude, longitude };
}
