import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import { createHouseholdServices, LONDON } from '../support/households';
import { advanceTimers, pressTestIds } from '../support/renderApp';
import { renderClock } from '../support/renderClock';

const mockEvaluatedModules = [];
function mockTrackModule(path) {
  mockEvaluatedModules.push(path);
  return jest.requireActual(`../../${path}`);
}

jest.mock('../../assets/data/cities.json', () =>
  mockTrackModule('assets/data/cities.json'),
);
jest.mock('../../src/screens/onboarding/OnboardingScreen', () =>
  mockTrackModule('src/screens/onboarding/OnboardingScreen'),
);
jest.mock('../../src/screens/settings/SettingsScreen', () =>
  mockTrackModule('src/screens/settings/SettingsScreen'),
);
jest.mock('../../src/screens/timetable/TimetableScreen', () =>
  mockTrackModule('src/screens/timetable/TimetableScreen'),
);

it('evaluates neither the city list nor a screen before it is used', async () => {
  await renderClock('2027-01-12T12:00Z');
  expect(mockEvaluatedModules).toEqual([]);

  await pressTestIds('prayer-cell-Asr');
  expect(mockEvaluatedModules).toEqual([
    'src/screens/timetable/TimetableScreen',
  ]);
});

it('shows nothing but the finished Clock at a cold start', async () => {
  const services = createHouseholdServices({
    now: '2027-01-12T22:00Z',
    settings: { ...LONDON, language: 'fr' },
  });
  const frameTexts = new Set();
  const getText = node =>
    typeof node === 'string' ? node : node.children.map(getText).join('');
  const recordFrame = (_id, phase) =>
    phase !== 'mount' && frameTexts.add(getText(screen.UNSAFE_root));
  jest.useFakeTimers();
  render(
    <Profiler id="app" onRender={recordFrame}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTimers();

  expect([...frameTexts].filter(text => text !== '')).toEqual([
    expect.stringContaining('22:00Mardi 12 janvier'),
  ]);
});
