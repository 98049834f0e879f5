import { createStore, deriveStore, type ReadonlyStore } from '../storage/store';
import {
  getLocalDate,
  getUtcOffsetMinutes,
  isKnownTimezone,
} from '../time/zones';
import type { RuntimeCore } from './runtimeCore';

/** A problem with the device that only the household can fix. */
export type DeviceNotice =
  'WRONG_DATE' | 'READ_FAILED' | 'WRITE_FAILED' | 'ZONE_MISMATCH';

export interface DeviceNotices {
  /** The most urgent notice that has not been dismissed. */
  current: ReadonlyStore<DeviceNotice | null>;
  /** A zone mismatch stays dismissed; the others return after a restart. */
  dismissCurrent(): void;
}

export function startDeviceNotices({
  services,
  schedule,
  locale,
  setup,
  persistence,
  now,
}: RuntimeCore): DeviceNotices {
  const deviceTimezone = services.preferences.getTimezone();
  const deviceOffsetMinutes = services.preferences.getUtcOffsetMinutes();
  const hasZoneMismatch =
    isKnownTimezone(deviceTimezone) &&
    getUtcOffsetMinutes(now.get(), deviceTimezone) !== deviceOffsetMinutes;
  const zoneMismatchId = `${deviceTimezone} ${deviceOffsetMinutes}`;
  const dismissedNotices = createStore<DeviceNotice[]>([]);

  function listNotices(): DeviceNotice[] {
    const { timezone } = locale.get();
    const { date, timeline } = schedule.get();
    const storageStatus = persistence.status.get();
    const notices: DeviceNotice[] = [];
    // Without a timeline, the Clock itself says what is wrong.
    if (timeline && date < getLocalDate(services.build.builtAt, timezone)) {
      notices.push('WRONG_DATE');
    }
    if (storageStatus !== 'OK') {
      notices.push(storageStatus);
    }
    if (
      hasZoneMismatch &&
      timezone === deviceTimezone &&
      setup.get().dismissedZoneMismatchId !== zoneMismatchId
    ) {
      notices.push('ZONE_MISMATCH');
    }
    return notices;
  }

  const current = deriveStore(
    [schedule, setup, persistence.status, dismissedNotices],
    () =>
      listNotices().find(notice => !dismissedNotices.get().includes(notice)) ??
      null,
  );

  return {
    current,
    dismissCurrent() {
      const notice = current.get();
      if (notice === 'ZONE_MISMATCH') {
        setup.update({ dismissedZoneMismatchId: zoneMismatchId });
      } else if (notice) {
        dismissedNotices.set([...dismissedNotices.get(), notice]);
      }
    },
  };
}
