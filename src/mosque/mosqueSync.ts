import type { MosqueDetails } from '../../contract/mosque';
import type { RuntimeCore } from '../runtime/runtimeCore';
import { createStore, deriveStore, type ReadonlyStore } from '../storage/store';
import { addDays } from '../time/calendarDates';
import { listIqamahEntries, type IqamahEntry } from './iqamah';
import {
  createMosqueClient,
  type MosqueClient,
  type MosqueSnapshot,
  type RequestFailure,
} from './mosqueClient';
import { MOSQUE_CACHE_RECORD, MOSQUE_LINK_RECORD } from './mosqueRecords';
import { getSyncDelayMs, getSyncStatus, type SyncStatus } from './syncStatus';

export type { SyncStatus };

export interface MosqueSync {
  /** Null while no mosque is linked. An unchanged sync keeps the same object. */
  details: ReadonlyStore<MosqueDetails | null>;
  status: ReadonlyStore<SyncStatus | null>;
  isConnected: ReadonlyStore<boolean>;
  /** From yesterday to tomorrow, in time order. */
  iqamahEntries: ReadonlyStore<IqamahEntry[]>;
  client: MosqueClient;
  /** Replaces any linked mosque with the one that `client.fetchDetails` returned. */
  linkMosque(snapshot: MosqueSnapshot): void;
  /** Deletes the link and all cached mosque data. */
  unlinkMosque(): Promise<void>;
  /** Starts a sync, or joins the one in progress. Resolves with its failure, if any. */
  syncNow(): Promise<RequestFailure | null>;
}

/** The sync state of one link. A new link replaces it, which discards its pending response. */
interface SyncCycle {
  mosqueId: string;
  attemptedAt: number;
  failureCount: number;
  pendingSync: Promise<RequestFailure | null> | null;
}

function createCycle(mosqueId: string, attemptedAt: number): SyncCycle {
  return { mosqueId, attemptedAt, failureCount: 0, pendingSync: null };
}

export async function startMosqueSync(core: RuntimeCore): Promise<MosqueSync> {
  const { connectivity } = core.services;
  const client = createMosqueClient(core.services);
  const [link, cache] = await Promise.all([
    core.persistence.openStore(MOSQUE_LINK_RECORD),
    core.persistence.openStore(MOSQUE_CACHE_RECORD),
  ]);
  let cycle: SyncCycle | null = null;

  function getCacheEntry() {
    const { entry } = cache.get();
    return entry?.details.id === link.get().mosqueId ? entry : null;
  }

  function saveSnapshot({ fetchedAt, ...entry }: MosqueSnapshot) {
    cache.update({ entry });
    link.update({
      mosqueId: entry.details.id,
      lastSyncedAt: new Date(fetchedAt).toISOString(),
      wasRefused: false,
    });
  }

  async function runSync(startedCycle: SyncCycle) {
    startedCycle.attemptedAt = core.now.get();
    const result = await client.fetchDetails(
      startedCycle.mosqueId,
      getCacheEntry(),
    );
    if (cycle !== startedCycle) {
      return null;
    }
    cycle.pendingSync = null;
    if (result.status === 'OK') {
      cycle.failureCount = 0;
      saveSnapshot(result.value);
      return null;
    }
    cycle.failureCount += 1;
    link.update({ wasRefused: result.status === 'REFUSED' });
    return result.status;
  }

  async function syncNow() {
    if (!cycle) {
      return null;
    }
    cycle.pendingSync ??= runSync(cycle);
    return cycle.pendingSync;
  }

  // Runs while offline too, since the platform's connectivity report can be wrong.
  function syncIfDue() {
    if (!cycle) {
      return;
    }
    const elapsedMs = core.now.get() - cycle.attemptedAt;
    if (elapsedMs < 0 || elapsedMs >= getSyncDelayMs(cycle.failureCount)) {
      void syncNow();
    }
  }

  function restartCycle() {
    const { mosqueId } = link.get();
    cycle = mosqueId === null ? null : createCycle(mosqueId, core.now.get());
    void syncNow();
  }

  const details = deriveStore(
    [link, cache],
    () => getCacheEntry()?.details ?? null,
  );
  const status = deriveStore(
    [details, link, core.minute],
    () => details.get() && getSyncStatus(link.get(), core.minute.get()),
  );
  const isConnected = createStore(connectivity.isConnected());
  const iqamahEntries = deriveStore([details, core.schedule], () => {
    const mosque = details.get();
    const { date } = core.schedule.get();
    return mosque
      ? [-1, 0, 1].flatMap(dayOffset =>
          listIqamahEntries(mosque, addDays(date, dayOffset)),
        )
      : [];
  });

  // The link also changes through Reset all data, and when a failed read is retried.
  link.subscribe(() => {
    if (link.get().mosqueId !== (cycle?.mosqueId ?? null)) {
      restartCycle();
    }
  });
  // A request that began while offline is about to fail, so a reconnection replaces it.
  isConnected.subscribe(() => isConnected.get() && restartCycle());
  core.now.subscribe(syncIfDue);
  core.addCleanup(connectivity.subscribe(isConnected.set));
  core.addCleanup(() => {
    cycle = null;
  });
  restartCycle();

  return {
    details,
    status,
    isConnected,
    iqamahEntries,
    client,
    syncNow,
    linkMosque(snapshot) {
      cycle = createCycle(
        snapshot.details.id,
        Math.min(snapshot.fetchedAt, core.now.get()),
      );
      saveSnapshot(snapshot);
    },
    async unlinkMosque() {
      // The cache goes first, so that an interruption leaves no data without a link.
      await Promise.all([cache.clear(), link.clear()]);
    },
  };
}
