import NativeSlider from '@react-native-community/slider';
import {
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { NumberRange } from '../../settings/settings';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

// Android's SeekBar mirrors itself in a right-to-left layout, which would cancel `inverted`.
const FIXED_DIRECTION = Platform.select<ViewStyle>({
  android: { direction: 'ltr' },
});

export interface SliderProps {
  /** Read by screen readers, with `valueText`. */
  label: string;
  valueText: string;
  value: number;
  range: NumberRange;
  step: number;
  /** The thumb stops here, short of `range.max`. */
  upperLimit?: number;
  /** Runs for each step of a drag. */
  onChange(value: number): void;
  onRelease?(value: number): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Slider({
  label,
  valueText,
  value,
  range,
  step,
  upperLimit,
  onChange,
  onRelease,
  style,
  testID,
}: SliderProps) {
  const { colors, direction } = useTheme();
  return (
    <View style={[FIXED_DIRECTION, style]}>
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        upperLimit={upperLimit}
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        inverted={direction === 'rtl'}
        tapToSeek
        thumbSize={24}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
        testID={testID}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
