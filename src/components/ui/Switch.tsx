import { Animated, View } from 'react-native';
import { useEasedValue } from '../../theme/motion';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** The look of a switch. The platform's own follows the device's direction, not the app's. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const travel = useTheme().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const translateX = useEasedValue(isOn ? travel : 0);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  testID?: string;
}

export function Switch({ label, isOn, onChange, testID }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      testID={testID}
      style={useStyles().target}
    >
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    backgroundColor: colors.onAccent,
  },
}));
