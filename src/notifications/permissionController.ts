import { z } from 'zod';
import type { RuntimeCore } from '../runtime/runtimeCore';
import type { RecordDefinition } from '../storage/recordFormat';
import { createStore, type ReadonlyStore } from '../storage/store';

export const NOTIFICATION_PROMPT_RECORD: RecordDefinition<{
  hasPrompted: boolean;
}> = {
  key: 'notificationPrompt',
  schema: z.object({ hasPrompted: z.boolean() }),
  defaultValue: { hasPrompted: false },
};

/** UNDETERMINED lasts until the household has answered the system's prompt. */
type PermissionStatus = 'UNDETERMINED' | 'GRANTED' | 'DENIED';

interface PermissionController {
  status: ReadonlyStore<PermissionStatus>;
  requestPermission(): Promise<void>;
}

function reportFailure(error: unknown) {
  console.warn('A notification permission call failed.', error);
}

/** Tracks the notification permission, and shows the system's prompt once after onboarding. */
export async function startPermissionController(
  core: RuntimeCore,
): Promise<PermissionController> {
  const { notificationPermission, lifecycle, preferences } = core.services;
  const record = await core.persistence.openStore(NOTIFICATION_PROMPT_RECORD);
  const status = createStore<PermissionStatus>('UNDETERMINED');

  function setGranted(isGranted: boolean) {
    const refusal = record.get().hasPrompted ? 'DENIED' : 'UNDETERMINED';
    status.set(isGranted ? 'GRANTED' : refusal);
  }

  function refreshStatus() {
    if (lifecycle.isForeground()) {
      notificationPermission.isGranted().then(setGranted, reportFailure);
    }
  }

  async function showPrompt() {
    record.update({ hasPrompted: true });
    setGranted(await notificationPermission.request());
  }

  function showFirstPrompt() {
    const { eventNotifsOn, latitude } = core.settings.get();
    const needsPermission =
      core.setup.get().isOnboarded && eventNotifsOn && latitude !== null;
    if (needsPermission && !record.get().hasPrompted) {
      showPrompt().catch(reportFailure);
    }
  }

  core.setup.subscribe(showFirstPrompt);
  core.settings.subscribe(showFirstPrompt);
  core.addCleanup(lifecycle.subscribe(refreshStatus));
  refreshStatus();
  showFirstPrompt();

  return {
    status,
    async requestPermission() {
      try {
        await showPrompt();
        if (status.get() === 'DENIED') {
          await preferences.openSystemSettings();
        }
      } catch (error) {
        reportFailure(error);
      }
    },
  };
}
