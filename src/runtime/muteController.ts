import { isEqual } from 'lodash-es';
import { z } from 'zod';
import { isSamePrayer, type Alert, type DatedPrayer } from '../alerts/alert';
import {
  findLastMutedPrayer,
  hasMuteEnded,
  resolveMute,
  type Mute,
  type MuteScope,
} from '../alerts/mute';
import { ADHAN_PRAYERS } from '../prayer/prayerDay';
import type { RecordDefinition } from '../storage/recordFormat';
import { createStore, type ReadonlyStore } from '../storage/store';
import type { RuntimeCore } from './runtimeCore';

/** It stores a prayer and no instant, so that the mute follows a change of that prayer's time. */
export const MUTE_RECORD: RecordDefinition<{ lastPrayer: DatedPrayer | null }> =
  {
    key: 'mute',
    schema: z.object({
      lastPrayer: z
        .object({ prayer: z.enum(ADHAN_PRAYERS), date: z.iso.date() })
        .nullable(),
    }),
    defaultValue: { lastPrayer: null },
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
  const mute = createStore<Mute | null>(null, isEqual);
  /** The iqamah chime of this prayer can follow its adhan, and stays silent as well. */
  let expiredPrayer: DatedPrayer | null = null;

  function refreshMute() {
    const { timeline } = core.schedule.get();
    const { lastPrayer } = record.get();
    mute.set(timeline && lastPrayer && resolveMute(timeline, lastPrayer));
  }

  function endMute() {
    record.update({ lastPrayer: null });
  }

  record.subscribe(refreshMute);
  core.schedule.subscribe(refreshMute);
  refreshMute();

  return {
    mute,
    endMute,
    startMute(scope) {
      const { timeline } = core.schedule.get();
      const lastPrayer =
        timeline && findLastMutedPrayer(timeline, core.now.get(), scope);
      if (lastPrayer) {
        record.update({ lastPrayer });
      }
    },
    isMuted(alert) {
      const followsMutedAdhan =
        alert.kind === 'IQAMAH' &&
        expiredPrayer !== null &&
        isSamePrayer(alert, expiredPrayer);
      return (
        followsMutedAdhan || alert.dueAt <= (mute.get()?.endsAt ?? -Infinity)
      );
    },
    expireMute(now) {
      const { timeline } = core.schedule.get();
      const { lastPrayer } = record.get();
      if (timeline && lastPrayer && hasMuteEnded(timeline, now, lastPrayer)) {
        expiredPrayer = lastPrayer;
        endMute();
      }
    },
  };
}
