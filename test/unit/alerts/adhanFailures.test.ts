import { CHIME_VOICE_ID } from '../../../src/settings/adhanPrefs';
import {
  flushPromises,
  startControllers,
  toJanuaryInstant,
} from '../../support/controllers';

const FAJR = toJanuaryInstant('06:01');
const FAJR_VOICE_ID = 'besim-azemi-fajr';

const PLAYER_FAULTS = {
  rejects: player => {
    player.faults.rejectsPlay = true;
  },
  'hangs in play()': player =>
    jest.spyOn(player, 'play').mockReturnValue(new Promise(() => {})),
  'never reports the end': () => {},
};

const removeRecording = recordingId => player =>
  player.faults.missingRecordingIds.add(recordingId);

/** Reaches Fajr, with the dua on, after `injectFault(player)`. */
async function reachFajr(injectFault = () => {}) {
  const controllers = await startControllers({
    now: toJanuaryInstant('06:00'),
    adhanPrefs: { Fajr: { duaAfter: true } },
  });
  injectFault(controllers.player);
  controllers.clock.stepTo(FAJR);
  await flushPromises();
  return controllers;
}

it.each(Object.keys(PLAYER_FAULTS))(
  'closes the overlay and plays Dhuhr after the player %s at Fajr',
  async fault => {
    const { alerts, clock, player, runSeconds } = await reachFajr(
      PLAYER_FAULTS[fault],
    );

    runSeconds(5 * 60);
    expect(alerts.activeAdhan.get()).toBeNull();

    player.faults.rejectsPlay = false;
    jest.restoreAllMocks();
    clock.stepTo(toJanuaryInstant('12:10'));
    expect(player.getPlayingTrackId()).toBe('asim-javed');
  },
);

describe('the chime', () => {
  it('replaces a recording that the build lacks', async () => {
    const { alerts, listPlayedIds } = await reachFajr(
      removeRecording(FAJR_VOICE_ID),
    );

    expect(listPlayedIds()).toEqual([CHIME_VOICE_ID]);
    expect(alerts.playbackFailure.get()).toEqual({
      prayer: 'Fajr',
      at: Date.parse(FAJR),
      reason: 'MISSING_RECORDING',
    });
  });

  it('replaces a recording that the player cannot decode', async () => {
    const { alerts, player } = await reachFajr();

    player.emit({ type: 'ERROR', message: 'Source error' });

    expect(player.state.queue).toEqual([CHIME_VOICE_ID]);
    expect(alerts.playbackFailure.get().reason).toBe('PLAYER_ERROR');
  });

  it('replaces a recording that has not started after 15 s', async () => {
    const { player, runSeconds } = await reachFajr(faultyPlayer =>
      jest
        .spyOn(faultyPlayer, 'play')
        .mockReturnValueOnce(new Promise(() => {})),
    );

    runSeconds(15);

    expect(player.getPlayingTrackId()).toBe(CHIME_VOICE_ID);
  });

  it('is replaced by a silent overlay when it fails too', async () => {
    const { alerts } = await reachFajr(PLAYER_FAULTS.rejects);

    expect(alerts.activeAdhan.get().phase).toBe('SILENT');
  });

  it('does not replace a dua that fails', async () => {
    const { alerts, player } = await reachFajr();
    player.finishTrack();

    player.emit({ type: 'ERROR', message: 'Source error' });

    expect(player.playCalls).toHaveLength(1);
    expect(alerts.activeAdhan.get()).toBeNull();
  });

  it('does not replace an adhan whose dua is missing', async () => {
    const { listPlayedIds } = await reachFajr(
      removeRecording('dua-after-adhan'),
    );

    expect(listPlayedIds()).toEqual([FAJR_VOICE_ID]);
  });
});

describe('the reported failure', () => {
  it('outlasts a restart and the adhans of other prayers', async () => {
    const { restartAt } = await reachFajr(removeRecording(FAJR_VOICE_ID));

    const { alerts, runUntil } = await restartAt(toJanuaryInstant('09:00'));
    await runUntil(toJanuaryInstant('20:00'));

    expect(alerts.playbackFailure.get().prayer).toBe('Fajr');
  });

  it('clears when that prayer next plays', async () => {
    const { alerts, player, runUntil } = await reachFajr(PLAYER_FAULTS.rejects);

    player.faults.rejectsPlay = false;
    await runUntil('2027-01-13T07:00Z');

    expect(alerts.playbackFailure.get()).toBeNull();
  });

  it('clears when that adhan is switched off', async () => {
    const { alerts, core } = await reachFajr(PLAYER_FAULTS.rejects);

    core.adhanPrefs.update({
      Fajr: { ...core.adhanPrefs.get().Fajr, enabled: false },
    });

    expect(alerts.playbackFailure.get()).toBeNull();
  });
});
