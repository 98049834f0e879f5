import type { IqamahEntry } from '../mosque/iqamah';
import {
  PRAYER_NAMES,
  type PrayerDay,
  type PrayerName,
} from '../prayer/prayerDay';
import {
  getPrayerPeriod,
  getPrayerTime,
  type Timeline,
} from '../prayer/timeline';

export interface TimesRowCell {
  prayer: PrayerName;
  time: number;
  isEstimated: boolean;
  isNext: boolean;
  isFinished: boolean;
  isJumuah: boolean;
  /** One iqamah, the Jumu'ah sessions, or none when the mosque published none. */
  iqamahs: IqamahEntry[];
}

export interface TimesRow {
  relativeDay: 'yesterday' | 'today' | 'tomorrow';
  cells: TimesRowCell[];
}

/** The six times on the Clock. A day stays until its Isha and its last iqamah have passed. */
export function buildTimesRow(
  timeline: Timeline,
  iqamahEntries: IqamahEntry[],
  now: number,
): TimesRow {
  const isInProgress = (day: PrayerDay) =>
    getPrayerTime(day, 'Isha') > now ||
    iqamahEntries.some(entry => entry.date === day.date && entry.time > now);
  const relativeDay =
    (['yesterday', 'today'] as const).find(name =>
      isInProgress(timeline[name]),
    ) ?? 'tomorrow';
  const day = timeline[relativeDay];
  const { previous, next } = getPrayerPeriod(timeline, now);

  const cells = PRAYER_NAMES.map(prayer => {
    const time = getPrayerTime(day, prayer);
    const iqamahs = iqamahEntries.filter(
      entry => entry.date === day.date && entry.prayer === prayer,
    );
    // A prayer lasts until the next entry, whereas Sunrise is an instant.
    const hasEnded = prayer === 'Sunrise' ? time <= now : time < previous.time;
    return {
      prayer,
      time,
      iqamahs,
      isEstimated: day.estimatedPrayers.includes(prayer),
      isJumuah: iqamahs.some(entry => entry.jumuah !== null),
      isNext: time === next.time,
      isFinished: hasEnded && iqamahs.every(entry => entry.time <= now),
    };
  });
  return { relativeDay, cells };
}

export interface IqamahCountdown {
  entry: IqamahEntry;
  isKhutbah: boolean;
  targetTime: number;
}

/** The next khutbah or iqamah of a prayer whose time has begun. */
export function findIqamahCountdown(
  { cells }: TimesRow,
  now: number,
): IqamahCountdown | null {
  const entries = cells
    .filter(cell => cell.time <= now)
    .flatMap(cell => cell.iqamahs);
  const session = entries.find(
    ({ jumuah }) => jumuah && jumuah.khutbahTime > now,
  );
  if (session?.jumuah) {
    return {
      entry: session,
      isKhutbah: true,
      targetTime: session.jumuah.khutbahTime,
    };
  }
  const entry = entries.find(({ time }) => time > now);
  return entry ? { entry, isKhutbah: false, targetTime: entry.time } : null;
}
