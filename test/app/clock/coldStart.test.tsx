import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import { createHouseholdServices, LONDON } from '../../support/households';
import { advanceTimers } from '../../support/renderApp';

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
