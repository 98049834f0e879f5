import type { MosqueDetails } from '../../contract/mosque';
import type { InitialRoute } from '../../src/navigation/routes';
import type { AppRuntime } from '../../src/runtime/startRuntime';
import type { AppServices } from '../../src/services/appServices';
import type { Settings } from '../../src/settings/settings';
import type { FakeApiSwitches } from '../mosque/fakeMosqueApi';

/** A prepared state. By default: Birmingham, MWL, 24-hour, on the Clock, on 2027-01-12 at 12:42. */
export interface Scenario {
  /** An ISO instant. */
  now?: string;
  /** Starts at onboarding, with no location unless `settings` has one. */
  isFirstLaunch?: boolean;
  settings?: Partial<Settings>;
  /** Other stored records, by key. A field that is left out takes its default. */
  records?: Record<string, object>;
  /** The linked sample mosque. `changes` apply to the cache and to the fake API. */
  mosque?: { id: string; changes?: Partial<MosqueDetails>; syncAgeMs?: number };
  /** `offline` also disconnects the device. */
  api?: Partial<FakeApiSwitches>;
  routes?: InitialRoute[];
  overrideServices?(services: AppServices): Partial<AppServices>;
  /** Runs once the app has started. See `userActions.ts` for taps and typing. */
  runSteps?(context: {
    runtime: AppRuntime;
    apiSwitches: FakeApiSwitches;
  }): Promise<void> | void;
}

export type Scenarios = Record<string, Scenario>;
