// The log of fired alerts, which makes each fire once across recomputations and restarts.
import { z } from 'zod';
import { SECOND_MS } from '../time/durations';
import { getAlertId, type Alert } from './alert';

const MAX_LATENESS_MS = 60 * SECOND_MS;
const REARM_THRESHOLD_MS = 30 * SECOND_MS;

/** Over two days of alerts. A limit by age would empty the log on a clock jump. */
const MAX_LOG_LENGTH = 40;

export const firedAlertSchema = z.object({
  alertId: z.string(),
  occurrenceId: z.string(),
  dueAt: z.number(),
  firedAt: z.number(),
});

export type FiredAlert = z.infer<typeof firedAlertSchema>;

/** Unlike the alert's id, this one is unchanged when a setting moves the prayer's time. */
function getOccurrenceId(alert: Alert): string {
  const { kind, date, prayer, stage } = alert;
  // No setting moves an iqamah, and Jumu'ah sessions share their date and prayer.
  return kind === 'IQAMAH'
    ? getAlertId(alert)
    : `${kind}/${date}/${prayer}/${stage}`;
}

export function hasFired(log: FiredAlert[], alert: Alert): boolean {
  const alertId = getAlertId(alert);
  return log.some(entry => entry.alertId === alertId);
}

function isDue({ kind, dueAt, targetTime }: Alert, now: number): boolean {
  const isTimely = dueAt <= now && now - dueAt <= MAX_LATENESS_MS;
  // An advance warning is wrong once its target has been reached.
  return isTimely && (kind === 'ADHAN' || now < targetTime);
}

/** Lists the alerts that came due in the 60 s up to `now` and have not fired. */
export function listDueAlerts(
  alerts: Alert[],
  log: FiredAlert[],
  now: number,
): Alert[] {
  return alerts.filter(alert => isDue(alert, now) && !hasFired(log, alert));
}

/**
 * Lists the due alerts that have already fired for another time. After a change of
 * settings these are repeats: no countdown led up to their new time.
 */
export function listRepeatedAlerts(
  alerts: Alert[],
  log: FiredAlert[],
  now: number,
): Alert[] {
  return listDueAlerts(alerts, log, now).filter(alert =>
    log.some(entry => entry.occurrenceId === getOccurrenceId(alert)),
  );
}

export function appendToLog(
  log: FiredAlert[],
  alerts: Alert[],
  now: number,
): FiredAlert[] {
  const entries = alerts.map(alert => ({
    alertId: getAlertId(alert),
    occurrenceId: getOccurrenceId(alert),
    dueAt: alert.dueAt,
    firedAt: now,
  }));
  return [...log, ...entries].slice(-MAX_LOG_LENGTH);
}

/**
 * Removes the alerts that lie ahead again because the clock was set back. A step of
 * under 30 s, such as a network time correction, removes none.
 */
export function rearmAlerts(log: FiredAlert[], now: number): FiredAlert[] {
  return log.filter(
    ({ dueAt, firedAt }) => dueAt <= now || firedAt - now < REARM_THRESHOLD_MS,
  );
}
