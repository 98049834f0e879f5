import { useMemo } from 'react';
import { useRecoilValue } from 'recoil';
import type { Coordinates } from '../../location/coordinates';
import { settingsAtom } from '../../state/atoms';

export function useHomeCoordinates(): Coordinates | null {
  const { latitude, longitude } = useRecoilValue(settingsAtom);
  return useMemo(
    () =>
      latitude === null || longitude === null ? null : { latitude, longitude },
    [latitude, longitude],
  );
}
