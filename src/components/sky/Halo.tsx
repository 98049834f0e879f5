import { useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { HALO_FALLOFF, HALO_SCALE } from '../../theme/tokens';

/** The radius of the body in the SVG's own units. Its centre is the origin. */
export const BODY_RADIUS = 100;
const HALO_RADIUS = BODY_RADIUS * HALO_SCALE;

/** `x` is measured from the parent's start edge, so it mirrors in a right-to-left layout. */
export interface BodyPosition {
  x: number;
  y: number;
  radius: number;
}

interface HaloProps extends BodyPosition, PropsWithChildren {
  color: string;
  opacity: number;
  testID: string;
}

/** Positions the SVG shapes of the sun or the moon inside a soft glow. */
export function Halo({
  x,
  y,
  radius,
  color,
  opacity,
  testID,
  children,
}: HaloProps) {
  const gradientId = useId();
  const extent = radius * HALO_SCALE;
  return (
    <View
      style={[styles.halo, { start: x - extent, top: y - extent }]}
      testID={testID}
    >
      <Svg
        width={2 * extent}
        height={2 * extent}
        viewBox={`${-HALO_RADIUS} ${-HALO_RADIUS} ${2 * HALO_RADIUS} ${2 * HALO_RADIUS}`}
      >
        <Defs>
          <RadialGradient id={gradientId}>
            {HALO_FALLOFF.map(({ offset, strength }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity * strength}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Circle r={HALO_RADIUS} fill={`url(#${gradientId})`} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { position: 'absolute', pointerEvents: 'none' },
});
