import { z } from 'zod';
import type { Alert } from '../alerts/alert';
import {
  appendToLog,
  firedAlertSchema,
  hasFired,
  listDueAlerts,
  listRepeatedAlerts,
  rearmAlerts,
  type FiredAlert,
} from '../alerts/alertLog';
import { getNextAlertBoundary, listAlerts } from '../alerts/listAlerts';
import type { IqamahEntry } from '../mosque/iqamah';
import type { PersistentStore } from '../storage/persistentStore';
import type { RecordDefinition } from '../storage/recordFormat';
import type { ReadonlyStore } from '../storage/store';
import type { RuntimeCore } from './runtimeCore';

interface AlertLog {
  entries: FiredAlert[];
}

export const ALERT_LOG_RECORD: RecordDefinition<AlertLog> = {
  key: 'alertLog',
  schema: z.object({ entries: z.array(firedAlertSchema) }),
  defaultValue: { entries: [] },
};

export interface AlertSnapshot {
  now: number;
  /** From yesterday to tomorrow, by `dueAt`. */
  alerts: Alert[];
  hasFired(alert: Alert): boolean;
}

interface AlertSchedulerOptions {
  log: PersistentStore<AlertLog>;
  iqamahEntries: ReadonlyStore<IqamahEntry[]>;
  /** Called once for each alert, on the first tick at which it is due. */
  onAlert(alert: Alert): void;
  /** Called after the due alerts, at each `dueAt` and `targetTime` and when the clock is set back. */
  onCheck(snapshot: AlertSnapshot): void;
  /** Called when the alerts have been listed anew. The next tick checks them. */
  onRelist(snapshot: AlertSnapshot): void;
}

/** Decides when each alert fires. The first check runs before this function returns. */
export function startAlertScheduler(
  core: RuntimeCore,
  { log, iqamahEntries, onAlert, onCheck, onRelist }: AlertSchedulerOptions,
): void {
  let alerts: Alert[] = [];
  let previousNow = core.now.get();
  let nextCheckAt = -Infinity;

  const getSnapshot = (now: number): AlertSnapshot => ({
    now,
    alerts,
    hasFired: alert => hasFired(log.get().entries, alert),
  });

  function relistAlerts() {
    const now = core.now.get();
    const { timeline } = core.schedule.get();
    const { entries } = log.get();
    // Onboarding tries out locations and methods, which must not set off an adhan.
    alerts =
      timeline && core.setup.get().isOnboarded
        ? listAlerts(timeline, iqamahEntries.get(), core.settings.get())
        : [];
    const repeatedAlerts = listRepeatedAlerts(alerts, entries, now);
    log.update({ entries: appendToLog(entries, repeatedAlerts, now) });
    nextCheckAt = -Infinity;
    onRelist(getSnapshot(now));
  }

  function fireDueAlerts(now: number) {
    const entries = rearmAlerts(log.get().entries, now);
    const dueAlerts = listDueAlerts(alerts, entries, now);
    log.update({ entries: appendToLog(entries, dueAlerts, now) });
    dueAlerts.forEach(onAlert);
  }

  function handleTick() {
    const now = core.now.get();
    const needsCheck = now >= nextCheckAt || now < previousNow;
    previousNow = now;
    if (needsCheck) {
      nextCheckAt = getNextAlertBoundary(alerts, now);
      fireDueAlerts(now);
      onCheck(getSnapshot(now));
    }
  }

  for (const input of [
    core.schedule,
    core.settings,
    core.setup,
    iqamahEntries,
  ]) {
    input.subscribe(relistAlerts);
  }
  core.now.subscribe(handleTick);
  relistAlerts();
  handleTick();
}
