import { findLast, sortBy } from 'lodash-es';
import { RAMADAN } from '../hijri/hijriCalendar';
import type { Timeline } from '../prayer/timeline';
import { RAMADAN_STAGE_IDS, RAMADAN_STAGES } from '../ramadan/stages';
import type { Settings } from '../settings/settings';
import { MINUTE_MS } from '../time/durations';
import {
  isRamadanStageAlert,
  type AdhanAlert,
  type Alert,
  type DatedPrayer,
  type IqamahAlert,
  type RamadanStageAlert,
} from './alert';

interface IqamahTime extends DatedPrayer {
  time: number;
}

export function listAdhanAlerts(timeline: Timeline): AdhanAlert[] {
  return timeline.entries.flatMap(({ prayer, day, time }) =>
    prayer === 'Sunrise'
      ? []
      : {
          kind: 'ADHAN',
          stage: 'FIRING',
          prayer,
          date: day.date,
          targetTime: time,
          dueAt: time,
        },
  );
}

function listRamadanAlerts(timeline: Timeline): RamadanStageAlert[] {
  return timeline.entries
    .filter(({ day }) => day.hijriMonth === RAMADAN)
    .flatMap(({ prayer, day, time }) =>
      prayer === 'Fajr' || prayer === 'Maghrib'
        ? RAMADAN_STAGE_IDS.map(stage => ({
            kind: prayer === 'Fajr' ? 'SUHOOR' : 'IFTAR',
            stage,
            prayer,
            date: day.date,
            targetTime: time,
            dueAt: time - RAMADAN_STAGES[stage].leadMinutes * MINUTE_MS,
          }))
        : [],
    );
}

/** Returns the Ramadan stage that `now` is in. `alerts` must be sorted by `dueAt`. */
export function findRamadanStage(
  alerts: Alert[],
  now: number,
): RamadanStageAlert | undefined {
  return findLast(
    alerts.filter(isRamadanStageAlert),
    ({ dueAt, targetTime }) => dueAt <= now && now < targetTime,
  );
}

function createIqamahAlert(
  { prayer, date, time }: IqamahTime,
  leadMinutes: number,
  ramadanAlerts: RamadanStageAlert[],
): IqamahAlert {
  const dueAt = time - leadMinutes * MINUTE_MS;
  return {
    kind: 'IQAMAH',
    stage: 'FIRING',
    prayer,
    date,
    targetTime: time,
    dueAt,
    // A chime here could be taken for iftar, whether or not Ramadan alerts are on.
    isSilent: findRamadanStage(ramadanAlerts, dueAt) !== undefined,
  };
}

/** Lists the alerts of the timeline's three days by `dueAt`. An adhan precedes a simultaneous chime. */
export function listAlerts(
  timeline: Timeline,
  iqamahTimes: IqamahTime[],
  settings: Pick<Settings, 'iqamahAlertMinutes' | 'ramadanAlertsOn'>,
): Alert[] {
  const { iqamahAlertMinutes, ramadanAlertsOn } = settings;
  const ramadanAlerts = listRamadanAlerts(timeline);
  const iqamahAlerts = iqamahTimes.map(iqamahTime =>
    createIqamahAlert(iqamahTime, iqamahAlertMinutes, ramadanAlerts),
  );
  return sortBy(
    [
      ...listAdhanAlerts(timeline),
      ...(ramadanAlertsOn ? ramadanAlerts : []),
      ...(iqamahAlertMinutes > 0 ? iqamahAlerts : []),
    ],
    'dueAt',
  );
}

/** Returns the first `dueAt` or `targetTime` after `now`, or Infinity if there is none. */
export function getNextAlertBoundary(alerts: Alert[], now: number): number {
  const instants = alerts.flatMap(alert => [alert.dueAt, alert.targetTime]);
  return Math.min(...instants.filter(instant => instant > now));
}
