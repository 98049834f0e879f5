import { Circle, Path } from 'react-native-svg';
import { useRecoilValue } from 'recoil';
import { getMoonElongation } from '../../astronomy/moonPhase';
import { minuteAtom, settingsAtom } from '../../state/atoms';
import { SKY_FOREGROUND } from '../../theme/tokens';
import { BODY_RADIUS, Halo, type BodyPosition } from './Halo';
import { getMoonPath } from './moonPath';

/** For artwork, where a new moon would leave the picture empty. */
export const CRESCENT_ELONGATION_DEG = 58;

/** Without them, a full moon would look like the sun. */
const CRATERS = [
  { cx: -32, cy: -34, r: 24 },
  { cx: 34, cy: -8, r: 16 },
  { cx: -8, cy: 44, r: 13 },
  { cx: -58, cy: 20, r: 9 },
  { cx: 46, cy: 44, r: 7 },
];

interface MoonProps extends BodyPosition {
  /** Replaces the current phase. */
  elongationDeg?: number;
}

export function Moon({ elongationDeg, ...position }: MoonProps) {
  const minute = useRecoilValue(minuteAtom);
  const { latitude } = useRecoilValue(settingsAtom);
  const litPath = getMoonPath(
    elongationDeg ?? getMoonElongation(minute),
    latitude ?? 0,
    BODY_RADIUS,
  );
  return (
    <Halo
      {...position}
      color={SKY_FOREGROUND.moon}
      opacity={0.12}
      testID="moon"
    >
      <Circle r={BODY_RADIUS} fill={SKY_FOREGROUND.moon} fillOpacity={0.12} />
      <Path d={litPath} fill={SKY_FOREGROUND.moon} />
      {CRATERS.map(crater => (
        <Circle key={crater.cx} {...crater} fill="black" fillOpacity={0.08} />
      ))}
    </Halo>
  );
}
