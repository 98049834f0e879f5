import { isEqual } from 'lodash-es';
import {
  getAlertId,
  isSamePrayer,
  type IqamahAlert,
  type RamadanAlert,
} from '../alerts/alert';
import { findRamadanStage } from '../alerts/listAlerts';
import type { IqamahEntry } from '../mosque/iqamah';
import { createStore, type ReadonlyStore } from '../storage/store';
import type { AlertSnapshot } from './alertScheduler';

/** The countdown that runs from an iqamah alert until the iqamah or a tap. */
export function createIqamahCountdown(
  iqamahEntries: ReadonlyStore<IqamahEntry[]>,
) {
  const activeIqamah = createStore<IqamahEntry | null>(null, isEqual);
  let activeAlertId: string | null = null;

  function showIqamah(alert: IqamahAlert) {
    const isAlertEntry = (entry: IqamahEntry) =>
      entry.time === alert.targetTime && isSamePrayer(entry, alert);
    activeAlertId = getAlertId(alert);
    activeIqamah.set(iqamahEntries.get().find(isAlertEntry) ?? null);
  }

  function dismissIqamah() {
    activeAlertId = null;
    activeIqamah.set(null);
  }

  /** Also ends it when the iqamah has moved or gone, or the clock was set back before the alert. */
  function refreshIqamah({ now, alerts, hasFired }: AlertSnapshot) {
    if (activeAlertId === null) {
      return;
    }
    const alert = alerts.find(entry => getAlertId(entry) === activeAlertId);
    if (!alert || !hasFired(alert) || now >= alert.targetTime) {
      dismissIqamah();
    }
  }

  return { activeIqamah, showIqamah, dismissIqamah, refreshIqamah };
}

/** A Ramadan stage is a state: it shows whenever the time is inside its window. */
export function createRamadanCountdown() {
  const ramadanAlert = createStore<RamadanAlert | null>(null);
  let currentAlertId: string | undefined;

  /** Sets the store only when the stage changes, so that a dismissal lasts for its stage. */
  function refreshStage({ now, alerts }: AlertSnapshot) {
    const alert = findRamadanStage(alerts, now);
    const alertId = alert && getAlertId(alert);
    if (alertId !== currentAlertId) {
      currentAlertId = alertId;
      ramadanAlert.set(
        alert
          ? {
              kind: alert.kind,
              stage: alert.stage,
              targetTime: alert.targetTime,
            }
          : null,
      );
    }
  }

  return {
    ramadanAlert,
    refreshStage,
    dismissStage: () => ramadanAlert.set(null),
  };
}
