import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import {
  SegmentedPicker,
  type PickerProps,
} from '../../components/ui/SegmentedPicker';
import { Slider, type SliderProps } from '../../components/ui/Slider';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';

const MIN_TITLES_WIDTH = 190;
const MIN_CONTROL_WIDTH = 350;

interface RowTitles {
  title: string;
  subtitle?: string;
}

/** A row with a wide control, which moves under the titles when both do not fit. */
function ControlRow({
  title,
  subtitle,
  children,
}: PropsWithChildren<RowTitles>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

export function SliderRow({
  title,
  subtitle,
  ...sliderProps
}: RowTitles & Omit<SliderProps, 'label'>) {
  const styles = useStyles();
  return (
    <ControlRow title={title} subtitle={subtitle}>
      <View style={styles.sliderLine}>
        <Slider label={title} style={styles.slider} {...sliderProps} />
        <View style={styles.sliderValue}>
          <AppText
            variant="label"
            tone="secondary"
            isTabular
            testID={`${sliderProps.testID}-value`}
          >
            {sliderProps.valueText}
          </AppText>
        </View>
      </View>
    </ControlRow>
  );
}

export function SegmentedRow<T extends string>({
  subtitle,
  ...pickerProps
}: RowTitles & PickerProps<T>) {
  return (
    <ControlRow title={pickerProps.title} subtitle={subtitle}>
      <SegmentedPicker {...pickerProps} />
    </ControlRow>
  );
}

const useStyles = createThemedStyles(({ fontScale, fontSizes, isCompact }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.lg,
    rowGap: SPACE.sm,
    paddingHorizontal: isCompact ? SPACE.lg : SPACE.xl,
    paddingVertical: isCompact ? SPACE.sm : SPACE.md,
  },
  titles: {
    flexGrow: 3,
    flexBasis: MIN_TITLES_WIDTH * fontScale,
    alignItems: 'flex-start',
  },
  control: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_CONTROL_WIDTH * fontScale,
  },
  sliderLine: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
  // Room for the longest value, so that the track keeps its length during a drag.
  sliderValue: { minWidth: fontSizes.label * 5, alignItems: 'flex-end' },
}));
