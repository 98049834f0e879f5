import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../components/ui/useMeasuredSize';
import type { PrayerPeriod } from '../../prayer/timeline';
import { RADII } from '../../theme/tokens';
import { listTextAreas } from './clockLayout';
import { CountdownRing } from './CountdownRing';
import { LivingSky } from './LivingSky';
import { TimeSummary } from './TimeSummary';
import { TopBar } from './TopBar';
import { useBurnInOffset } from './useBurnInOffset';
import { useClockLayout } from './useClockLayout';

/** The upper part of the Clock: the sky, and everything written on it. */
export function SkyHero({ period }: { period: PrayerPeriod }) {
  const layout = useClockLayout();
  const [summarySize, measureSummary] = useMeasuredSize();
  const summaryHeight = summarySize?.height ?? layout.summary.height;
  const cornerRadius = RADII.sky * layout.labelScale;
  return (
    <View
      style={[
        styles.sky,
        layout.sky,
        {
          borderBottomLeftRadius: cornerRadius,
          borderBottomRightRadius: cornerRadius,
        },
      ]}
    >
      <LivingSky
        period={period}
        textAreas={listTextAreas(layout, summaryHeight)}
      />
      <View style={[StyleSheet.absoluteFill, useBurnInOffset()]}>
        <TimeSummary
          contentHeight={summaryHeight}
          onContentLayout={measureSummary}
        />
        <CountdownRing period={period} />
        <TopBar hasPlaceChips />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ sky: { overflow: 'hidden' } });
