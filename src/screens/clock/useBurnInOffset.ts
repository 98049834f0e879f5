import { useRecoilValue } from 'recoil';
import { minuteAtom } from '../../state/atoms';
import { MINUTE_MS } from '../../time/durations';

const MAX_OFFSET = 4;
// Coprime periods visit the whole square, and are long enough for steps of at most one point.
const X_PERIOD_MINUTES = 97;
const Y_PERIOD_MINUTES = 61;

function getOffset(instant: number, periodMinutes: number): number {
  return Math.round(
    MAX_OFFSET *
      Math.sin((2 * Math.PI * instant) / (periodMinutes * MINUTE_MS)),
  );
}

/** A style that moves static content a few points over the hours, so that it does not burn in. */
export function useBurnInOffset() {
  const minute = useRecoilValue(minuteAtom);
  return {
    transform: [
      { translateX: getOffset(minute, X_PERIOD_MINUTES) },
      { translateY: getOffset(minute, Y_PERIOD_MINUTES) },
    ],
  };
}
