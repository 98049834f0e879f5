import { flushPromises } from '../../support/controllers';
import { LECTURE, LIVE_STREAM, startListening } from './mosqueItems';

describe('a recording', () => {
  it('reports its status and position', async () => {
    const { audio } = await startListening(LECTURE);

    expect(audio.mosquePlayback.get()).toEqual({
      item: LECTURE,
      status: 'PLAYING',
    });
    expect(audio.mosquePositionSec.get()).toBe(42);
  });

  it('pauses, and resumes without loading again', async () => {
    const { audio, player, getStatus } = await startListening(LECTURE);

    audio.pauseMosqueAudio();
    expect([getStatus(), player.state.isPlaying]).toEqual(['PAUSED', false]);

    audio.resumeMosqueAudio();
    expect([getStatus(), player.state.isPlaying]).toEqual(['PLAYING', true]);
    expect(player.playCalls).toHaveLength(1);
  });

  it.each([
    [600, 600],
    [-15, 0],
    [9999, 1800],
  ])('seeks to %i s as position %i s', async (targetSec, positionSec) => {
    const { audio, player } = await startListening(LECTURE);

    audio.seekMosqueAudio(targetSec);

    expect(audio.mosquePositionSec.get()).toBe(positionSec);
    expect(player.state.positionSec).toBe(positionSec);
  });

  it('stays paused while a seek buffers', async () => {
    const { audio, player, getStatus } = await startListening(LECTURE);
    audio.pauseMosqueAudio();

    audio.seekMosqueAudio(600);
    player.emit({ type: 'BUFFERING' });

    expect(getStatus()).toBe('PAUSED');
  });

  it('restarts from the beginning after its end', async () => {
    const { audio, player, getStatus } = await startListening(LECTURE);
    player.finishTrack();
    expect(getStatus()).toBe('ENDED');

    audio.resumeMosqueAudio();

    expect(player.state).toMatchObject({ isPlaying: true, positionSec: 0 });
  });

  it('resumes from a position that was chosen after its end', async () => {
    const { audio, player } = await startListening(LECTURE);
    player.finishTrack();

    audio.seekMosqueAudio(1700);
    audio.resumeMosqueAudio();

    expect(player.state).toMatchObject({ isPlaying: true, positionSec: 1700 });
  });

  it('is gone after a stop', async () => {
    const { audio, player } = await startListening(LECTURE);

    audio.stopMosqueAudio();

    expect(audio.mosquePlayback.get()).toBeNull();
    expect(player.state.queue).toEqual([]);
  });
});

describe('a live stream', () => {
  it('resumes at the live edge, by connecting again', async () => {
    const { audio, player } = await startListening(LIVE_STREAM);
    audio.pauseMosqueAudio();

    audio.resumeMosqueAudio();

    expect(player.playCalls[1]).toEqual({
      trackIds: [LIVE_STREAM.url],
      volume: 1,
    });
  });

  it('cannot seek', async () => {
    const { audio, player } = await startListening(LIVE_STREAM);

    audio.seekMosqueAudio(10);

    expect(player.state.positionSec).toBe(0);
  });
});

describe('a failure', () => {
  it('is retried from the same position', async () => {
    const { audio, player, getStatus } = await startListening(LECTURE);
    player.emit({ type: 'ERROR', message: 'Connection lost' });
    expect(getStatus()).toBe('ERROR');

    audio.resumeMosqueAudio();

    expect(player.state).toMatchObject({ isPlaying: true, positionSec: 42 });
  });

  it('is reported when the player rejects', async () => {
    const { audio, player, getStatus } = await startListening(LECTURE);
    player.faults.rejectsPlay = true;

    audio.playMosqueAudio(LIVE_STREAM);
    await flushPromises();

    expect(getStatus()).toBe('ERROR');
  });

  it('is reported after 30 s of buffering', async () => {
    const { player, getStatus, runSeconds } = await startListening(LECTURE);
    player.emit({ type: 'BUFFERING' });

    runSeconds(29);
    expect(getStatus()).toBe('BUFFERING');

    runSeconds(1);
    expect(getStatus()).toBe('ERROR');
  });

  it('of an earlier item leaves the current one playing', async () => {
    const { audio, player, getStatus } = await startListening(LECTURE);
    player.faults.rejectsPlay = true;
    audio.playMosqueAudio(LIVE_STREAM);

    player.faults.rejectsPlay = false;
    audio.playMosqueAudio(LECTURE);
    await flushPromises();

    expect(getStatus()).toBe('PLAYING');
  });
});

describe('the system', () => {
  it.each([
    [['INTERRUPTED'], 'PAUSED'],
    [['REMOTE_PAUSE'], 'PAUSED'],
    [['REMOTE_PAUSE', 'REMOTE_PLAY'], 'PLAYING'],
    [['REMOTE_STOP'], undefined],
  ])('sends %j, and the status is %s', async (types, status) => {
    const { player, getStatus } = await startListening(LECTURE);

    types.forEach(type => player.emit({ type }));

    expect(getStatus()).toBe(status);
    expect(player.state.isPlaying).toBe(status === 'PLAYING');
  });

  it('seeks from the lock screen', async () => {
    const { player } = await startListening(LECTURE);

    player.emit({ type: 'REMOTE_SEEK', positionSec: 300 });

    expect(player.state.positionSec).toBe(300);
  });
});
