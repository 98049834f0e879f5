import { Linking, PixelRatio } from 'react-native';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type { DevicePreferences } from '../services/appServices';

export const devicePreferences: DevicePreferences = {
  getTimezone: getTimeZone,
  getUtcOffsetMinutes: () => 0 - new Date().getTimezoneOffset(),
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  uses24HourClock,
  getFontScale: () => PixelRatio.getFontScale(),
  openSystemSettings: () => Linking.openSettings(),
};
