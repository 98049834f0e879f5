import { getMute } from '../../../src/alerts/mute';
import {
  recordValues,
  startControllers,
  toJanuaryInstant,
  toRamadanInstant,
} from '../../support/controllers';
import { createMosqueDetails } from '../../support/mosqueDetails';

async function startMuted(scope, options) {
  const controllers = await startControllers({
    now: toJanuaryInstant('11:00'),
    ...options,
  });
  controllers.alerts.startMute(scope);
  return controllers;
}

async function getMuteAt(now, scope, settings) {
  const { core } = await startControllers({ now, settings });
  return getMute(core.schedule.get().timeline, core.now.get(), scope);
}

describe('getMute', () => {
  it.each([
    ['NEXT_ADHAN', '07:00', 'Dhuhr', '2027-01-12T12:10Z'],
    ['NEXT_ADHAN', '22:00', 'Fajr', '2027-01-13T06:00Z'],
    ['THROUGH_ISHA', '07:00', 'Isha', '2027-01-12T18:11Z'],
  ])('%s at %s ends with %s', async (scope, time, prayer, endsAt) => {
    expect(await getMuteAt(toJanuaryInstant(time), scope)).toEqual({
      prayer,
      endsAt: Date.parse(endsAt),
    });
  });

  it('has no THROUGH_ISHA once that Isha has passed', async () => {
    expect(
      await getMuteAt(toJanuaryInstant('22:00'), 'THROUGH_ISHA'),
    ).toBeNull();
  });

  it('takes an Isha after midnight for tonight’s', async () => {
    const mute = await getMuteAt('2027-06-22T00:05+02:00', 'THROUGH_ISHA', {
      latitude: 48.8566,
      longitude: 2.3522,
      timezone: 'Europe/Paris',
    });

    expect(mute.endsAt).toBe(Date.parse('2027-06-22T00:11+02:00'));
  });
});

describe('a mute', () => {
  it('for the next adhan silences that one alone', async () => {
    const { alerts, runUntil } = await startMuted('NEXT_ADHAN');
    const adhans = recordValues(alerts.activeAdhan);

    await runUntil(toJanuaryInstant('15:00'));

    expect(adhans).toMatchObject([
      { prayer: 'Dhuhr', phase: 'SILENT' },
      { prayer: 'Asr', phase: 'ADHAN' },
    ]);
  });

  it('through Isha silences every adhan and iqamah chime before Fajr', async () => {
    const { listPlayedIds, runUntil } = await startMuted('THROUGH_ISHA', {
      mosque: createMosqueDetails(),
    });

    await runUntil('2027-01-13T07:00Z');

    expect(listPlayedIds()).toEqual(['besim-azemi-fajr', 'chime-iqamah']);
  });

  it('silences the suhoor chimes, and leaves their glow', async () => {
    const { alerts, player, runUntil } = await startMuted('NEXT_ADHAN', {
      now: toRamadanInstant('04:00'),
    });
    const stages = recordValues(alerts.ramadanAlert);

    await runUntil(toRamadanInstant('06:00'));

    expect(player.playCalls).toEqual([]);
    expect(stages).toHaveLength(3);
  });

  it('ends by itself at the time that it shows', async () => {
    const { alerts, clock } = await startMuted('NEXT_ADHAN');

    clock.stepTo(alerts.mute.get().endsAt);

    expect(alerts.mute.get()).toBeNull();
  });

  it('can be ended early', async () => {
    const { alerts, player, runUntil } = await startMuted('THROUGH_ISHA');

    alerts.endMute();
    await runUntil(toJanuaryInstant('12:10'));

    expect(player.playCalls).toHaveLength(1);
  });

  it('covers its adhan at a cold start 20 s late', async () => {
    const { restartAt } = await startMuted('NEXT_ADHAN');

    const { alerts } = await restartAt(toJanuaryInstant('12:10:20'));

    expect(alerts.activeAdhan.get().phase).toBe('SILENT');
  });

  it('does not cover a later adhan after it ran out while the app was closed', async () => {
    const { restartAt } = await startMuted('NEXT_ADHAN');

    const { alerts } = await restartAt(toJanuaryInstant('13:57:20'));

    expect(alerts.activeAdhan.get().phase).toBe('ADHAN');
  });

  it('follows its prayer to a new time', async () => {
    const { core, alerts } = await startMuted('NEXT_ADHAN', {
      now: toJanuaryInstant('13:00'),
    });

    core.settings.update({ asrSchool: 'HANAFI' });

    expect(alerts.mute.get().endsAt).toBe(Date.parse('2027-01-12T14:29Z'));
  });

  it('ends when the clock is set back a day', async () => {
    const { alerts, clock } = await startMuted('NEXT_ADHAN');

    clock.stepTo('2027-01-11T11:00Z');

    expect(alerts.mute.get()).toBeNull();
  });
});
