import type {
  NotificationPermission,
  Notifier,
} from '../../src/services/appServices';

export function createFakeNotifier() {
  const pending = new Map<
    string,
    { at: number; title: string; body: string }
  >();
  const calls: { method: keyof Notifier; id?: string }[] = [];
  const notifier: Notifier = {
    async schedule(id, at, title, body) {
      calls.push({ method: 'schedule', id });
      pending.set(id, { at, title, body });
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      pending.delete(id);
    },
    async cancelAll() {
      calls.push({ method: 'cancelAll' });
      pending.clear();
    },
  };
  return { ...notifier, pending, calls };
}

export function createFakeNotificationPermission() {
  const state = { isGranted: false, grantsRequest: true, requestCount: 0 };
  const permission: NotificationPermission = {
    isGranted: async () => state.isGranted,
    async request() {
      state.requestCount += 1;
      state.isGranted = state.grantsRequest;
      return state.isGranted;
    },
  };
  return { ...permission, state };
}
