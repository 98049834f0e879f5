import { getPrayerTime } from '../../src/prayer/timeline';
import { createHouseholdServices, LONDON } from './households';
import { renderApp } from './renderApp';

/**
 * Renders the whole app for a London household. `prepareServices` runs before the launch,
 * and `getTime` gives the instant of a prayer on the current date.
 */
export async function renderClock(now, settings, prepareServices) {
  const services = createHouseholdServices({
    now,
    settings: { ...LONDON, ...settings },
  });
  prepareServices?.(services);
  const runtime = await renderApp(services);
  const getTime = prayer =>
    getPrayerTime(runtime.schedule.get().days[0], prayer);
  return { services, runtime, getTime };
}
