import { getPrayerPeriod } from '../../../src/prayer/timeline';
import {
  recordValues,
  startControllers,
  toJanuaryInstant,
} from '../../support/controllers';
import { LONDON } from '../../support/households';

const PARIS = {
  latitude: 48.8566,
  longitude: 2.3522,
  timezone: 'Europe/Paris',
};

const startAt = time => startControllers({ now: toJanuaryInstant(time) });

const createAdjustments = changes => ({
  adjustments: { ...LONDON.adjustments, ...changes },
});

describe('on an ordinary day', () => {
  it('fires on the second of the prayer time, and not before', async () => {
    const { alerts, runSeconds } = await startAt('12:09');

    runSeconds(59);
    expect(alerts.activeAdhan.get()).toBeNull();

    runSeconds(1);
    expect(alerts.activeAdhan.get()).toEqual({
      prayer: 'Dhuhr',
      date: '2027-01-12',
      targetTime: Date.parse('2027-01-12T12:10Z'),
      phase: 'ADHAN',
      isTrial: false,
    });
  });

  it('announces the five prayers, and not Sunrise', async () => {
    const { alerts, runUntil } = await startAt('00:00');
    const adhans = recordValues(alerts.activeAdhan);

    await runUntil(toJanuaryInstant('23:59'));

    expect(adhans.map(adhan => adhan.prayer).join()).toBe(
      'Fajr,Dhuhr,Asr,Maghrib,Isha',
    );
  });

  it('plays 225 adhans in 45 untouched days offline, with no negative countdown', async () => {
    const { services, core, listPlayedIds, runUntil } = await startControllers({
      now: '2027-01-15T00:00Z',
    });
    services.connectivity.setConnected(false);
    let minCountdownMs = Infinity;
    core.now.subscribe(() => {
      const now = core.now.get();
      const { next } = getPrayerPeriod(core.schedule.get().timeline, now);
      minCountdownMs = Math.min(minCountdownMs, next.time - now);
    });

    await runUntil('2027-03-01T00:00Z');

    // The period includes 21 days of Ramadan and their chimes.
    const adhanIds = listPlayedIds().filter(id => !id.startsWith('chime-'));
    expect(adhanIds).toHaveLength(225);
    expect(minCountdownMs).toBeGreaterThan(0);
  });

  it('fires nothing during onboarding', async () => {
    const { core, alerts, runSeconds } = await startAt('12:09');
    core.setup.update({ isOnboarded: false });

    runSeconds(60);

    expect(alerts.activeAdhan.get()).toBeNull();
  });

  it('fires nothing on a date outside the hijri table', async () => {
    const { player, runUntil } = await startControllers({
      now: '2200-01-01T00:00Z',
    });

    await runUntil('2200-01-02T00:00Z');

    expect(player.playCalls).toEqual([]);
  });

  it('fires once while storage is full', async () => {
    const { services, player, runUntil } = await startAt('12:09');
    services.storage.faults.failsWrites = true;

    await runUntil(toJanuaryInstant('12:15'));

    expect(player.playCalls).toHaveLength(1);
  });
});

describe('around midnight', () => {
  it('plays the Isha of 21 June after midnight in Paris', async () => {
    const { alerts, player, runUntil } = await startControllers({
      now: '2027-06-22T00:45+02:00',
      settings: { ...PARIS, highLatitudeRule: 'MIDDLE_OF_NIGHT' },
    });
    const adhans = recordValues(alerts.activeAdhan);

    await runUntil('2027-06-22T01:30+02:00');

    expect(adhans).toMatchObject([{ prayer: 'Isha', date: '2027-06-21' }]);
    expect(player.playCalls).toHaveLength(1);
  });

  it('plays an adhan once on the tick that recomputes the days', async () => {
    const { alerts, player, runSeconds } = await startControllers({
      now: '2027-06-21T23:59+02:00',
      settings: { ...PARIS, ...createAdjustments({ Isha: -11 }) },
    });

    runSeconds(60);
    expect(alerts.activeAdhan.get().targetTime).toBe(
      Date.parse('2027-06-22T00:00+02:00'),
    );

    runSeconds(120);
    expect(player.playCalls).toHaveLength(1);
  });
});

