import { fireEvent, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { DEFAULT_ADHAN_PREFS } from '../../../src/settings/adhanPrefs';
import { ADHAN_PREFS_RECORD } from '../../../src/storage/records';
import { MINUTE_MS, SECOND_MS } from '../../../src/time/durations';
import { seedRecord } from '../../support/households';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createMosqueDetails } from '../../support/mosqueDetails';
import {
  advanceTimers,
  applyChange,
  pressTestIds,
  stepClockTo,
} from '../../support/renderApp';
import { renderClock } from '../../support/renderClock';

async function reachDhuhr(prefChanges) {
  const Dhuhr = { ...DEFAULT_ADHAN_PREFS.Dhuhr, ...prefChanges };
  const { services, getTime } = await renderClock(
    '2027-01-12T11:00Z',
    {},
    device => seedRecord(device, ADHAN_PREFS_RECORD, { Dhuhr }),
  );
  for (let secondsLeft = 60; secondsLeft >= 0; secondsLeft--) {
    expect(services.audioPlayer.playCalls).toEqual([]);
    await stepClockTo(services, getTime('Dhuhr') - secondsLeft * SECOND_MS);
  }
  return services.audioPlayer;
}

describe('acceptance check 3: Dhuhr adhan', () => {
  it('shows the overlay and plays the chosen voice', async () => {
    const player = await reachDhuhr({ voiceId: 'shalqar' });

    expect(screen.getByTestId('alert-overlay')).toHaveTextContent(
      /It is time forDhuhr/,
    );
    expect(player.getPlayingTrackId()).toBe('shalqar');
  });

  it('ends with the adhan when the dua is off', async () => {
    const player = await reachDhuhr({ duaAfter: false });
    await applyChange(player.finishTrack);

    expect(player.getPlayingTrackId()).toBeNull();
    expect(screen.queryByTestId('alert-overlay')).toBeNull();
  });

  it('plays and shows the dua when it is on', async () => {
    const player = await reachDhuhr({ duaAfter: true });
    await applyChange(player.finishTrack);

    expect(player.getPlayingTrackId()).toBe('dua-after-adhan');
    expect(screen.getByTestId('dua-text')).toHaveTextContent(
      /Sahih al-Bukhari 614/,
    );
  });
});

it('silences the adhan on a tap', async () => {
  const player = await reachDhuhr();
  await pressTestIds('alert-overlay');

  expect(player.getPlayingTrackId()).toBeNull();
  expect(screen.queryByTestId('alert-overlay')).toBeNull();
});

it('acceptance check 4: plays the Fajr recording at Fajr', async () => {
  const { services, getTime } = await renderClock('2027-01-12T05:00Z');
  await stepClockTo(services, getTime('Fajr'));

  expect(services.audioPlayer.getPlayingTrackId()).toBe('besim-azemi-fajr');
});

it('announces nothing at Sunrise', async () => {
  const { services, getTime } = await renderClock('2027-01-12T07:00Z');
  await stepClockTo(services, getTime('Sunrise'));

  expect(services.audioPlayer.playCalls).toEqual([]);
  expect(screen.queryByTestId('alert-overlay')).toBeNull();
});

it('shows the overlay above another screen', async () => {
  const { services, getTime } = await renderClock('2027-01-12T12:00Z');
  await pressTestIds('settings-button');
  await stepClockTo(services, getTime('Dhuhr'));

  expect(screen.getByTestId('alert-overlay')).toBeOnTheScreen();
});

