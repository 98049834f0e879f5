import { screen } from '@testing-library/react-native';
import { compact, countBy } from 'lodash-es';
import { createDisturber, DISTURBANCE_NAMES } from '../soak/disturbances';
import { createExpectedYear } from '../soak/expectedYear';
import { runSimulation } from '../soak/runSimulation';
import { startSimulation } from '../soak/simulation';
import { LONDON } from '../support/households';
import { advanceTimers, applyChange, renderApp } from '../support/renderApp';

const DATE = '2027-02-12';

/** This seed brings every kind of disturbance, and none that spans a whole alert. */
const SEED = 1485;

const OVERLAY_TEST_IDS =
  /^(alert-overlay|iqamah-alert|ramadan-alert-T\d+|border-glow)$/;

function listExpectedOverlays({ adhanTime, iqamahTime, stage }) {
  return adhanTime
    ? ['alert-overlay']
    : compact([
        iqamahTime && 'iqamah-alert',
        stage && `ramadan-alert-${stage}`,
        stage && 'border-glow',
      ]);
}

const APP_HOST = {
  launchApp: renderApp,
  applyChange,
  async closeApp() {
    screen.unmount();
    await advanceTimers();
  },
  verifyScreen(expected) {
    const overlays = screen.queryAllByTestId(OVERLAY_TEST_IDS, {
      includeHiddenElements: true,
    });

    expect(overlays.map(overlay => overlay.props.testID)).toEqual(
      listExpectedOverlays(expected),
    );
  },
};

it('shows and sounds each alert of a disturbed Friday in Ramadan', async () => {
  const simulation = await startSimulation({
    now: `${DATE}T00:00Z`,
    settings: LONDON,
    year: createExpectedYear(LONDON, '2027-02-08', 9),
    host: APP_HOST,
  });
  const disturber = createDisturber(simulation, SEED);

  await runSimulation(simulation, {
    until: '2027-02-13T00:10Z',
    disturber,
    disturbanceNames: DISTURBANCE_NAMES,
    rateFactor: 2,
  });

  const alerts = simulation
    .listFiredAlerts()
    .filter(({ dueAt }) => new Date(dueAt).toISOString().startsWith(DATE));
  expect(countBy(alerts, 'kind')).toEqual({
    ADHAN: 5,
    IQAMAH: 7,
    SUHOOR: 3,
    IFTAR: 3,
  });
  expect(Object.values(disturber.counts)).not.toContain(0);
}, 180_000);
