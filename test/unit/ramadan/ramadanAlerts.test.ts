import { range } from 'lodash-es';
import { ADHAN_PRAYERS } from '../../../src/prayer/prayerDay';
import { RAMADAN_STAGES } from '../../../src/ramadan/stages';
import { addDays } from '../../../src/time/calendarDates';
import {
  recordValues,
  startControllers,
  toRamadanInstant,
} from '../../support/controllers';
import { MAKKAH } from '../../support/households';

const startAt = (time, settings) =>
  startControllers({ now: toRamadanInstant(time), settings });

const listDates = (startDate, dayCount) =>
  range(dayCount).map(index => addDays(startDate, index));

const formatStage = ({ kind, stage, targetTime }) =>
  `${new Date(targetTime).toISOString().slice(0, 10)} ${kind} ${stage}`;

const listDayStages = date =>
  ['SUHOOR', 'IFTAR'].flatMap(kind =>
    ['T10', 'T5', 'T1'].map(stage => `${date} ${kind} ${stage}`),
  );

describe.each([
  [-1, '2027-02-09'],
  [0, '2027-02-08'],
  [1, '2027-02-07'],
])(
  'from the last day of Shaʿban 1448 to 2 Shawwal, at hijri offset %i',
  (hijriOffset, firstFastDate) => {
    const dates = listDates(addDays(firstFastDate, -1), 1 + 29 + 2);
    let stages, adhans, player;

    beforeAll(async () => {
      const controllers = await startControllers({
        now: `${dates[0]}T00:00Z`,
        settings: { hijriOffset },
      });
      player = controllers.player;
      stages = recordValues(controllers.alerts.ramadanAlert);
      adhans = recordValues(controllers.alerts.activeAdhan);
      await controllers.runUntil(`${dates.at(-1)}T23:59Z`);
    });

    it('shows exactly 29 × 6 stages', () => {
      expect(stages.map(formatStage)).toEqual(
        listDates(firstFastDate, 29).flatMap(listDayStages),
      );
    });

    it('announces every adhan once', () => {
      expect(adhans).toMatchObject(
        dates.flatMap(date => ADHAN_PRAYERS.map(prayer => ({ date, prayer }))),
      );
    });

    it('plays one sound for each stage and adhan', () => {
      expect(player.playCalls).toHaveLength(29 * 6 + 32 * 5);
    });
  },
);

describe('in Makkah', () => {
  it.each([
    [
      'no alert on 30 Shaʿban at offset -1',
      '2023-03-23',
      { hijriOffset: -1 },
      [],
    ],
    [
      'every alert on day 30 of a Ramadan set to 30 days',
      '2027-03-09',
      { hijriMonthLengths: { '1448-09': 30 } },
      listDayStages('2027-03-09'),
    ],
    [
      'no alert on the Eid after it',
      '2027-03-10',
      { hijriMonthLengths: { '1448-09': 30 } },
      [],
    ],
  ])('has %s', async (_, date, settings, expectedStages) => {
    const { alerts, runUntil } = await startControllers({
      now: `${date}T00:00+03:00`,
      settings: { ...MAKKAH, ...settings },
    });
    const stages = recordValues(alerts.ramadanAlert);

    await runUntil(`${date}T23:59+03:00`);

    expect(stages.map(formatStage)).toEqual(expectedStages);
  });
});

describe('the chimes', () => {
  it.each([
    ['chime-suhoor', '05:23', '05:33'],
    ['chime-iftar', '16:52', '17:02'],
  ])('play %s louder at each stage', async (chimeId, startTime, endTime) => {
    const { player, runUntil } = await startAt(startTime, { volume: 0.5 });

    await runUntil(toRamadanInstant(endTime));

    expect(player.playCalls).toEqual(
      [0.25, 0.375, 0.5].map(volume => ({ trackIds: [chimeId], volume })),
    );
  });

  it('can be off while the glow is on', async () => {
    const { alerts, player } = await startAt('16:53', { ramadanSound: false });

    expect(player.playCalls).toEqual([]);
    expect(alerts.ramadanAlert.get().stage).toBe('T10');
  });

  it('skip the one-minute warning once suhoor has ended', async () => {
    const { listPlayedIds } = await startAt('05:34');

    expect(listPlayedIds()).toEqual(['besim-azemi-fajr']);
  });
});

describe('the glow', () => {
  it('pulses faster at 10, 5 and 1 minutes, and ends at iftar', async () => {
    const { alerts, clock, runSeconds } = await startAt('16:52');
    const changes = [];
    alerts.ramadanAlert.subscribe(() =>
      changes.push([
        new Date(clock.getNow()).toISOString().slice(11, 19),
        RAMADAN_STAGES[alerts.ramadanAlert.get()?.stage]?.pulseHz,
      ]),
    );

    runSeconds(12 * 60);

    expect(changes).toEqual([
      ['16:53:00', 0.5],
      ['16:58:00', 1],
      ['17:02:00', 2],
      ['17:03:00', undefined],
    ]);
  });

  it('shows without a chime at a cold start inside its window', async () => {
    const { alerts, player } = await startAt('17:00');

    expect(alerts.ramadanAlert.get()).toEqual({
      kind: 'IFTAR',
      stage: 'T5',
      targetTime: Date.parse('2027-02-08T17:03Z'),
    });
    expect(player.playCalls).toEqual([]);
  });

  it('is dismissed for the current stage only', async () => {
    const { alerts, runSeconds } = await startAt('16:53');

    alerts.dismissRamadanStage();
    runSeconds(299);
    expect(alerts.ramadanAlert.get()).toBeNull();

    runSeconds(1);
    expect(alerts.ramadanAlert.get().stage).toBe('T5');
  });

  it('ends at once when Ramadan alerts are switched off', async () => {
    const { core, alerts } = await startAt('16:55');

    core.settings.update({ ramadanAlertsOn: false });

    expect(alerts.ramadanAlert.get()).toBeNull();
  });
});
