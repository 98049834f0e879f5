import { CHIME_VOICE_ID } from '../../../src/settings/adhanPrefs';
import {
  startControllers,
  toJanuaryInstant,
  toRamadanInstant,
} from '../../support/controllers';
import { LECTURE, LIVE_STREAM, startListening } from './mosqueItems';

async function interruptWithAdhan(item, options) {
  const controllers = await startListening(item, options);
  controllers.runSeconds(60);
  return controllers;
}

describe('mosque audio', () => {
  it('waits for the adhan and the dua, then resumes where it was', async () => {
    const { player, getStatus } = await interruptWithAdhan(LECTURE, {
      adhanPrefs: { Dhuhr: { duaAfter: true } },
    });
    player.emit({ type: 'PROGRESS', positionSec: 190, durationSec: 195 });

    player.finishTrack();
    expect(getStatus()).toBe('PAUSED');

    player.finishTrack();
    expect(getStatus()).toBe('PLAYING');
    expect(player.playCalls.at(-1)).toEqual({
      trackIds: [LECTURE.url],
      volume: 1,
      startPositionSec: 42,
    });
  });

  it('resumes at the live edge after a tap silences the adhan', async () => {
    const { alerts, player } = await interruptWithAdhan(LIVE_STREAM);

    alerts.dismissAdhan();

    expect(player.playCalls.at(-1)).toEqual({
      trackIds: [LIVE_STREAM.url],
      volume: 1,
    });
  });

  it('pauses for a chime, and resumes after it', async () => {
    const { player, listPlayedIds, runSeconds } = await startListening(
      LECTURE,
      { now: toRamadanInstant('16:52') },
    );

    runSeconds(60);
    player.finishTrack();

    expect(listPlayedIds()).toEqual([LECTURE.url, 'chime-iftar', LECTURE.url]);
  });

  it('does not resume between a failed adhan and its chime', async () => {
    const { player, listPlayedIds } = await interruptWithAdhan(LECTURE);

    player.emit({ type: 'ERROR', message: 'Source error' });
    player.finishTrack();

    expect(listPlayedIds().slice(1)).toEqual([
      'asim-javed',
      CHIME_VOICE_ID,
      LECTURE.url,
    ]);
  });

  it('plays on under a silent overlay', async () => {
    const { player } = await interruptWithAdhan(LECTURE, {
      adhanPrefs: { Dhuhr: { enabled: false } },
    });

    expect(player.getPlayingTrackId()).toBe(LECTURE.url);
  });

  it('stays paused after the adhan if it was paused before', async () => {
    const { audio, player, runSeconds } = await startListening(LECTURE);
    audio.pauseMosqueAudio();

    runSeconds(60);
    player.finishTrack();
    expect(player.state.isPlaying).toBe(false);

    audio.resumeMosqueAudio();
    expect(player.state).toMatchObject({
      queue: [LECTURE.url],
      positionSec: 42,
    });
  });

  it('stays paused when a phone call ends the adhan', async () => {
    const { player, getStatus } = await interruptWithAdhan(LECTURE);

    player.emit({ type: 'INTERRUPTED' });

    expect([getStatus(), player.state.isPlaying]).toEqual(['PAUSED', false]);
  });

  it('that is started during the adhan waits for its end', async () => {
    const { audio, player } = await interruptWithAdhan(LECTURE);

    audio.playMosqueAudio(LIVE_STREAM);
    expect(player.getPlayingTrackId()).toBe('asim-javed');

    player.finishTrack();
    expect(player.getPlayingTrackId()).toBe(LIVE_STREAM.url);
  });

  it('that is stopped during the adhan leaves the adhan playing', async () => {
    const { audio, player } = await interruptWithAdhan(LECTURE);

    audio.stopMosqueAudio();
    expect(player.getPlayingTrackId()).toBe('asim-javed');

    player.finishTrack();
    expect(player.state.queue).toEqual([]);
  });
});

describe('a preview', () => {
  it('pauses mosque audio until it is stopped', async () => {
    const { audio, voices, player } = await startListening(LECTURE);

    voices.previewVoice('shalqar');
    expect(player.getPlayingTrackId()).toBe('shalqar');

    audio.stopPreview();
    expect(player.getPlayingTrackId()).toBe(LECTURE.url);
  });

  describe.each([
    ['asim-javed', toJanuaryInstant('12:09')],
    ['chime-iftar', toRamadanInstant('16:52')],
  ])('and the alert %s', (trackId, minuteBefore) => {
    it('gives way to it', async () => {
      const { audio, voices, player, runSeconds } = await startControllers({
        now: minuteBefore,
      });
      voices.previewVoice('shalqar');

      runSeconds(60);

      expect(player.getPlayingTrackId()).toBe(trackId);
      expect(audio.previewVoiceId.get()).toBeNull();
    });

    it('neither interrupts nor stops it', async () => {
      const { audio, voices, player, runSeconds } = await startControllers({
        now: minuteBefore,
      });
      runSeconds(60);

      voices.previewVoice('shalqar');
      audio.stopPreview();

      expect(player.getPlayingTrackId()).toBe(trackId);
    });
  });
});

it('stopAll ends the adhan and its overlay, and resumes nothing', async () => {
  const { audio, alerts, player } = await interruptWithAdhan(LECTURE);

  audio.stopAll();

  expect(player.state.queue).toEqual([]);
  expect(alerts.activeAdhan.get()).toBeNull();
  expect(audio.mosquePlayback.get()).toBeNull();
});
