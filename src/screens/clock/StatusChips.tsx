import { StyleSheet, View } from 'react-native';
import { SkyChip, type ChipContent } from '../../components/SkyChip';
import { useClockLayout } from './useClockLayout';
import { usePageIndex } from './usePageIndex';

const FIXED_CHIP_COUNT = 4;

/** The first four chips stay; any others share one position in turn. */
export function StatusChips({
  chips,
  fontSize,
}: {
  chips: ChipContent[];
  fontSize: number;
}) {
  const { scale, isStacked } = useClockLayout();
  const rotatingIndex =
    FIXED_CHIP_COUNT + usePageIndex(chips.length - FIXED_CHIP_COUNT);
  return (
    <View
      style={[
        styles.chips,
        isStacked && styles.centered,
        { gap: 10 * scale, marginTop: 16 * scale },
      ]}
    >
      {chips
        .filter(
          (_chip, index) => index < FIXED_CHIP_COUNT || index === rotatingIndex,
        )
        .map(chip => (
          <SkyChip key={chip.testID} fontSize={fontSize} {...chip} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
});
