import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { ProgressRing } from '../../../components/ProgressRing';
import { SkyGradient } from '../../../components/sky/SkyGradient';
import { AppText } from '../../../components/ui/AppText';
import { FitToWidth } from '../../../components/ui/FitToWidth';
import { PRAYER_NAMES } from '../../../prayer/prayerDay';
import {
  getPeriodProgress,
  getPrayerTime,
  type PrayerPeriod,
} from '../../../prayer/timeline';
import type { ThemeId } from '../../../settings/settings';
import { minuteAtom } from '../../../state/atoms';
import { useFormatter } from '../../../state/LocaleProvider';
import {
  colorSchemeSelector,
  prayerPeriodSelector,
} from '../../../state/selectors';
import { hijriTodaySelector } from '../../../state/settingsSelectors';
import { getPalette, type Palette } from '../../../theme/palettes';
import { getSkyColors } from '../../../theme/sky';
import { SKY_PALETTES } from '../../../theme/skyPalettes';
import { RADII, SKY_FOREGROUND } from '../../../theme/tokens';

export const MINIATURE_ASPECT_RATIO = 1.75;

// Lengths are in units of 1% of the miniature's width.
const SKY_HEIGHT = 42;
const RING_SIZE = 32;

interface PartProps {
  period: PrayerPeriod;
  unit: number;
}

function MiniatureRing({ period, unit }: PartProps) {
  const { t } = useTranslation();
  const size = RING_SIZE * unit;
  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <ProgressRing
        size={size}
        strokeWidth={2 * unit}
        progress={getPeriodProgress(period, useRecoilValue(minuteAtom))}
        color={SKY_FOREGROUND.text}
      />
      <FitToWidth style={{ marginHorizontal: 4 * unit }}>
        <AppText size={6 * unit} weight="SemiBold" tone="sky">
          {t(`common.prayers.${period.next.prayer}`)}
        </AppText>
      </FitToWidth>
    </View>
  );
}

function MiniatureTimes({
  period: { next },
  unit,
  colors,
}: PartProps & { colors: Palette }) {
  const { formatTimeParts } = useFormatter();
  return (
    <View style={[styles.times, { padding: 2.5 * unit }]}>
      {PRAYER_NAMES.map(prayer => {
        const isNext = prayer === next.prayer;
        return (
          <View
            key={prayer}
            style={[
              styles.centered,
              styles.cell,
              isNext && { backgroundColor: colors.tint },
            ]}
          >
            <AppText
              size={4.2 * unit}
              weight="Bold"
              style={{ color: isNext ? colors.accent : colors.secondary }}
            >
              {formatTimeParts(getPrayerTime(next.day, prayer)).digits}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

/** The Clock at the current minute, as `themeId` would draw it. */
export function ClockMiniature({
  themeId,
  width,
}: {
  themeId: ThemeId;
  width: number;
}) {
  const { formatHijriDate, formatTimeParts } = useFormatter();
  const minute = useRecoilValue(minuteAtom);
  const period = useRecoilValue(prayerPeriodSelector);
  const hijriToday = useRecoilValue(hijriTodaySelector);
  const colors = getPalette(themeId, useRecoilValue(colorSchemeSelector));
  const skyColors = period
    ? getSkyColors(themeId, period, minute)
    : SKY_PALETTES[themeId].dawn;
  const unit = width / 100;
  const skyStyle = {
    height: SKY_HEIGHT * unit,
    paddingHorizontal: 6 * unit,
    borderBottomLeftRadius: 5 * unit,
    borderBottomRightRadius: 5 * unit,
  };
  return (
    <View
      aria-hidden
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.sky, skyStyle]}>
        <SkyGradient
          colors={skyColors}
          width={width}
          height={skyStyle.height}
        />
        <View style={styles.summary}>
          <AppText size={17 * unit} weight="Bold" tone="sky" isTight>
            {formatTimeParts(minute).digits}
          </AppText>
          <AppText size={5 * unit} weight="Medium" tone="sky" numberOfLines={1}>
            {hijriToday && formatHijriDate(hijriToday, { withYear: false })}
          </AppText>
        </View>
        {period && <MiniatureRing period={period} unit={unit} />}
      </View>
      {period && <MiniatureTimes period={period} unit={unit} colors={colors} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  sky: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  summary: { flex: 1, alignItems: 'flex-start' },
  times: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, borderRadius: RADII.pill },
});