describe('when it is late', () => {
  it.each([
    ['12:11:00', 1],
    ['12:11:01', 0],
    ['23:00:00', 0],
  ])('a tablet that wakes at %s plays %i adhans', async (time, adhanCount) => {
    const { clock, player } = await startAt('12:00');

    clock.stepTo(toJanuaryInstant(time));

    expect(player.playCalls).toHaveLength(adhanCount);
  });

  it('plays at a cold start 20 s after the prayer time', async () => {
    const { listPlayedIds } = await startAt('12:10:20');

    expect(listPlayedIds()).toEqual(['asim-javed']);
  });

  it('does not repeat after a restart 20 s into the adhan', async () => {
    const { restartAt } = await startAt('12:10');

    const { player, runSeconds } = await restartAt(
      toJanuaryInstant('12:10:20'),
    );
    runSeconds(60);

    expect(player.playCalls).toHaveLength(1);
  });
});

describe('when the system clock is set', () => {
  it('plays once through a recomputation and a step back of 3 s', async () => {
    const { core, clock, player, runSeconds } = await startAt('18:10:59');
    runSeconds(2);

    core.settings.update({ hijriOffset: 1 });
    clock.stepBy(-3000);
    runSeconds(90);

    expect(player.playCalls).toHaveLength(1);
  });

  it.each([
    ['12:09:31', 1],
    ['12:09:30', 2],
  ])('back to %s, Dhuhr plays %i times in all', async (time, adhanCount) => {
    const { clock, player, runSeconds } = await startAt('12:10');
    player.finishTrack();

    clock.stepTo(toJanuaryInstant(time));
    runSeconds(40);

    expect(player.playCalls).toHaveLength(adhanCount);
  });

  it('re-arms an adhan when the clock was set back between launches', async () => {
    const { restartAt } = await startAt('12:10');

    const { player, runSeconds } = await restartAt(toJanuaryInstant('12:09'));
    runSeconds(60);

    expect(player.playCalls).toHaveLength(2);
  });

  it('does not repeat a late adhan while the clock stays past its time', async () => {
    const { clock, player, runSeconds } = await startAt('12:10:50');

    clock.stepTo(toJanuaryInstant('12:10:10'));
    runSeconds(60);

    expect(player.playCalls).toHaveLength(1);
  });

  it('does not repeat after a jump of two days forward and back', async () => {
    const { clock, player } = await startAt('12:10');

    clock.stepTo('2027-01-14T10:00Z');
    clock.stepTo(toJanuaryInstant('12:10:30'));

    expect(player.playCalls).toHaveLength(1);
  });
});

describe('when a setting moves the time', () => {
  it('plays at the Hanafi Asr after the Standard Asr has sounded', async () => {
    const { core, alerts, runUntil } = await startAt('13:50');
    const adhans = recordValues(alerts.activeAdhan);
    await runUntil(toJanuaryInstant('14:05'));

    core.settings.update({ asrSchool: 'HANAFI' });
    await runUntil(toJanuaryInstant('15:00'));

    expect(adhans).toMatchObject([
      { prayer: 'Asr', targetTime: Date.parse('2027-01-12T13:57Z') },
      { prayer: 'Asr', targetTime: Date.parse('2027-01-12T14:29Z') },
    ]);
  });

  it('plays on the next tick an adhan that moved into the last minute', async () => {
    const { core, player, runSeconds } = await startAt('12:08:30');

    core.settings.update(createAdjustments({ Dhuhr: -2 }));
    runSeconds(1);
    expect(player.playCalls).toHaveLength(1);

    runSeconds(180);
    expect(player.playCalls).toHaveLength(1);
  });

  it('does not repeat an adhan that moved into the last minute after it sounded', async () => {
    const { core, player, runSeconds } = await startAt('12:10');
    runSeconds(80);

    core.settings.update(createAdjustments({ Dhuhr: 1 }));
    runSeconds(60);

    expect(player.playCalls).toHaveLength(1);
  });
});
