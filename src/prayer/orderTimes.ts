import { MINUTE_MS } from '../time/durations';
import type { PrayerName } from './prayerDay';

export type PrayerInstants = Record<PrayerName, number>;

const MIN_GAP_MS = MINUTE_MS;

function orderAfternoon(day: PrayerInstants) {
  const Asr = Math.max(day.Asr, day.Dhuhr + MIN_GAP_MS);
  return { Asr, Maghrib: Math.max(day.Maghrib, Asr + MIN_GAP_MS) };
}

function orderMorning(previousDay: PrayerInstants, day: PrayerInstants) {
  // Two gaps leave a minute for the previous Isha.
  const earliestFajr = orderAfternoon(previousDay).Maghrib + 2 * MIN_GAP_MS;
  const Sunrise = Math.max(
    earliestFajr + MIN_GAP_MS,
    Math.min(day.Sunrise, day.Dhuhr - MIN_GAP_MS),
  );
  return {
    Fajr: Math.max(earliestFajr, Math.min(day.Fajr, Sunrise - MIN_GAP_MS)),
    Sunrise,
  };
}

/**
 * Keeps the times of `day` in order and a minute apart, across days too. Dhuhr never moves
 * and Maghrib never moves earlier. Isha yields to the next Fajr, and Fajr to Sunrise.
 */
export function orderTimes(
  previousDay: PrayerInstants,
  day: PrayerInstants,
  nextDay: PrayerInstants,
): PrayerInstants {
  const { Fajr, Sunrise } = orderMorning(previousDay, day);
  const { Asr, Maghrib } = orderAfternoon(day);
  const latestIsha = orderMorning(day, nextDay).Fajr - MIN_GAP_MS;
  const Isha = Math.max(Maghrib + MIN_GAP_MS, Math.min(day.Isha, latestIsha));
  return { Fajr, Sunrise, Dhuhr: day.Dhuhr, Asr, Maghrib, Isha };
}
