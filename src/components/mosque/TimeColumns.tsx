import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE, type TextVariant } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { TimeText } from '../ui/TimeText';

interface TimeColumnsProps {
  columns: { label: string; time: number; caption?: string }[];
  timeVariant: TextVariant;
}

/** Labelled times side by side, as one row of a card. */
export function TimeColumns({ columns, timeVariant }: TimeColumnsProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {columns.map(({ label, time, caption }, index) => (
        <View
          key={index}
          accessible
          style={[styles.column, index > 0 && styles.divided]}
        >
          <View style={styles.label}>
            <AppText variant="caption" weight="Medium" isCentered isUserText>
              {label}
            </AppText>
          </View>
          <TimeText
            instant={time}
            variant={timeVariant}
            weight="Bold"
            dayPeriodScale={0.5}
          />
          {caption !== undefined && (
            <AppText variant="caption" tone="secondary" isCentered isTabular>
              {caption}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  row: {
    flexDirection: 'row',
    paddingVertical: isCompact ? SPACE.md : SPACE.lg,
  },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
  },
  divided: { borderStartWidth: 1, borderColor: colors.border },
  // Grows, so that the times line up under labels of different lengths.
  label: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
  },
}));
