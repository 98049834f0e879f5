import { useMemo } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useRecoilValue } from 'recoil';
import { mosqueDetailsAtom } from '../../state/atoms';
import { clockFooterSelector } from '../../state/clockSelectors';
import { computeClockLayout, type ClockLayout } from './clockLayout';

export function useClockLayout(): ClockLayout {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const hasIqamah = useRecoilValue(mosqueDetailsAtom) !== null;
  const footer = useRecoilValue(clockFooterSelector);
  return useMemo(
    () => computeClockLayout({ width, height, insets, hasIqamah, footer }),
    [width, height, insets, hasIqamah, footer],
  );
}
