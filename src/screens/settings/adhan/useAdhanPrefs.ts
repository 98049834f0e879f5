import { mapValues } from 'lodash-es';
import { useRecoilValue } from 'recoil';
import type { AdhanPrayer } from '../../../prayer/prayerDay';
import type { AdhanPref } from '../../../settings/adhanPrefs';
import { adhanPrefsAtom } from '../../../state/atoms';
import { useRuntime } from '../../../state/runtimeContext';

/** Returns the preferences, and the function that applies and saves changes for some prayers. */
export function useAdhanPrefs() {
  const { adhanPrefs } = useRuntime();

  function updatePrefs(
    prayers: readonly AdhanPrayer[],
    changes: Partial<AdhanPref>,
  ) {
    adhanPrefs.update(
      mapValues(adhanPrefs.get(), pref =>
        prayers.includes(pref.prayer) ? { ...pref, ...changes } : pref,
      ),
    );
  }

  return [useRecoilValue(adhanPrefsAtom), updatePrefs] as const;
}
