// A method's six times for one day, before the household's adjustments.
import {
  findAltitudeTime,
  findShadowTime,
  getTransitTime,
} from '../astronomy/solarDay';
import type { AsrSchool } from '../settings/settings';
import { MINUTE_MS } from '../time/durations';
import type { Daylight, LocatedSettings } from './daylight';
import { METHODS } from './methods';
import type { PrayerName } from './prayerDay';
import {
  getNightFraction,
  getSeasonalTwilightMs,
  MOONSIGHTING_HIGH_LATITUDE_DEGREES,
} from './twilightLimits';

const SHADOW_RATIOS: Record<AsrSchool, number> = { STANDARD: 1, HANAFI: 2 };

export interface UnroundedTime {
  time: number;
  isEstimated: boolean;
}

function getTwilight(
  settings: LocatedSettings,
  day: Daylight,
  prayer: 'Fajr' | 'Isha',
  angle: number,
  nightMs: number,
): UnroundedTime {
  const isFajr = prayer === 'Fajr';
  const latitude = isFajr ? day.latitudes.morning : day.latitudes.evening;
  let durationMs = isFajr
    ? day.sunrise -
      findAltitudeTime(day.fajrAndAsrSun, latitude, -angle, 'RISING')
    : findAltitudeTime(day.sun, latitude, -angle, 'SETTING') - day.sunset;
  let limitMs = nightMs * getNightFraction(settings.highLatitudeRule, angle);
  if (settings.method === 'MOONSIGHTING') {
    const seasonalMs = getSeasonalTwilightMs(prayer, day.epochDay, latitude);
    const isHigh = Math.abs(latitude) >= MOONSIGHTING_HIGH_LATITUDE_DEGREES;
    durationMs = isHigh ? seasonalMs : Math.min(durationMs, seasonalMs);
    limitMs = isHigh ? nightMs / 7 : Infinity;
  }
  const limitedMs = Math.min(durationMs, limitMs);
  return {
    time: isFajr ? day.sunrise - limitedMs : day.sunset + limitedMs,
    isEstimated: limitMs < durationMs || latitude !== settings.latitude,
  };
}

export function computeMethodTimes(
  settings: LocatedSettings,
  previous: Daylight,
  day: Daylight,
  next: Daylight,
  isRamadan: boolean,
): Record<PrayerName, UnroundedTime> {
  const { fajrAngle, maghribAngle, isha } = METHODS[settings.method];
  const nightMs = next.sunrise - day.sunset;
  const isEstimated = day.latitudes.evening !== settings.latitude;
  return {
    Fajr: getTwilight(
      settings,
      day,
      'Fajr',
      fajrAngle,
      day.sunrise - previous.sunset,
    ),
    Sunrise: {
      time: day.sunrise,
      isEstimated: day.latitudes.morning !== settings.latitude,
    },
    Dhuhr: { time: getTransitTime(day.sun), isEstimated: false },
    Asr: {
      time: findShadowTime(
        day.fajrAndAsrSun,
        day.latitudes.noon,
        SHADOW_RATIOS[settings.asrSchool],
      ),
      isEstimated: day.latitudes.noon !== settings.latitude,
    },
    Maghrib: maghribAngle
      ? getTwilight(settings, day, 'Isha', maghribAngle, nightMs)
      : { time: day.sunset, isEstimated },
    Isha:
      'angle' in isha
        ? getTwilight(settings, day, 'Isha', isha.angle, nightMs)
        : {
            time:
              day.sunset +
              (isRamadan ? isha.ramadanMinutes : isha.minutes) * MINUTE_MS,
            isEstimated,
          },
  };
}
