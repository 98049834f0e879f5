// The Moonsighting Committee's length of twilight, by season and latitude.
import { DAY_MS, MINUTE_MS } from '../time/durations';

const GAIN_LATITUDE_DEGREES = 55;
const EQUATOR_TWILIGHT_MINUTES = 75;
const HALF_YEAR_DAYS = 183;

/** Minutes that the twilight gains at 55°, at 0, 91, 137 and 183 days from the winter solstice. */
const SEASONAL_GAIN_MINUTES = {
  Fajr: [28.65, 19.44, 32.74, 48.1],
  Isha: [25.6, 2.05, -9.21, 6.14],
} as const;

/** Counts from 21 December, or from 21 June in the southern hemisphere. */
function getDaysSinceWinterSolstice(
  epochDay: number,
  latitude: number,
): number {
  const year = new Date(epochDay * DAY_MS).getUTCFullYear();
  const monthIndex = latitude >= 0 ? 11 : 5;
  const dayCount = epochDay - Date.UTC(year, monthIndex, 21) / DAY_MS;
  return dayCount >= 0
    ? dayCount
    : epochDay - Date.UTC(year - 1, monthIndex, 21) / DAY_MS;
}

function getSeasonalGainMinutes(
  prayer: 'Fajr' | 'Isha',
  daysSinceSolstice: number,
): number {
  const [atDay0, atDay91, atDay137, atDay183] = SEASONAL_GAIN_MINUTES[prayer];
  // The second half of the year mirrors the first.
  const day = HALF_YEAR_DAYS - Math.abs(daysSinceSolstice - HALF_YEAR_DAYS);
  if (day < 91) {
    return atDay0 + ((atDay91 - atDay0) * day) / 91;
  }
  if (day < 137) {
    return atDay91 + ((atDay137 - atDay91) * (day - 91)) / (137 - 91);
  }
  return atDay137 + ((atDay183 - atDay137) * (day - 137)) / (183 - 137);
}

/** Returns the interval from Fajr to sunrise, or from sunset to Isha. */
export function getSeasonalTwilightMs(
  prayer: 'Fajr' | 'Isha',
  epochDay: number,
  latitude: number,
): number {
  const gainMinutes = getSeasonalGainMinutes(
    prayer,
    getDaysSinceWinterSolstice(epochDay, latitude),
  );
  const latitudeRatio = Math.abs(latitude) / GAIN_LATITUDE_DEGREES;
  return (EQUATOR_TWILIGHT_MINUTES + gainMinutes * latitudeRatio) * MINUTE_MS;
}
