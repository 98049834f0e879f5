import { startRuntimeCore } from '../../../src/runtime/runtimeCore';
import { SECOND_MS } from '../../../src/time/durations';
import { createHouseholdServices, LONDON } from '../../support/households';

async function startCore(settings = LONDON) {
  const services = createHouseholdServices({
    now: '2027-01-12T12:00Z',
    settings,
  });
  return { services, core: await startRuntimeCore(services) };
}

const getDateRange = ({ schedule }) => [
  schedule.get().days.at(0).date,
  schedule.get().days.at(-1).date,
];

it('holds thirty days from today', async () => {
  const { core } = await startCore();

  expect(getDateRange(core)).toEqual(['2027-01-12', '2027-02-10']);
});

it('recomputes at midnight', async () => {
  const { core, services } = await startCore();
  services.clock.stepTo('2027-01-13T00:00Z');

  expect(getDateRange(core)).toEqual(['2027-01-13', '2027-02-11']);
});

it('recomputes when the system clock is set back', async () => {
  const { core, services } = await startCore();
  services.clock.stepTo('2026-06-01T12:00Z');

  expect(getDateRange(core)).toEqual(['2026-06-01', '2026-06-30']);
});

it('keeps the schedule when an unrelated setting changes', async () => {
  const { core } = await startCore();
  const schedule = core.schedule.get();
  core.settings.update({ volume: 0.1 });

  expect(core.schedule.get()).toBe(schedule);
});

it('does not use days that were cached for other settings', async () => {
  const { core, services } = await startCore();
  await core.persistence.flushAll();
  const staleCache = services.storage.items.get('prayerDays');
  core.settings.update({ method: 'ISNA' });
  await core.persistence.flushAll();
  services.storage.items.set('prayerDays', staleCache);

  expect((await startRuntimeCore(services)).schedule.get()).toEqual(
    core.schedule.get(),
  );
});

it.each([
  ['follows', true, 'Europe/Paris', 'Europe/Paris'],
  ['ignores', false, 'Europe/Paris', 'Europe/London'],
  ['ignores', true, 'Etc/Unknown', 'Europe/London'],
])(
  "%s the device's zone when followsDeviceTimezone is %s and it becomes %s",
  async (_verb, followsDeviceTimezone, deviceTimezone, expected) => {
    const { core, services } = await startCore({
      ...LONDON,
      followsDeviceTimezone,
    });
    services.preferences.state.timezone = deviceTimezone;
    services.clock.stepBy(5 * SECOND_MS);

    expect(core.locale.get().timezone).toBe(expected);
  },
);

it("uses the device's first supported language", async () => {
  const { core, services } = await startCore();
  services.preferences.state.languageCodes = ['de', 'ur', 'en'];
  services.clock.stepBy(5 * SECOND_MS);

  expect(core.locale.get()).toMatchObject({ language: 'ur', direction: 'rtl' });
});

it('delivers a tick to later listeners when one throws', async () => {
  const { core, services } = await startCore();
  const laterListener = jest.fn();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  core.now.subscribe(() => {
    throw new Error('Simulated listener failure.');
  });
  core.now.subscribe(laterListener);
  services.clock.stepBy(SECOND_MS);

  expect(laterListener).toHaveBeenCalledTimes(1);
});
