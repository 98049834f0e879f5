import { pickBy } from 'lodash-es';
import type { AppRuntime } from '../src/runtime/startRuntime';
import type { AppServices } from '../src/services/appServices';
import { settingsSchema } from '../src/settings/settings';
import { SCENARIOS } from './scenarios/allScenarios';
import {
  DEFAULT_SCENARIO_TIME,
  prepareScenario,
} from './scenarios/prepareScenario';
import type { Scenario } from './scenarios/scenario';
import { createBrowserServices } from './standIns/browserServices';

function readScenario(params: URLSearchParams): Scenario | null {
  const name = params.get('scenario');
  if (name === null) {
    return null;
  }
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new RangeError(
      `Unknown scenario "${name}". Known scenarios: ${Object.keys(SCENARIOS).join(', ')}.`,
    );
  }
  const overrides = settingsSchema.partial().parse(
    pickBy({
      language: params.get('language'),
      themeId: params.get('theme'),
      appearance: params.get('appearance'),
      hourFormat: params.get('hourFormat'),
      digitSystem: params.get('digitSystem'),
    }),
  );
  return {
    now: DEFAULT_SCENARIO_TIME,
    ...scenario,
    settings: { ...scenario.settings, ...overrides },
  };
}

/** Builds the services and the starting state that the page's address asks for. */
export function createPreviewSetup(params: URLSearchParams) {
  const scenario = readScenario(params);
  // A "+" in a query string decodes to a space.
  const startTime = params.get('now')?.replace(' ', '+') ?? scenario?.now;
  const startInstant = startTime ? Date.parse(startTime) : Date.now();
  if (Number.isNaN(startInstant)) {
    throw new RangeError(
      `Parameter "now" must be an ISO instant, but is "${startTime}".`,
    );
  }
  const browserServices = createBrowserServices(startInstant);
  const prepared = scenario && prepareScenario(scenario, browserServices);
  const baseServices = prepared?.services ?? browserServices;
  const services: AppServices = {
    ...baseServices,
    preferences: {
      ...baseServices.preferences,
      getFontScale: () => Number(params.get('fontScale') ?? 1),
    },
  };
  return {
    services,
    routes: scenario?.routes,
    jumpTo: browserServices.clock.jumpTo,
    /** Null when requests go to the API over HTTP. */
    apiSwitches: prepared?.apiSwitches ?? null,
    hasPanel: params.get('panel') !== 'off',
    runSteps: async (runtime: AppRuntime) =>
      prepared &&
      scenario.runSteps?.({ runtime, apiSwitches: prepared.apiSwitches }),
  };
}

export type PreviewSetup = ReturnType<typeof createPreviewSetup>;
