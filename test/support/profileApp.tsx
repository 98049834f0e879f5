import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../App';
import { createSampleMosques } from '../../dev/mosque/sampleMosques';
import { createHouseholdServices } from './households';
import { seedLinkedMosque } from './linkedMosque';
import { advanceTimers, stepClockTo } from './renderApp';

/**
 * Renders the whole app with a linked mosque under React's Profiler. The returned function
 * steps the clock, and resolves with the render time in milliseconds of each commit.
 */
export async function profileApp(now) {
  const services = createHouseholdServices({ now });
  seedLinkedMosque(services, createSampleMosques(Date.parse(now), '')[0]);
  const durationsMs = [];
  jest.useFakeTimers({ doNotFake: ['performance', 'hrtime'] });
  render(
    <Profiler
      id="app"
      onRender={(_id, _phase, durationMs) => durationsMs.push(durationMs)}
    >
      <App services={services} />
    </Profiler>,
  );
  await advanceTimers();

  return async function measureStep(stepMs) {
    durationsMs.length = 0;
    await stepClockTo(services, services.clock.getNow() + stepMs);
    return [...durationsMs];
  };
}
