import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface PickerOption<T> {
  value: T;
  label: string;
  description?: string;
}

export interface PickerProps<T> {
  title: string;
  options: PickerOption<T>[];
  value: T;
  onChange(value: T): void;
  /** Each option gets its value as a suffix: "<testID>-<value>". */
  testID: string;
}

/** Two or three short options side by side. `title` is for screen readers only. */
export function SegmentedPicker<T extends string | number>({
  title,
  options,
  value,
  onChange,
  testID,
}: PickerProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={title} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            testID={`${testID}-${option.value}`}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              tone={isSelected ? 'onAccent' : 'text'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.control,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: colors.accent },
}));
