import { fireEvent, screen } from '@testing-library/react-native';
import {
  createMosqueDetails,
  createRecordings,
} from '../../support/mosqueDetails';
import {
  advanceTimers,
  applyChange,
  pressTestIds,
  stepClockTo,
} from '../../support/renderApp';
import { renderMosqueApp } from './mosqueApp';

const RECORDING_URL = 'https://audio.example/lecture-1.mp3';
const LIVE_URL = 'https://audio.example/live';

async function renderArchive(recordingCount = 2) {
  const linkedMosque = createMosqueDetails({
    recordings: createRecordings(recordingCount),
  });
  return renderMosqueApp({ linkedMosque, routeNames: ['AudioArchive'] });
}

/** Opens the Player on a recording that has played for 100 s. */
async function playRecording() {
  const { services } = await renderArchive();
  const player = services.audioPlayer;
  await pressTestIds('recording-lecture-1');
  await applyChange(() =>
    player.emit({ type: 'PROGRESS', positionSec: 100, durationSec: 1694 }),
  );
  return { services, player };
}

describe('Audio Archive', () => {
  test("shows a recording's title, date and duration", async () => {
    await renderArchive();
    expect(screen.getByTestId('recording-lecture-1')).toHaveTextContent(
      /Lecture 1.*Friday 8 January 2027.*28:14/,
    );
  });

  test.each([20, 2000])(
    'mounts 10 rows when it opens with %i recordings',
    async recordingCount => {
      await renderArchive(recordingCount);
      expect(screen.getAllByTestId(/^recording-lecture/)).toHaveLength(10);
    },
  );

  test('says when there are no recordings', async () => {
    await renderArchive(0);
    expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
  });

  test('returns to the playing recording without restarting it', async () => {
    await playRecording();
    await pressTestIds('back-button', 'recording-lecture-1');
    expect(screen.getByTestId('player-elapsed')).toHaveTextContent('1:40');
  });
});

describe('Player', () => {
  test('pauses and resumes', async () => {
    const { player } = await playRecording();
    await pressTestIds('player-toggle');
    expect(player.getPlayingTrackId()).toBeNull();
    await pressTestIds('player-toggle');
    expect(player.getPlayingTrackId()).toBe(RECORDING_URL);
  });

  test.each([
    ['player-forward', 115],
    ['player-back', 85],
  ])('%s seeks to %i s', async (testId, expected) => {
    const { player } = await playRecording();
    await pressTestIds(testId);
    expect(player.state.positionSec).toBe(expected);
  });

  test('shows the dragged time, and seeks on release', async () => {
    const { player } = await playRecording();
    fireEvent(screen.getByTestId('player-seek'), 'valueChange', 600);
    expect(screen.getByTestId('player-elapsed')).toHaveTextContent('10:00');
    expect(player.state.positionSec).toBe(0);
    await applyChange(() =>
      fireEvent(screen.getByTestId('player-seek'), 'slidingComplete', 605),
    );
    expect(player.state.positionSec).toBe(605);
  });

  test('seeks when the thumb moves without a release', async () => {
    const { player } = await playRecording();
    fireEvent(screen.getByTestId('player-seek'), 'valueChange', 600);
    await advanceTimers(1000);
    expect(player.state.positionSec).toBe(600);
  });

  test('says when it is buffering', async () => {
    const { player } = await playRecording();
    await applyChange(() => player.emit({ type: 'BUFFERING' }));
    expect(screen.getByText('Buffering…')).toBeOnTheScreen();
  });

  test('retries from the same position after an error', async () => {
    const { player } = await playRecording();
    await applyChange(() =>
      player.emit({ type: 'ERROR', message: 'Source error' }),
    );
    await pressTestIds('player-retry');
    expect(player.state).toMatchObject({ isPlaying: true, positionSec: 100 });
  });

  test('plays on after the screen is left, with a control on the Clock', async () => {
    const { player } = await playRecording();
    await pressTestIds('back-button', 'back-button');
    expect(player.getPlayingTrackId()).toBe(RECORDING_URL);
    expect(screen.getByTestId('mini-player')).toHaveTextContent('Lecture 1');
  });

  test('Stop ends playback and returns to the archive', async () => {
    const { player } = await playRecording();
    await pressTestIds('player-stop');
    expect(player.state.queue).toEqual([]);
    expect(screen.getByTestId('archive-screen')).toBeOnTheScreen();
  });

  test('yields to the adhan, and then resumes where it was', async () => {
    const { services, player } = await playRecording();
    await stepClockTo(services, '2027-01-12T12:10:00Z');
    expect(player.getPlayingTrackId()).toBe('asim-javed');
    await applyChange(player.finishTrack);
    expect(player.state).toMatchObject({
      queue: [RECORDING_URL],
      isPlaying: true,
      positionSec: 100,
    });
  });

  test('labels a live stream LIVE, and offers no seeking', async () => {
    const { services } = await renderMosqueApp({
      linkedMosque: createMosqueDetails({ liveStreamUrl: LIVE_URL }),
      routeNames: ['MosqueHub'],
    });
    await pressTestIds('hub-listen-live');
    expect(services.audioPlayer.getPlayingTrackId()).toBe(LIVE_URL);
    expect(screen.getByText('LIVE')).toBeOnTheScreen();
    expect(
      screen.queryAllByTestId(/^player-(seek|back|forward)$/),
    ).toHaveLength(0);
  });
});
