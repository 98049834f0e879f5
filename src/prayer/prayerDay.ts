export const PRAYER_NAMES = [
  'Fajr',
  'Sunrise',
  'Dhuhr',
  'Asr',
  'Maghrib',
  'Isha',
] as const;
export type PrayerName = (typeof PRAYER_NAMES)[number];

/** The five prayers that have an adhan and an iqamah. */
export const ADHAN_PRAYERS = [
  'Fajr',
  'Dhuhr',
  'Asr',
  'Maghrib',
  'Isha',
] as const;
export type AdhanPrayer = (typeof ADHAN_PRAYERS)[number];

export interface PrayerDay {
  date: string;
  /** ISO instants on whole minutes. Maghrib and Isha can fall after the date's midnight. */
  times: Record<PrayerName, string>;
  /** The times that a high-latitude rule or the polar estimate set. */
  estimatedPrayers: PrayerName[];
  /** The hijri date of this date's daytime, with the offset applied. */
  hijriDay: number;
  hijriMonth: number;
  hijriYear: number;
}
