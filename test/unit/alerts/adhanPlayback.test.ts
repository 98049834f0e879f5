import { CHIME_VOICE_ID } from '../../../src/settings/adhanPrefs';
import { DAY_MS, HOUR_MS } from '../../../src/time/durations';
import {
  flushPromises,
  startControllers,
  toJanuaryInstant,
} from '../../support/controllers';

const FAJR = toJanuaryInstant('06:01');
const BEFORE_FAJR = toJanuaryInstant('06:00');
const DHUHR = toJanuaryInstant('12:10');
const BEFORE_DHUHR = toJanuaryInstant('12:09');

const createProgressReporter = player => positionSec =>
  player.emit({ type: 'PROGRESS', positionSec, durationSec: 0 });

function selectDhuhrVoice({ adhanPrefs }, voiceId) {
  adhanPrefs.update({ Dhuhr: { ...adhanPrefs.get().Dhuhr, voiceId } });
}

describe('the sound', () => {
  it('is the chosen voice at the chosen volume', async () => {
    const { player } = await startControllers({
      now: DHUHR,
      settings: { volume: 0.6, fajrVolume: 0.2 },
      adhanPrefs: { Dhuhr: { voiceId: 'shalqar' } },
    });

    expect(player.playCalls).toEqual([{ trackIds: ['shalqar'], volume: 0.6 }]);
  });

  it.each([
    [null, 0.8],
    [0.3, 0.3],
    [0.9, 0.8],
  ])('at Fajr with fajrVolume %p has volume %p', async (fajrVolume, volume) => {
    const { player } = await startControllers({
      now: FAJR,
      settings: { volume: 0.8, fajrVolume },
    });

    expect(player.playCalls).toEqual([
      { trackIds: ['besim-azemi-fajr'], volume },
    ]);
  });

  it('is never a regular adhan at Fajr', async () => {
    const { listPlayedIds } = await startControllers({
      now: FAJR,
      adhanPrefs: { Fajr: { voiceId: 'asim-javed' } },
    });

    expect(listPlayedIds()).toEqual([CHIME_VOICE_ID]);
  });

  it('is the chime for "Chime only", which is no failure', async () => {
    const { alerts, listPlayedIds } = await startControllers({
      now: DHUHR,
      adhanPrefs: { Dhuhr: { voiceId: CHIME_VOICE_ID } },
    });

    expect(listPlayedIds()).toEqual([CHIME_VOICE_ID]);
    expect(alerts.activeAdhan.get().phase).toBe('CHIME');
    expect(alerts.playbackFailure.get()).toBeNull();
  });

  it('goes on to the dua after the whole of a 290 s Fajr recording', async () => {
    const { alerts, player, runSeconds } = await startControllers({
      now: FAJR,
      adhanPrefs: { Fajr: { voiceId: 'kalkan-fajr', duaAfter: true } },
    });

    runSeconds(290, createProgressReporter(player));
    expect(player.getPlayingTrackId()).toBe('kalkan-fajr');

    player.finishTrack();
    expect(player.getPlayingTrackId()).toBe('dua-after-adhan');
    expect(alerts.activeAdhan.get().phase).toBe('DUA');
  });

  it('lasts for the whole of an imported recording of 12 minutes', async () => {
    const { core, clock, player, importFile, runSeconds } =
      await startControllers({ now: BEFORE_DHUHR });
    selectDhuhrVoice(core, (await importFile('ADHAN')).voiceId);
    clock.stepTo(DHUHR);

    runSeconds(12 * 60, createProgressReporter(player));

    expect(player.getPlayingTrackId()).toBe('1-Our imam.mp3');
  });

  it.each([2, -2])('outlasts a clock jump of %i days', async dayCount => {
    const { alerts, clock, player, runSeconds } = await startControllers({
      now: DHUHR,
    });
    runSeconds(30, createProgressReporter(player));

    clock.stepBy(dayCount * DAY_MS + HOUR_MS);
    runSeconds(160, createProgressReporter(player));

    expect(player.getPlayingTrackId()).toBe('asim-javed');
    expect(alerts.activeAdhan.get().date).toBe('2027-01-12');
  });
});

describe('the overlay', () => {
  it('ends with the audio', async () => {
    const { alerts, player } = await startControllers({ now: DHUHR });

    player.finishTrack();

    expect(alerts.activeAdhan.get()).toBeNull();
  });

  it('ends on a tap, which also cancels the dua', async () => {
    const { alerts, player } = await startControllers({
      now: DHUHR,
      adhanPrefs: { Dhuhr: { duaAfter: true } },
    });

    alerts.dismissAdhan();

    expect(alerts.activeAdhan.get()).toBeNull();
    expect(player.state.queue).toEqual([]);
  });

  it.each(['INTERRUPTED', 'REMOTE_PAUSE', 'REMOTE_STOP'])(
    'ends on the player event %s',
    async type => {
      const { alerts, player } = await startControllers({ now: DHUHR });

      player.emit({ type });

      expect(alerts.activeAdhan.get()).toBeNull();
      expect(player.state.queue).toEqual([]);
    },
  );

  it('shows silently for one minute when that adhan is off', async () => {
    const { alerts, player, runSeconds } = await startControllers({
      now: DHUHR,
      adhanPrefs: { Dhuhr: { enabled: false } },
    });

    runSeconds(59);
    expect(alerts.activeAdhan.get().phase).toBe('SILENT');

    runSeconds(1);
    expect(alerts.activeAdhan.get()).toBeNull();
    expect(player.playCalls).toEqual([]);
  });

  it('times out as usual after the clock is set back two days', async () => {
    const { alerts, clock, runSeconds } = await startControllers({
      now: DHUHR,
    });

    clock.stepBy(-2 * DAY_MS - HOUR_MS);
    runSeconds(4 * 60);

    expect(alerts.activeAdhan.get()).toBeNull();
  });
});

describe('"Try it"', () => {
  it('plays the next adhan that is on, also while muted', async () => {
    const { alerts, listPlayedIds } = await startControllers({
      now: BEFORE_FAJR,
      adhanPrefs: { Fajr: { enabled: false }, Dhuhr: { voiceId: 'shalqar' } },
    });
    alerts.startMute('THROUGH_ISHA');

    alerts.tryAdhan();

    expect(listPlayedIds()).toEqual(['shalqar']);
    expect(alerts.activeAdhan.get()).toMatchObject({
      prayer: 'Dhuhr',
      isTrial: true,
    });
  });

  it('works without a location', async () => {
    const { alerts, listPlayedIds } = await startControllers({
      now: BEFORE_FAJR,
      settings: { latitude: null, longitude: null },
    });

    alerts.tryAdhan();

    expect(listPlayedIds()).toEqual(['asim-javed']);
  });

  it('gives way to the real adhan', async () => {
    const { alerts, player, runSeconds } = await startControllers({
      now: BEFORE_DHUHR,
    });
    alerts.tryAdhan();

    runSeconds(60);
    await flushPromises();

    expect(player.playCalls).toHaveLength(2);
    expect(alerts.activeAdhan.get().isTrial).toBe(false);
  });

  it('does not interrupt a real adhan', async () => {
    const { alerts, player } = await startControllers({ now: DHUHR });

    alerts.tryAdhan();

    expect(player.playCalls).toHaveLength(1);
  });
});
