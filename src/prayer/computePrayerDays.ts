import { mapValues, range } from 'lodash-es';
import { convertEpochDayToHijri, RAMADAN } from '../hijri/hijriCalendar';
import type { Settings } from '../settings/settings';
import { fromEpochDay, toEpochDay } from '../time/calendarDates';
import { MINUTE_MS } from '../time/durations';
import { computeDaylight } from './daylight';
import { METHODS } from './methods';
import { computeMethodTimes } from './methodTimes';
import { orderTimes } from './orderTimes';
import { PRAYER_NAMES, type PrayerDay } from './prayerDay';
import { toSolarEpochDay } from './solarDate';

const ROUNDING_FUNCTIONS = {
  NEAREST: Math.round,
  UP: Math.ceil,
  DOWN: Math.floor,
};

export function computePrayerDays(
  settings: Settings,
  startDate: string,
  dayCount: number,
): PrayerDay[] {
  const { latitude, longitude, timezone } = settings;
  if (latitude === null || longitude === null) {
    return [];
  }
  const located = { ...settings, latitude, longitude };
  const method = METHODS[settings.method];
  const start = toEpochDay(startDate);
  return range(start, start + dayCount, 1).flatMap(epochDay => {
    const hijriDate = convertEpochDayToHijri(epochDay, settings);
    const solarDay = toSolarEpochDay(epochDay, longitude, timezone);
    if (
      !hijriDate ||
      solarDay === toSolarEpochDay(epochDay - 1, longitude, timezone)
    ) {
      return [];
    }
    const compute = (day: number) =>
      computeMethodTimes(
        located,
        computeDaylight(located, day - 1),
        computeDaylight(located, day),
        computeDaylight(located, day + 1),
        hijriDate.hijriMonth === RAMADAN,
      );
    const round = (day: number) =>
      mapValues(compute(day), ({ time }, key) => {
        const prayer = key as keyof typeof settings.adjustments;
        return (
          (ROUNDING_FUNCTIONS[method.rounding?.[prayer] ?? 'NEAREST'](
            time / MINUTE_MS,
          ) +
            (method.offsetMinutes?.[prayer] ?? 0) +
            settings.adjustments[prayer]) *
          MINUTE_MS
        );
      });
    const unrounded = compute(solarDay);
    return {
      date: fromEpochDay(epochDay),
      times: mapValues(
        orderTimes(round(solarDay - 1), round(solarDay), round(solarDay + 1)),
        time => new Date(time).toISOString(),
      ),
      estimatedPrayers: PRAYER_NAMES.filter(
        prayer => unrounded[prayer].isEstimated,
      ),
      ...hijriDate,
    };
  });
}
