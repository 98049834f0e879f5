import { screen } from '@testing-library/react-native';
import { ProgressRing } from '../../../src/components/ProgressRing';
import { SECOND_MS } from '../../../src/time/durations';
import { pressTestIds, restartApp, stepClockTo } from '../../support/renderApp';
import { renderClock } from '../../support/renderClock';

jest.mock('../../../src/components/ProgressRing');

const NOW = '2027-01-12T11:00Z';
const countPrayerTimes = () => screen.queryAllByTestId(/^prayer-time-/).length;

async function stepSeconds(services, secondCount) {
  for (let index = 0; index < secondCount; index++) {
    await stepClockTo(services, services.clock.getNow() + SECOND_MS);
  }
}

describe('a system date that cannot be right', () => {
  it('gets a dismissible notice when it is before the build date', async () => {
    await renderClock('2019-06-03T10:00Z');
    expect(screen.getByTestId('device-notice')).toHaveTextContent(
      /Check this device’s date and time/,
    );

    await pressTestIds('dismiss-notice');
    expect(screen.queryByTestId('device-notice')).toBeNull();
  });

  it('replaces the times when it is outside the hijri table', async () => {
    await renderClock('1970-01-01T10:00Z');

    expect(
      screen.getByText('Check this device’s date and time'),
    ).toBeOnTheScreen();
    expect(countPrayerTimes()).toBe(0);
  });

  it('gives way to the times once it is corrected', async () => {
    const { services } = await renderClock('1970-01-01T10:00Z');
    await stepClockTo(services, NOW);

    expect(countPrayerTimes()).toBe(6);
  });
});

it("says once that the device's zone rules disagree with ours", async () => {
  const { services } = await renderClock(NOW, {}, ({ preferences }) => {
    preferences.state.utcOffsetMinutes = 60;
  });
  expect(screen.getByTestId('device-notice')).toHaveTextContent(
    /disagree about the local time/,
  );

  await pressTestIds('dismiss-notice');
  await restartApp(services);
  expect(screen.queryByTestId('device-notice')).toBeNull();
});

describe('storage', () => {
  it('calls the adhan although it is full', async () => {
    const { services, getTime } = await renderClock(NOW, {}, ({ storage }) => {
      storage.faults.failsWrites = true;
    });
    expect(screen.getByTestId('device-notice')).toHaveTextContent(
      /could not be saved/,
    );

    await stepClockTo(services, getTime('Dhuhr'));
    expect(services.audioPlayer.getPlayingTrackId()).toBe('asim-javed');
  });

  it('shows the times although the first copy of every record is corrupt', async () => {
    const { services, runtime } = await renderClock(NOW);
    await runtime.persistence.flushAll();
    const { items } = services.storage;
    [...items.keys()]
      .filter(key => !key.endsWith('.backup'))
      .forEach(key => items.set(key, '\0{"vers'));
    await restartApp(services);

    expect(countPrayerTimes()).toBe(6);
  });

  it('waits for an unreadable device instead of starting onboarding', async () => {
    const { services } = await renderClock(NOW, {}, ({ storage }) => {
      storage.faults.failsReads = true;
    });
    expect(screen.getByTestId('device-notice')).toHaveTextContent(
      /could not be read/,
    );

    services.storage.faults.failsReads = false;
    await stepSeconds(services, 5);
    expect(countPrayerTimes()).toBe(6);
  });
});

describe('a render error', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    ProgressRing.mockImplementation(() => {
      throw new Error('Simulated render failure.');
    });
  });

  afterEach(() => {
    console.error.mockRestore();
    ProgressRing.mockReset();
  });

  it('leaves the time and the next prayer on screen', async () => {
    await renderClock(NOW);

    expect(screen.getByTestId('fallback-clock')).toHaveTextContent(
      /^11:00Dhuhr 12:\d\d$/,
    );
  });

  it('does not stop the adhan', async () => {
    const { services, getTime } = await renderClock(NOW);
    await stepClockTo(services, getTime('Dhuhr'));

    expect(services.audioPlayer.getPlayingTrackId()).toBe('asim-javed');
  });

  it('recovers by itself within five seconds', async () => {
    const { services } = await renderClock(NOW);
    await stepSeconds(services, 7);
    ProgressRing.mockReset();
    await stepSeconds(services, 5);

    expect(countPrayerTimes()).toBe(6);
  });
});
