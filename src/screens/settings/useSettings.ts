import { useRecoilValue } from 'recoil';
import { settingsAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';

/** Returns the settings, and the function that applies and saves changes to them. */
export function useSettings() {
  return [useRecoilValue(settingsAtom), useRuntime().settings.update] as const;
}
