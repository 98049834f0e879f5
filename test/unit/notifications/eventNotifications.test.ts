import { startEventNotifications } from '../../../src/notifications/eventNotifications';
import { startRuntimeCore } from '../../../src/runtime/runtimeCore';
import { createFakeServices } from '../../fakes/fakeServices';
import { flushPromises } from '../../support/controllers';
import { createHouseholdServices, LONDON } from '../../support/households';

const NOW = '2027-01-12T10:00Z';

async function launchApp(services = createHouseholdServices({ now: NOW })) {
  const core = await startRuntimeCore(services);
  const notifications = await startEventNotifications(core);
  await flushPromises();
  return {
    ...services,
    services,
    core,
    notifications,
    listCancelledIds: () =>
      services.notifier.calls
        .filter(call => call.method !== 'schedule')
        .map(call => call.id),
    async updateSettings(changes) {
      core.settings.update(changes);
      await flushPromises();
    },
  };
}

function launchWithRefusal() {
  const services = createHouseholdServices({ now: NOW });
  services.notificationPermission.state.grantsRequest = false;
  return launchApp(services);
}

afterEach(() => jest.restoreAllMocks());

describe('scheduling', () => {
  it('notifies at Maghrib on the eve', async () => {
    const { notifier } = await launchApp();

    expect(notifier.pending.get('eidAlFitr-1448-eve')).toEqual({
      at: Date.parse('2027-03-08T17:53Z'),
      title: 'Eid al-Fitr is expected tomorrow',
      body: 'The date depends on the sighting of the moon. Eid Mubarak to you and your family.',
    });
  });

  it('notifies at 09:00 local time on the day', async () => {
    const { notifier } = await launchApp();

    expect(notifier.pending.get('ashura-1449-day')).toMatchObject({
      at: Date.parse('2027-06-15T09:00+01:00'),
      title: 'Today: Ashura',
    });
  });

  it('covers a year with 20 notifications', async () => {
    const { notifier } = await launchApp();

    expect(notifier.pending.size).toBe(20);
  });

  it('schedules only what lies ahead on the morning of an event', async () => {
    const { notifier } = await launchApp(
      createHouseholdServices({ now: '2027-03-09T07:00Z' }),
    );

    expect(notifier.pending.has('eidAlFitr-1448-eve')).toBe(false);
    expect(notifier.pending.has('eidAlFitr-1448-day')).toBe(true);
  });

  it('moves Eid, cancelling nothing, when Ramadan is set to 30 days', async () => {
    const { notifier, updateSettings, listCancelledIds } = await launchApp();

    await updateSettings({ hijriMonthLengths: { '1448-09': 30 } });

    expect(notifier.pending.get('eidAlFitr-1448-day')).toMatchObject({
      at: Date.parse('2027-03-10T09:00Z'),
      title: 'Today: Eid al-Fitr',
    });
    expect(listCancelledIds()).toEqual([]);
  });

  it('follows the language', async () => {
    const { notifier, updateSettings } = await launchApp();

    await updateSettings({ language: 'tr' });

    expect(notifier.pending.get('midShaban-1448-eve').title).toBe(
      'Bu gece: Berat Kandili',
    );
  });

  it('makes no call for an unrelated setting', async () => {
    const { notifier, updateSettings } = await launchApp();
    const callCount = notifier.calls.length;

    await updateSettings({ volume: 0.3 });

    expect(notifier.calls).toHaveLength(callCount);
  });

  it('tries again at midnight after the device refused', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const services = createHouseholdServices({ now: NOW });
    jest
      .spyOn(services.notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Simulated notifier failure.'));
    const { notifier, clock } = await launchApp(services);

    clock.stepTo('2027-01-13T00:00Z');
    await flushPromises();

    expect(notifier.pending.size).toBe(20);
  });
});

describe('cancelling', () => {
  it('cancels only the event that was switched off, also after a restart', async () => {
    const { services, core } = await launchApp();
    core.stop();
    const { updateSettings, listCancelledIds } = await launchApp(services);

    await updateSettings({ disabledEventIds: ['mawlid'] });

    expect(listCancelledIds()).toEqual(['mawlid-1449-eve', 'mawlid-1449-day']);
  });

  it('cancels all when event notifications are switched off', async () => {
    const { notifier, updateSettings } = await launchApp();

    await updateSettings({ eventNotifsOn: false });

    expect(notifier.pending.size).toBe(0);
  });

  it('leaves one whose time has passed, since it can arrive late', async () => {
    const { clock, listCancelledIds } = await launchApp();

    clock.stepTo('2027-01-23T09:01Z');
    await flushPromises();

    expect(listCancelledIds()).toEqual([]);
  });

  it('leaves nothing pending or stored after a reset during rescheduling', async () => {
    const { core, notifications, notifier, storage } = await launchApp();
    core.settings.update({ hijriOffset: 1 });
    await Promise.resolve();

    await core.persistence.clearAll();
    await notifications.cancelAll();
    await flushPromises();

    expect(notifier.pending.size).toBe(0);
    expect([...storage.items.keys()]).toEqual([]);
  });
});

describe('the permission', () => {
  it('is requested when onboarding ends', async () => {
    const { core, notificationPermission, updateSettings } = await launchApp(
      createFakeServices(NOW),
    );

    await updateSettings(LONDON);
    expect(notificationPermission.state.requestCount).toBe(0);

    core.setup.update({ isOnboarded: true });
    expect(notificationPermission.state.requestCount).toBe(1);
  });

  it('stays denied at the next launch, without a second prompt', async () => {
    const { services, core } = await launchWithRefusal();
    core.stop();

    const { notifications, notificationPermission } = await launchApp(services);

    expect(notifications.isPermissionDenied.get()).toBe(true);
    expect(notificationPermission.state.requestCount).toBe(1);
  });

  it('leads to the system’s settings when it is refused again', async () => {
    const { notifications, preferences } = await launchWithRefusal();

    await notifications.requestPermission();

    expect(preferences.state.systemSettingsOpenCount).toBe(1);
  });

  it('takes effect on return from the system’s settings', async () => {
    const { notifications, notificationPermission, lifecycle, notifier } =
      await launchWithRefusal();

    lifecycle.setForeground(false);
    notificationPermission.state.isGranted = true;
    lifecycle.setForeground(true);
    await flushPromises();

    expect(notifications.isPermissionDenied.get()).toBe(false);
    expect(notifier.pending.size).toBe(20);
  });
});