describe('mute for the next adhan', () => {
  it('shows when it ends', async () => {
    await renderClock('2027-01-12T11:00Z');
    await pressTestIds('mute-button', 'mute-NEXT_ADHAN');

    expect(screen.getByTestId('mute-chip')).toHaveTextContent(
      /^Muted through Dhuhr 12:\d\d$/,
    );
  });

  it('silences one adhan and ends by itself', async () => {
    const { services, getTime } = await renderClock('2027-01-12T11:00Z');
    await pressTestIds('mute-button', 'mute-NEXT_ADHAN');

    await stepClockTo(services, getTime('Dhuhr'));
    expect(services.audioPlayer.playCalls).toEqual([]);
    await stepClockTo(services, getTime('Asr'));
    expect(services.audioPlayer.getPlayingTrackId()).toBe('asim-javed');
  });

  it('can be ended early', async () => {
    await renderClock('2027-01-12T11:00Z');
    await pressTestIds(
      'mute-button',
      'mute-NEXT_ADHAN',
      'mute-button',
      'end-mute',
    );

    expect(screen.queryByTestId('mute-chip')).toBeNull();
  });
});

it('chimes and counts down ten minutes before an iqamah', async () => {
  const { services } = await renderClock('2027-01-12T12:40Z', {}, device =>
    seedLinkedMosque(device, createMosqueDetails()),
  );
  await stepClockTo(services, '2027-01-12T12:50Z');

  expect(services.audioPlayer.getPlayingTrackId()).toBe('chime-iqamah');
  expect(screen.getByTestId('iqamah-alert')).toHaveTextContent(
    /^Dhuhr iqamah in.*10m00s$/,
  );
});

it('acceptance check 7: escalates the chime and the border pulse at 10, 5 and 1 minutes', async () => {
  const { services, getTime } = await renderClock('2027-02-20T17:00Z');
  const timing = jest.spyOn(Animated, 'timing');
  await stepClockTo(services, getTime('Maghrib') - 11 * MINUTE_MS);
  expect(screen.queryByTestId('border-glow')).toBeNull();

  const stages = [];
  for (const minutesLeft of [10, 5, 1]) {
    await stepClockTo(services, getTime('Maghrib') - minutesLeft * MINUTE_MS);
    expect(screen.getByTestId('border-glow')).toBeOnTheScreen();
    const [, { toValue: cycleCount, duration }] = timing.mock.lastCall;
    stages.push({
      pulseHz: (cycleCount * SECOND_MS) / duration,
      ...services.audioPlayer.playCalls.pop(),
    });
  }

  expect(stages).toMatchObject([
    { pulseHz: 0.5, trackIds: ['chime-iftar'], volume: expect.closeTo(0.4) },
    { pulseHz: 1, trackIds: ['chime-iftar'], volume: expect.closeTo(0.6) },
    { pulseHz: 2, trackIds: ['chime-iftar'], volume: expect.closeTo(0.8) },
  ]);
});

it('dismisses only the current Ramadan stage on a tap', async () => {
  const { services, getTime } = await renderClock('2027-02-20T17:00Z');
  await stepClockTo(services, getTime('Maghrib') - 10 * MINUTE_MS);

  await pressTestIds('ramadan-alert-T10');
  expect(screen.queryByTestId('border-glow')).toBeNull();
  await stepClockTo(services, getTime('Maghrib') - 5 * MINUTE_MS);
  expect(screen.getByTestId('border-glow')).toBeOnTheScreen();
});

describe('night mode', () => {
  const renderNightClock = () =>
    renderClock('2027-01-13T01:00Z', {
      nightModeOn: true,
      nightDimPercent: 30,
    });

  it('acceptance check 8: dims under the stars, and is at full brightness for the next adhan', async () => {
    const { services, getTime } = await renderNightClock();
    expect(services.display.state.brightness).toBe(0.3);
    expect(screen.getByTestId('stars')).toBeOnTheScreen();

    await stepClockTo(services, getTime('Fajr'));
    expect(services.display.state.brightness).toBe(1);
  });

  it("restores the user's brightness on a touch", async () => {
    const { services } = await renderNightClock();
    fireEvent(
      screen.getByTestId('app-shell'),
      'startShouldSetResponderCapture',
    );
    await advanceTimers();

    expect(services.display.state.brightness).toBeNull();
  });

  it('does not dim other screens', async () => {
    const { services } = await renderNightClock();
    await pressTestIds('settings-button');

    expect(services.display.state.brightness).toBeNull();
  });
});
