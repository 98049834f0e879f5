import { Circle } from 'react-native-svg';
import { mixColors } from '../../theme/color';
import { SKY_FOREGROUND, SUN_HALO_OPACITY } from '../../theme/tokens';
import { BODY_RADIUS, Halo, type BodyPosition } from './Halo';

interface SunProps extends BodyPosition {
  /** 0 on the horizon and 1 at its highest. */
  elevation: number;
}

export function Sun({ elevation, ...position }: SunProps) {
  const color = mixColors(SKY_FOREGROUND.lowSun, SKY_FOREGROUND.sun, elevation);
  return (
    <Halo {...position} color={color} opacity={SUN_HALO_OPACITY} testID="sun">
      <Circle r={BODY_RADIUS} fill={color} />
    </Halo>
  );
}
