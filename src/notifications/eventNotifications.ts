import { differenceBy, unionBy } from 'lodash-es';
import { z } from 'zod';
import { createI18n } from '../i18n/createI18n';
import type { RuntimeCore } from '../runtime/runtimeCore';
import { createTaskQueue } from '../services/taskQueue';
import type { RecordDefinition } from '../storage/recordFormat';
import { deriveStore, type ReadonlyStore } from '../storage/store';
import {
  listEventNotifications,
  type EventNotification,
} from './notificationPlan';
import { startPermissionController } from './permissionController';

const scheduledSchema = z.object({
  notifications: z.array(z.object({ id: z.string(), at: z.number() })),
});

const SCHEDULED_RECORD: RecordDefinition<z.infer<typeof scheduledSchema>> = {
  key: 'scheduledNotifications',
  schema: scheduledSchema,
  defaultValue: { notifications: [] },
};

export interface EventNotifications {
  isPermissionDenied: ReadonlyStore<boolean>;
  /** Shows the system's prompt, and opens the system's settings if that does not grant it. */
  requestPermission(): Promise<void>;
  cancelAll(): Promise<void>;
}

/** Keeps the device's pending notifications equal to the coming year's events. */
export async function startEventNotifications(
  core: RuntimeCore,
): Promise<EventNotifications> {
  const { notifier, clock, lifecycle } = core.services;
  const [scheduled, permission] = await Promise.all([
    core.persistence.openStore(SCHEDULED_RECORD),
    startPermissionController(core),
  ]);
  const enqueueTask = createTaskQueue();
  let scheduledInputKey: string | null = null;

  function getInputKey(): string {
    const { eventNotifsOn, disabledEventIds } = core.settings.get();
    return JSON.stringify([
      core.schedule.get().cacheKey,
      core.locale.get().language,
      permission.status.get(),
      eventNotifsOn,
      disabledEventIds,
    ]);
  }

  function listRequiredNotifications(): EventNotification[] {
    if (permission.status.get() !== 'GRANTED') {
      return [];
    }
    const { t } = createI18n(core.locale.get());
    const { date } = core.schedule.get();
    return listEventNotifications(t, date, core.settings.get());
  }

  async function rescheduleNotifications() {
    // One whose time has passed is left alone: an inexact trigger can still be on its way.
    const isPending = ({ at }: { at: number }) => at > clock.getNow();
    const previous = scheduled.get().notifications.filter(isPending);
    const required = listRequiredNotifications().filter(isPending);
    const notifications = required.map(({ id, at }) => ({ id, at }));

    // Both sets are stored first, so that a failure part-way loses no id.
    scheduled.update({ notifications: unionBy(notifications, previous, 'id') });
    for (const { id } of differenceBy(previous, required, 'id')) {
      await notifier.cancel(id);
    }
    for (const { id, at, title, body } of required) {
      await notifier.schedule(id, at, title, body);
    }
    scheduled.update({ notifications });
  }

  function handleInputChange() {
    enqueueTask(async () => {
      const inputKey = getInputKey();
      if (inputKey !== scheduledInputKey) {
        scheduledInputKey = null;
        await rescheduleNotifications();
        scheduledInputKey = inputKey;
      }
    }).catch(error =>
      console.warn('Scheduling the event notifications failed.', error),
    );
  }

  for (const input of [
    core.schedule,
    core.settings,
    core.locale,
    permission.status,
    lifecycle,
  ]) {
    core.addCleanup(input.subscribe(handleInputChange));
  }
  handleInputChange();

  return {
    isPermissionDenied: deriveStore(
      [permission.status],
      () => permission.status.get() === 'DENIED',
    ),
    requestPermission: permission.requestPermission,
    cancelAll: () =>
      enqueueTask(async () => {
        await notifier.cancelAll();
        await scheduled.clear();
      }),
  };
}
