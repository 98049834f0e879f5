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

const MIN_GAP_MS = MINUTE_MS;

const ROUNDING_FUNCTIONS: Record<Rounding, (minutes: number) => number> = {
  NEAREST: Math.round,
  UP: Math.ceil,
  DOWN: Math.floor,
};

type CycleTimes = Record<PrayerName, number>;

/** Fajr and Sunrise are those of the day after the other four. */
export interface PrayerCycle {
  times: CycleTimes;
  isEstimated: Record<PrayerName, boolean>;
}

/** Applies the method's offset, `earliestTime`, the method's rounding and the household's adjustment. */
function adjustTime(
  settings: LocatedSettings,
  prayer: PrayerName,
  time: number,
  earliestTime: number | null = null,
): number {
  const { offsetMinutes, rounding } = METHODS[settings.method];
  const offsetTime = time + (offsetMinutes?.[prayer] ?? 0) * MINUTE_MS;
  const roundMinutes = ROUNDING_FUNCTIONS[rounding?.[prayer] ?? 'NEAREST'];
  const minutes = roundMinutes(
    Math.max(offsetTime, earliestTime ?? offsetTime) / MINUTE_MS,
  );
  return (minutes + settings.adjustments[prayer]) * MINUTE_MS;
}

/**
 * Keeps `times` in order and a minute apart. Dhuhr never moves, and Maghrib never moves
 * earlier. Isha yields to Fajr, and Fajr to Sunrise.
 */
function orderTimes(times: CycleTimes, nextDhuhr: number): CycleTimes {
  const latestSunrise = Math.min(times.Sunrise, nextDhuhr - MIN_GAP_MS);
  const latestFajr = Math.min(times.Fajr, latestSunrise - MIN_GAP_MS);
  const latestIsha = Math.min(times.Isha, latestFajr - MIN_GAP_MS);

  const { Dhuhr } = times;
  const Asr = Math.max(times.Asr, Dhuhr + MIN_GAP_MS);
  const Maghrib = Math.max(times.Maghrib, Asr + MIN_GAP_MS);
  const Isha = Math.max(latestIsha, Maghrib + MIN_GAP_MS);
  const Fajr = Math.max(latestFajr, Isha + MIN_GAP_MS);
  const Sunrise = Math.max(latestSunrise, Fajr + MIN_GAP_MS);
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
    Dhuhr: adjustTime(settings, 'Dhuhr', transit),
    Asr: adjustTime(settings, 'Asr', asr),
    // Far from its own country, a method's fixed sun can set before the true one.
    Maghrib: adjustTime(
      settings,
      'Maghrib',
      sunset + maghrib.durationMs,
      trueSunset,
    ),
    Isha: adjustTime(settings, 'Isha', sunset + isha.durationMs),
    Fajr: adjustTime(settings, 'Fajr', sunrise - fajr.durationMs),
    Sunrise: adjustTime(settings, 'Sunrise', sunrise),
  };
  const isPolarEvening = dayBefore.latitudes.evening !== settings.latitude;
  const isPolarMorning = dayAfter.latitudes.morning !== settings.latitude;
  return {
    times: orderTimes(times, adjustTime(settings, 'Dhuhr', dayAfter.transit)),
    isEstimated: {
      Dhuhr: false,
      Asr: dayBefore.latitudes.noon !== settings.latitude,
      Maghrib: isPolarEvening || maghrib.isLimited,
      Isha: isPolarEvening || isha.isLimited,
      Fajr: isPolarMorning || fajr.isLimited,
      Sunrise: isPolarMorning,
    },
  };
}
