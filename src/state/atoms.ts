// Each atom follows one store of the runtime. Screens read atoms and call runtime commands.
import { atom, type RecoilValue, type RecoilState } from 'recoil';
import type { AppRuntime } from '../runtime/startRuntime';
import type { Unsubscribe } from '../services/emitter';
import type { ReadonlyStore } from '../storage/store';

interface AtomBinding {
  copyValue(
    runtime: AppRuntime,
    set: <T>(state: RecoilState<T>, value: T) => void,
  ): void;
  subscribe(runtime: AppRuntime, listener: () => void): Unsubscribe;
}

export const atomBindings: AtomBinding[] = [];

function createBoundAtom<T>(
  key: string,
  selectStore: (runtime: AppRuntime) => ReadonlyStore<T>,
): RecoilValue<T> {
  const state = atom<T>({ key });
  atomBindings.push({
    copyValue: (runtime, set) => set(state, selectStore(runtime).get()),
    subscribe: (runtime, listener) => selectStore(runtime).subscribe(listener),
  });
  return state;
}

export const settingsAtom = createBoundAtom(
  'settings',
  runtime => runtime.settings,
);
export const adhanPrefsAtom = createBoundAtom(
  'adhanPrefs',
  runtime => runtime.adhanPrefs,
);
export const setupAtom = createBoundAtom('setup', runtime => runtime.setup);
export const setupStatusAtom = createBoundAtom(
  'setupStatus',
  runtime => runtime.setup.status,
);
export const storageStatusAtom = createBoundAtom(
  'storageStatus',
  runtime => runtime.persistence.status,
);
export const deviceNoticeAtom = createBoundAtom(
  'deviceNotice',
  ({ notices }) => notices.current,
);
export const localeAtom = createBoundAtom('locale', runtime => runtime.locale);
export const scheduleAtom = createBoundAtom(
  'schedule',
  runtime => runtime.schedule,
);
export const minuteAtom = createBoundAtom('minute', runtime => runtime.minute);

export const activeAdhanAtom = createBoundAtom(
  'activeAdhan',
  ({ alerts }) => alerts.activeAdhan,
);
export const activeIqamahAtom = createBoundAtom(
  'activeIqamah',
  ({ alerts }) => alerts.activeIqamah,
);
export const ramadanAlertAtom = createBoundAtom(
  'ramadanAlert',
  ({ alerts }) => alerts.ramadanAlert,
);
export const muteAtom = createBoundAtom('mute', ({ alerts }) => alerts.mute);
export const playbackFailureAtom = createBoundAtom(
  'playbackFailure',
  ({ alerts }) => alerts.playbackFailure,
);

export const previewVoiceIdAtom = createBoundAtom(
  'previewVoiceId',
  ({ audio }) => audio.previewVoiceId,
);
export const mosquePlaybackAtom = createBoundAtom(
  'mosquePlayback',
  ({ audio }) => audio.mosquePlayback,
);
export const importedVoicesAtom = createBoundAtom(
  'importedVoices',
  ({ voices }) => voices.importedVoices,
);
export const isNotificationPermissionDeniedAtom = createBoundAtom(
  'isNotificationPermissionDenied',
  ({ notifications }) => notifications.isPermissionDenied,
);

export const mosqueDetailsAtom = createBoundAtom(
  'mosqueDetails',
  ({ mosque }) => mosque.details,
);
export const syncStatusAtom = createBoundAtom(
  'syncStatus',
  ({ mosque }) => mosque.status,
);
export const isConnectedAtom = createBoundAtom(
  'isConnected',
  ({ mosque }) => mosque.isConnected,
);
export const iqamahEntriesAtom = createBoundAtom(
  'iqamahEntries',
  ({ mosque }) => mosque.iqamahEntries,
);
