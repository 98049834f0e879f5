import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { isConnectedAtom, minuteAtom, syncStatusAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useRuntime } from '../../state/runtimeContext';
import type { SyncStatus } from '../../mosque/syncStatus';
import type { Action } from '../ui/Button';

interface SyncSummary {
  state: SyncStatus['syncState'] | 'FAILED' | 'OFFLINE';
  /** The age of the data, such as "4 min ago". */
  age: string;
  syncAction: Action;
}

/** Describes the linked mosque's sync for a screen, with an action that syncs at once. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const { mosque } = useRuntime();
  const status = useRecoilValue(syncStatusAtom);
  const isConnected = useRecoilValue(isConnectedAtom);
  const minute = useRecoilValue(minuteAtom);
  const [isSyncing, setIsSyncing] = useState(false);
  // Recent data stays FRESH after a network error, but a failed tap must not read "Up to date".
  const [statusAtFailure, setStatusAtFailure] = useState<SyncStatus | null>(
    null,
  );

  async function syncNow() {
    setIsSyncing(true);
    const failure = await mosque.syncNow();
    setStatusAtFailure(
      failure && failure !== 'REFUSED' ? mosque.status.get() : null,
    );
    setIsSyncing(false);
  }

  const hasFailed = !status || status === statusAtFailure;
  const syncState = hasFailed ? 'FAILED' : status.syncState;
  return {
    state: isConnected ? syncState : 'OFFLINE',
    age: status ? formatAge(minute - Date.parse(status.lastSyncedAt)) : '',
    syncAction: {
      label: t(isSyncing ? 'mosque.sync.inProgress' : 'mosque.sync.start'),
      onPress: syncNow,
      testID: 'sync-now',
    },
  };
}
