import type { DevicePreferences } from '../services/appServices';
import {
  LANGUAGE_CODES,
  type DigitSystem,
  type LanguageCode,
  type Settings,
} from '../settings/settings';
import { isKnownTimezone } from '../time/zones';

export type Direction = 'ltr' | 'rtl';

/** How text and times are shown: the settings, with each "DEVICE" value resolved. */
export interface Locale {
  language: LanguageCode;
  direction: Direction;
  digitSystem: DigitSystem;
  uses24HourClock: boolean;
  timezone: string;
}

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  ar: 'العربية',
  ur: 'اردو',
  fr: 'Français',
  tr: 'Türkçe',
  id: 'Bahasa Indonesia',
};

function isLanguageCode(code: string): code is LanguageCode {
  return LANGUAGE_CODES.some(supportedCode => supportedCode === code);
}

export function getDeviceLanguage(
  preferences: DevicePreferences,
): LanguageCode {
  return preferences.getLanguageCodes().find(isLanguageCode) ?? 'en';
}

/** The location's zone, or the device's while there is no location. */
function getDisplayTimezone(
  settings: Settings,
  preferences: DevicePreferences,
): string {
  const deviceTimezone = preferences.getTimezone();
  return settings.latitude === null && isKnownTimezone(deviceTimezone)
    ? deviceTimezone
    : settings.timezone;
}

export function resolveLocale(
  settings: Settings,
  preferences: DevicePreferences,
): Locale {
  const language =
    settings.language === 'DEVICE'
      ? getDeviceLanguage(preferences)
      : settings.language;
  return {
    language,
    direction: language === 'ar' || language === 'ur' ? 'rtl' : 'ltr',
    digitSystem: settings.digitSystem,
    uses24HourClock:
      settings.hourFormat === 'DEVICE'
        ? preferences.uses24HourClock()
        : settings.hourFormat === 'H24',
    timezone: getDisplayTimezone(settings, preferences),
  };
}
