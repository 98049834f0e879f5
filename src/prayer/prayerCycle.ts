// A cycle runs from one day's Dhuhr to the next day's Sunrise. The times that can collide
// in a short night all lie in one cycle, so each cycle is put in order on its own.
import { MINUTE_MS } from '../time/durations';
import type { LocatedSettings } from './daylight';
import { METHODS, type Rounding } from './methods';
import type { PrayerName } from './prayerDay';
import {
  getFajrTwilight,
  getIshaTwilight,
  getMaghribTwilight,
  type Night,
} from './twilight';

const MIN_GAP_MINUTES = 1;

/** Whole minutes since 1970-01-01T00:00Z. */
type CycleTimes = Record<PrayerName, number>;

/** Fajr and Sunrise are those of the day after the other four. */
export interface PrayerCycle {
  times: CycleTimes;
  isEstimated: Record<PrayerName, boolean>;
}

function toEpochMinute(instant: number, rounding: Rounding): number {
  const minutes = instant / MINUTE_MS;
  switch (rounding) {
    case 'NEAREST':
      return Math.round(minutes);
    case 'UP':
      return Math.ceil(minutes);
    case 'DOWN':
      return Math.floor(minutes);
  }
}

/** Applies the method's rounding and offset, and the household's adjustment. */
function toAdjustedMinute(
  settings: LocatedSettings,
  prayer: PrayerName,
  instant: number,
): number {
  const { offsetMinutes, rounding } = METHODS[settings.method];
  return (
    toEpochMinute(instant, rounding?.[prayer] ?? 'NEAREST') +
    (offsetMinutes?.[prayer] ?? 0) +
    settings.adjustments[prayer]
  );
}

/** Far from its own country, a method's fixed sun can set before the true one does. */
function getEarliestMaghrib(
  settings: LocatedSettings,
  trueSunset: number | null,
): number {
  if (trueSunset === null) {
    return -Infinity;
  }
  const { trueSunsetRounding = 'UP' } = METHODS[settings.method];
  return (
    toEpochMinute(trueSunset, trueSunsetRounding) + settings.adjustments.Maghrib
  );
}

/**
 * Keeps `times` in order and a minute apart. Dhuhr never moves, and Maghrib never moves
 * earlier. Isha yields to Fajr, and Fajr to Sunrise.
 */
function orderTimes(times: CycleTimes, nextDhuhr: number): CycleTimes {
  const latestSunrise = Math.min(times.Sunrise, nextDhuhr - MIN_GAP_MINUTES);
  const latestFajr = Math.min(times.Fajr, latestSunrise - MIN_GAP_MINUTES);
  const latestIsha = Math.min(times.Isha, latestFajr - MIN_GAP_MINUTES);

  const { Dhuhr } = times;
  const Asr = Math.max(times.Asr, Dhuhr + MIN_GAP_MINUTES);
  const Maghrib = Math.max(times.Maghrib, Asr + MIN_GAP_MINUTES);
  const Isha = Math.max(latestIsha, Maghrib + MIN_GAP_MINUTES);
  const Fajr = Math.max(latestFajr, Isha + MIN_GAP_MINUTES);
  const Sunrise = Math.max(latestSunrise, Fajr + MIN_GAP_MINUTES);
  return { Dhuhr, Asr, Maghrib, Isha, Fajr, Sunrise };
}

export function computePrayerCycle(
  settings: LocatedSettings,
  night: Night,
): PrayerCycle {
  const { dayBefore, dayAfter } = night;
  const { transit, asr, sunset, trueSunset } = dayBefore;
  const { sunrise } = dayAfter;
  const maghrib = getMaghribTwilight(settings, night);
  const isha = getIshaTwilight(settings, night);
  const fajr = getFajrTwilight(settings, night);
  const times = {
    Dhuhr: toAdjustedMinute(settings, 'Dhuhr', transit),
    Asr: toAdjustedMinute(settings, 'Asr', asr),
    Maghrib: Math.max(
      toAdjustedMinute(settings, 'Maghrib', sunset + maghrib.durationMs),
      getEarliestMaghrib(settings, trueSunset),
    ),
    Isha: toAdjustedMinute(settings, 'Isha', sunset + isha.durationMs),
    Fajr: toAdjustedMinute(settings, 'Fajr', sunrise - fajr.durationMs),
    Sunrise: toAdjustedMinute(settings, 'Sunrise', sunrise),
  };
  const isPolarEvening = dayBefore.latitudes.evening !== settings.latitude;
  const isPolarMorning = dayAfter.latitudes.morning !== settings.latitude;
  return {
    times: orderTimes(
      times,
      toAdjustedMinute(settings, 'Dhuhr', dayAfter.transit),
    ),
    isEstimated: {
      Dhuhr: false,
      Asr: dayBefore.latitudes.asr !== settings.latitude,
      Maghrib: isPolarEvening || maghrib.isLimited,
      Isha: isPolarEvening || isha.isLimited,
      Fajr: isPolarMorning || fajr.isLimited,
      Sunrise: isPolarMorning,
    },
  };
}
