import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useRecoilValue } from 'recoil';
import { activeAdhanAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';

/** False while a screen, the adhan overlay or another app covers the Clock. Its animations stop then. */
export function useIsClockVisible(): boolean {
  const { lifecycle } = useRuntime().services;
  const isForeground = useSyncExternalStore(
    lifecycle.subscribe,
    lifecycle.isForeground,
  );
  const activeAdhan = useRecoilValue(activeAdhanAtom);
  return useIsFocused() && isForeground && activeAdhan === null;
}
