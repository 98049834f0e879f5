import { ALERT_SCENARIOS } from './alertScenarios';
import { CLOCK_SCENARIOS } from './clockScenarios';
import { LOCATION_SCENARIOS } from './locationScenarios';
import { MOSQUE_SCENARIOS } from './mosqueScenarios';
import type { Scenarios } from './scenario';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

export const SCENARIOS: Scenarios = {
  ...CLOCK_SCENARIOS,
  ...ALERT_SCENARIOS,
  ...LOCATION_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...MOSQUE_SCENARIOS,
};
