import { chunk, isEqual, sumBy } from 'lodash-es';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { AppText } from '../../components/ui/AppText';
import { mosqueDetailsAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import type { TimesRow, TimesRowCell } from '../../state/timesRow';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import { PrayerCell } from './PrayerCell';
import { useClockLayout } from './useClockLayout';

const CELL_WIDTH = 204;
const WEIGHT_PER_EXTRA_SESSION = 0.52;

function getCellWeight({ iqamahs }: TimesRowCell): number {
  return 1 + WEIGHT_PER_EXTRA_SESSION * Math.max(0, iqamahs.length - 1);
}

/** A pill on the sky's edge that says which day the row shows, and what its mark means. */
function RowLegend({ relativeDay, cells }: TimesRow) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = useClockLayout();
  const label = useFormatter().joinParts([
    relativeDay !== 'today' && t(`calendar.${relativeDay}`),
    cells.some(cell => cell.isEstimated) && `≈ ${t('clock.estimated')}`,
  ]);
  const fontSize = Math.max(11, 18 * scale);
  const height = 1.9 * fontSize;
  return label === '' ? null : (
    <View
      style={[
        styles.legend,
        { height, top: -height / 2, paddingHorizontal: fontSize },
      ]}
      testID="row-legend"
    >
      <AppText size={fontSize} weight="SemiBold">
        {label}
      </AppText>
    </View>
  );
}

function PrayerCells({ timesRow }: { timesRow: TimesRow }) {
  const styles = useStyles();
  const { row, rowScale, isStacked } = useClockLayout();
  const hasIqamah = useRecoilValue(mosqueDetailsAtom) !== null;
  const lines = chunk(timesRow.cells, isStacked ? 3 : 6).map(cells => ({
    cells,
    unitWidth: row.width / sumBy(cells, getCellWeight),
  }));
  const scale = Math.min(
    rowScale,
    ...lines.map(({ unitWidth }) => unitWidth / CELL_WIDTH),
  );
  return (
    <View style={[styles.row, { paddingVertical: row.padding }]}>
      {lines.map(({ cells, unitWidth }, lineIndex) => (
        <View key={lineIndex} style={styles.line}>
          {cells.map(cell => (
            <PrayerCell
              key={cell.prayer}
              cell={cell}
              scale={scale}
              hasIqamah={hasIqamah}
              width={unitWidth * getCellWeight(cell)}
              height={row.cellHeight}
            />
          ))}
        </View>
      ))}
      <RowLegend {...timesRow} />
    </View>
  );
}

/** Its selector builds a new row each minute, but the content changes only a few times a day. */
export const PrayerTimesRow = memo(PrayerCells, isEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'center' },
  line: { flexDirection: 'row' },
  legend: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
}));
