import {
  emitNativeEvent,
  playerModule,
  setAppState,
} from '../../support/nativeModules';
import {
  ADHAN_TRACK,
  createNativePlayer,
  DUA_TRACK,
  flushCommands,
} from '../../support/nativePlayer';

jest.useFakeTimers();

const OPTIONS = { volume: 0.8 };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

async function playSource(source) {
  await createNativePlayer().player.play([{ source, title: 'Title' }], OPTIONS);
  const [[tracks]] = playerModule.add.mock.calls;
  return tracks[0];
}

describe('setup', () => {
  test('runs once for any number of queues', async () => {
    const { player } = createNativePlayer();
    await player.play([ADHAN_TRACK], OPTIONS);
    await player.play([ADHAN_TRACK], OPTIONS);
    expect(playerModule.setupPlayer).toHaveBeenCalledTimes(1);
  });

  test('waits for the foreground after a start in the background', async () => {
    setAppState('background');
    createNativePlayer();
    await flushCommands();
    expect(playerModule.setupPlayer).not.toHaveBeenCalled();

    setAppState('active');
    await flushCommands();
    expect(playerModule.setupPlayer).toHaveBeenCalled();
  });

  test('is retried by play after a rejection', async () => {
    playerModule.setupPlayer.mockRejectedValueOnce({
      code: 'android_cannot_setup_player_in_background',
    });
    await createNativePlayer().player.play([ADHAN_TRACK], OPTIONS);
    expect(playerModule.setupPlayer).toHaveBeenCalledTimes(2);
    expect(playerModule.play).toHaveBeenCalled();
  });

  test('accepts a native player that is already initialized', async () => {
    playerModule.setupPlayer.mockRejectedValue({
      code: 'player_already_initialized',
    });
    await createNativePlayer().player.play([ADHAN_TRACK], OPTIONS);
    expect(playerModule.play).toHaveBeenCalled();
  });

  test('is not needed for stop', async () => {
    setAppState('background');
    await createNativePlayer().player.stop();
    expect(playerModule.reset).not.toHaveBeenCalled();
  });
});

describe('sources', () => {
  test('a bundled recording reaches the native side as an asset object', async () => {
    expect((await playSource(ADHAN_TRACK.source)).url).toEqual({
      uri: 'resource_1',
    });
  });

  test('a recording that the build lacks is rejected by name', async () => {
    await expect(
      playSource({ kind: 'BUNDLED', recordingId: 'absent' }),
    ).rejects.toThrow('Recording "absent" is not in this build.');
  });

  test('an imported file becomes an encoded file URL', async () => {
    const track = await playSource({ kind: 'IMPORTED', fileName: '1.mp3' });
    expect(track.url).toBe('file:///app%20data/imported-audio/1.mp3');
  });

  test.each([
    ['https://example.org/live.m3u8', 'hls'],
    ['https://example.org/live.M3U8?token=1', 'hls'],
    ['https://example.org/live', 'default'],
  ])('%s has the track type %s', async (url, expectedType) => {
    const track = await playSource({ kind: 'REMOTE', url, isLive: true });
    expect(track.type).toBe(expectedType);
  });

  test('a live stream starts without a seek', async () => {
    await playSource({
      kind: 'REMOTE',
      url: 'https://example.org/live',
      isLive: true,
    });
    expect(playerModule.seekTo).not.toHaveBeenCalled();
  });
});

describe('commands', () => {
  function getCallOrder(methodNames) {
    const getOrder = name => playerModule[name].mock.invocationCallOrder[0];
    return methodNames
      .filter(getOrder)
      .sort((a, b) => getOrder(a) - getOrder(b));
  }

  test('play sets the queue, the volume and the position before it starts', async () => {
    await createNativePlayer().player.play([ADHAN_TRACK], {
      volume: 0.3,
      startPositionSec: 42,
    });
    const expectedOrder = ['reset', 'setVolume', 'add', 'seekTo', 'play'];
    expect(getCallOrder(expectedOrder)).toEqual(expectedOrder);
    expect(playerModule.setVolume).toHaveBeenCalledWith(0.3);
    expect(playerModule.seekTo).toHaveBeenCalledWith(42);
  });

  test('play overrides the pending seek of the previous queue', async () => {
    const { player } = createNativePlayer();
    await player.play([DUA_TRACK], { volume: 1, startPositionSec: 1800 });
    await player.play([ADHAN_TRACK], OPTIONS);
    expect(playerModule.seekTo).toHaveBeenLastCalledWith(0);
  });

  test('a queue that is stopped while it loads never sounds', async () => {
    const { player } = createNativePlayer();
    playerModule.add.mockImplementation(async () => {
      void player.stop();
    });
    await player.play([ADHAN_TRACK], OPTIONS);
    expect(playerModule.play).not.toHaveBeenCalled();
  });

  test('of two simultaneous queues only the later one loads', async () => {
    const { player } = createNativePlayer();
    await Promise.all([
      player.play([DUA_TRACK], OPTIONS),
      player.play([ADHAN_TRACK], OPTIONS),
    ]);
    expect(playerModule.add.mock.calls).toMatchObject([
      [[{ title: 'Dhuhr' }], -1],
    ]);
  });

  test('a native call that never settles does not block the next queue', async () => {
    const { player } = createNativePlayer();
    playerModule.reset.mockReturnValueOnce(new Promise(() => {}));
    const results = Promise.allSettled([
      player.play([DUA_TRACK], OPTIONS),
      player.play([ADHAN_TRACK], OPTIONS),
    ]);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await results).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
    ]);
    expect(playerModule.play).toHaveBeenCalledTimes(1);
  });

  test('a completed command leaves no timer', async () => {
    await createNativePlayer().player.play([ADHAN_TRACK], OPTIONS);
    await flushCommands();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a failed iOS player is reloaded before its queue is cleared', async () => {
    playerModule.getPlaybackState.mockResolvedValue({ state: 'error' });
    await createNativePlayer().player.stop();
    expect(getCallOrder(['reset', 'retry'])).toEqual(['retry', 'reset']);
  });

  test('the volume is applied again after ducking', async () => {
    await createNativePlayer().player.play([ADHAN_TRACK], OPTIONS);
    emitNativeEvent('remote-duck', { paused: false, permanent: false });
    await flushCommands();
    expect(playerModule.setVolume.mock.calls).toEqual([[0.8], [0.8]]);
  });
});
