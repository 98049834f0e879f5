import { z } from 'zod';
import { isSamePrayer, type Alert } from '../alerts/alert';
import {
  findLastMutedPrayer,
  hasMuteEnded,
  resolveMute,
  type Mute,
  type MuteScope,
} from '../alerts/mute';
import { ADHAN_PRAYERS } from '../prayer/prayerDay';
import type { RecordDefinition } from '../storage/recordFormat';
import { deriveStore, type ReadonlyStore } from '../storage/store';
import type { RuntimeCore } from './runtimeCore';

const muteSchema = z.object({
  /** A prayer and no instant, so that the mute follows a change of that prayer's time. */
  lastPrayer: z
    .object({ prayer: z.enum(ADHAN_PRAYERS), date: z.iso.date() })
    .nullable(),
  hasExpired: z.boolean(),
});

export const MUTE_RECORD: RecordDefinition<z.infer<typeof muteSchema>> = {
  key: 'mute',
  schema: muteSchema,
  defaultValue: { lastPrayer: null, hasExpired: false },
};

export interface MuteController {
  mute: ReadonlyStore<Mute | null>;
  startMute(scope: MuteScope): void;
  endMute(): void;
  isMuted(alert: Alert): boolean;
  /** Call it after the alerts of `now` have fired: the mute covers its last prayer's adhan. */
  expireMute(now: number): void;
}

export async function startMuteController(
  core: RuntimeCore,
): Promise<MuteController> {
  const record = await core.persistence.openStore(MUTE_RECORD);
  const mute = deriveStore([record, core.schedule], () => {
    const { timeline } = core.schedule.get();
    const { lastPrayer, hasExpired } = record.get();
    const isActive = timeline && lastPrayer && !hasExpired;
    return isActive ? resolveMute(timeline, lastPrayer) : null;
  });

  return {
    mute,
    startMute(scope) {
      const { timeline } = core.schedule.get();
      const lastPrayer =
        timeline && findLastMutedPrayer(timeline, core.now.get(), scope);
      if (lastPrayer) {
        record.update({ lastPrayer, hasExpired: false });
      }
    },
    endMute: () => record.update(MUTE_RECORD.defaultValue),
    isMuted(alert) {
      const { lastPrayer } = record.get();
      // The last prayer's iqamah chime can follow its adhan, and would wake the same child.
      const isLastIqamah =
        alert.kind === 'IQAMAH' &&
        lastPrayer !== null &&
        isSamePrayer(alert, lastPrayer);
      return isLastIqamah || alert.dueAt <= (mute.get()?.endsAt ?? -Infinity);
    },
    expireMute(now) {
      const { timeline } = core.schedule.get();
      const { lastPrayer, hasExpired } = record.get();
      if (timeline && lastPrayer && !hasExpired) {
        record.update({ hasExpired: hasMuteEnded(timeline, now, lastPrayer) });
      }
    },
  };
}
