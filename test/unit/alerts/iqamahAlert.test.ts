import {
  recordValues,
  startControllers,
  toJanuaryInstant,
  toRamadanInstant,
} from '../../support/controllers';
import {
  createIqamahDay,
  createJumuahSessions,
  createMosqueDetails,
} from '../../support/mosqueDetails';

/** The mosque's Dhuhr iqamah is at 13:00, so the default alert is at 12:50. */
const startAt = (time, settings) =>
  startControllers({
    now: toJanuaryInstant(time),
    settings,
    mosque: createMosqueDetails(),
  });

const createMosque = (date, times) =>
  createMosqueDetails({ iqamahDays: [createIqamahDay(date, times)] });

describe('the chime', () => {
  it('sounds the chosen number of minutes before the iqamah', async () => {
    const { player, runSeconds } = await startAt('12:44', {
      iqamahAlertMinutes: 15,
    });

    runSeconds(59);
    expect(player.playCalls).toEqual([]);

    runSeconds(1);
    expect(player.playCalls).toEqual([
      { trackIds: ['chime-iqamah'], volume: 0.8 },
    ]);
  });

  it('is off at 0 minutes', async () => {
    const { player, runUntil } = await startAt('12:20', {
      iqamahAlertMinutes: 0,
    });

    await runUntil(toJanuaryInstant('13:10'));

    expect(player.playCalls).toEqual([]);
  });

  it('does not repeat when the minutes change after it', async () => {
    const { core, player, runUntil } = await startAt('12:50');

    core.settings.update({ iqamahAlertMinutes: 5 });
    await runUntil(toJanuaryInstant('13:10'));

    expect(player.playCalls).toHaveLength(1);
  });

  it('is dropped during the adhan, while its countdown starts', async () => {
    const { alerts, listPlayedIds, runUntil } = await startControllers({
      now: toJanuaryInstant('12:09'),
      mosque: createMosque('2027-01-12', { Dhuhr: '12:20' }),
    });

    await runUntil(toJanuaryInstant('12:15'));

    expect(listPlayedIds()).toEqual(['asim-javed']);
    expect(alerts.activeIqamah.get().prayer).toBe('Dhuhr');
  });

  it.each([
    ['Fajr', '05:39', '05:29'],
    ['Maghrib', '17:08', '16:58'],
  ])(
    'is silent just before %s in Ramadan, even with Ramadan alerts off',
    async (prayer, iqamahTime, alertTime) => {
      const { alerts, player } = await startControllers({
        now: toRamadanInstant(alertTime),
        settings: { ramadanAlertsOn: false },
        mosque: createMosque('2027-02-08', { [prayer]: iqamahTime }),
      });

      expect(alerts.activeIqamah.get().prayer).toBe(prayer);
      expect(player.playCalls).toEqual([]);
    },
  );
});

describe('the countdown', () => {
  it('lasts until the iqamah', async () => {
    const { alerts, runSeconds } = await startAt('12:50');

    runSeconds(599);
    expect(alerts.activeIqamah.get().time).toBe(
      Date.parse('2027-01-12T13:00Z'),
    );

    runSeconds(1);
    expect(alerts.activeIqamah.get()).toBeNull();
  });

  it.each([
    ['a tap', ({ alerts }) => alerts.dismissIqamah()],
    ['Unlink', ({ mosque }) => mosque.unlinkMosque()],
    [
      'the alert is switched off',
      ({ core }) => core.settings.update({ iqamahAlertMinutes: 0 }),
    ],
    [
      'the clock is set back',
      ({ clock }) => clock.stepTo(toJanuaryInstant('09:00')),
    ],
  ])('stays hidden after %s', async (_, act) => {
    const controllers = await startAt('12:50');

    await act(controllers);
    expect(controllers.alerts.activeIqamah.get()).toBeNull();

    controllers.runSeconds(120);
    expect(controllers.alerts.activeIqamah.get()).toBeNull();
  });
});

describe('on a Friday with three sessions', () => {
  const startFriday = () =>
    startControllers({
      now: '2027-01-15T12:20Z',
      mosque: createMosqueDetails({
        jumuahSessions: createJumuahSessions(
          ['12:30', '12:45'],
          ['13:15', '13:30'],
          ['14:00', '14:15'],
        ),
      }),
    });

  it('fires before each session, and not for the Dhuhr iqamah', async () => {
    const { alerts, runUntil } = await startFriday();
    const iqamahs = recordValues(alerts.activeIqamah);

    await runUntil('2027-01-15T14:20Z');

    expect(iqamahs.map(({ time }) => new Date(time).toISOString())).toEqual([
      '2027-01-15T12:45:00.000Z',
      '2027-01-15T13:30:00.000Z',
      '2027-01-15T14:15:00.000Z',
    ]);
  });

  it('fires for the second session at a cold start 20 s late', async () => {
    const { runUntil, restartAt } = await startFriday();
    await runUntil('2027-01-15T13:00Z');

    const { listPlayedIds } = await restartAt('2027-01-15T13:20:20Z');

    expect(listPlayedIds()).toEqual(['chime-iqamah', 'chime-iqamah']);
  });
});
