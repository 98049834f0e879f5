import {
  emitNativeEvent,
  playerModule,
  setPlatform,
} from '../../support/nativeModules';
import {
  ADHAN_TRACK,
  createNativePlayer,
  DUA_TRACK,
  flushCommands,
} from '../../support/nativePlayer';

jest.useFakeTimers();

async function startLoading() {
  const context = createNativePlayer();
  await context.player.play([ADHAN_TRACK, DUA_TRACK], { volume: 1 });
  return context;
}

async function startPlaying() {
  const context = await startLoading();
  emitNativeEvent('playback-state', { state: 'playing' });
  context.events.length = 0;
  return context;
}

afterEach(flushCommands);

test.each([
  ['playback-state', { state: 'loading' }, { type: 'BUFFERING' }],
  ['playback-state', { state: 'buffering' }, { type: 'BUFFERING' }],
  ['playback-state', { state: 'playing' }, { type: 'PLAYING' }],
  [
    'playback-state',
    { state: 'error', error: { message: 'Source error' } },
    { type: 'ERROR', message: 'Source error' },
  ],
  [
    'playback-active-track-changed',
    { index: 1 },
    { type: 'TRACK_STARTED', trackIndex: 1 },
  ],
  [
    'playback-progress-updated',
    { position: 3, duration: 90 },
    { type: 'PROGRESS', positionSec: 3, durationSec: 90 },
  ],
  ['playback-queue-ended', { track: 1 }, { type: 'ENDED' }],
  [
    'playback-play-when-ready-changed',
    { playWhenReady: false },
    { type: 'INTERRUPTED' },
  ],
  ['remote-play', null, { type: 'REMOTE_PLAY' }],
  ['remote-pause', null, { type: 'REMOTE_PAUSE' }],
  ['remote-stop', null, { type: 'REMOTE_STOP' }],
  ['remote-seek', { position: 12 }, { type: 'REMOTE_SEEK', positionSec: 12 }],
])('%s with %j is reported as %j', async (name, payload, expectedEvent) => {
  const { events } = await startPlaying();
  emitNativeEvent(name, payload);
  expect(events).toEqual([expectedEvent]);
});

test.each([
  ['play', player => player.play([DUA_TRACK], { volume: 1 })],
  ['stop', player => player.stop()],
])(
  'a queue emits nothing from the moment that %s replaces it',
  async (_, replaceQueue) => {
    const { player, events } = await startPlaying();
    const command = replaceQueue(player);
    emitNativeEvent('playback-active-track-changed', { index: 1 });
    emitNativeEvent('playback-state', { state: 'playing' });
    emitNativeEvent('playback-progress-updated', { position: 3, duration: 90 });
    emitNativeEvent('playback-play-when-ready-changed', {
      playWhenReady: false,
    });
    emitNativeEvent('playback-queue-ended', { track: 1 });
    await command;
    expect(events).toEqual([]);
  },
);

test('a loading track reports no progress', async () => {
  const { events } = await startLoading();
  emitNativeEvent('playback-progress-updated', { position: 0, duration: 0 });
  expect(events).toEqual([]);
});

test('a late report of the cleared queue is neither a track start nor an interruption', async () => {
  const { events } = await startLoading();
  emitNativeEvent('playback-active-track-changed', { lastPosition: 0 });
  emitNativeEvent('playback-play-when-ready-changed', { playWhenReady: false });
  expect(events).toEqual([]);
});

test('a requested pause is not an interruption', async () => {
  const { player, events } = await startPlaying();
  await player.pause();
  emitNativeEvent('playback-play-when-ready-changed', { playWhenReady: false });
  expect(events).toEqual([]);
});

test('a loss of the audio focus pauses, and is reported once', async () => {
  setPlatform('android');
  const { events } = await startPlaying();
  emitNativeEvent('remote-duck', { paused: true, permanent: true });
  await flushCommands();
  emitNativeEvent('playback-play-when-ready-changed', { playWhenReady: false });
  expect(playerModule.pause).toHaveBeenCalledTimes(1);
  expect(events).toEqual([{ type: 'INTERRUPTED' }]);
});

test('the end of an earlier iOS interruption leaves the current queue playing', async () => {
  const { events } = await startPlaying();
  emitNativeEvent('remote-duck', { paused: true, permanent: true });
  expect(events).toEqual([]);
});

test('resume reports PLAYING when the native state did not change', async () => {
  const { player, events } = await startPlaying();
  await player.pause();
  playerModule.getPlaybackState.mockResolvedValue({ state: 'playing' });
  await player.resume();
  expect(events).toEqual([{ type: 'PLAYING' }]);
});

test('the player does not act on a remote request', async () => {
  await startPlaying();
  emitNativeEvent('remote-pause');
  await flushCommands();
  expect(playerModule.pause).not.toHaveBeenCalled();
});
