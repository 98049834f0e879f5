import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Countdown } from '../../components/Countdown';
import { useSkyColors } from '../../components/sky/useSkyColors';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import type { PrayerPeriod } from '../../prayer/timeline';
import { CurrentTime, HijriDate } from './ClockTexts';
import { FullSky } from './FullSky';
import { useClockLayout } from './useClockLayout';
import { useNextPrayerText } from './useNextPrayerText';

/** For weak eyesight: the time, the next prayer and the hijri date, each as large as fits. */
export function LargeTextClock({ period }: { period: PrayerPeriod }) {
  const { width, height } = useSafeAreaFrame();
  const { heading, accessibilityLabel } = useNextPrayerText(period.next);
  const { topBar, footerHeight } = useClockLayout();
  const shortSide = Math.min(width, height - topBar.height - footerHeight);
  // Text reaches the lower edge here, so the bright horizon is left out.
  const [top, middle] = useSkyColors();
  return (
    <FullSky colors={[top, top, middle]}>
      <CurrentTime size={0.5 * shortSide} />
      <FitToWidth>
        <View
          accessible
          aria-label={accessibilityLabel}
          style={[
            height > width ? styles.stacked : styles.inline,
            { columnGap: 0.04 * shortSide },
          ]}
          testID="large-countdown"
        >
          <AppText size={0.16 * shortSide} weight="SemiBold" tone="sky">
            {heading}
          </AppText>
          <Countdown
            targetTime={period.next.time}
            size={0.23 * shortSide}
            tone="sky"
          />
        </View>
      </FitToWidth>
      <HijriDate size={0.12 * shortSide} />
    </FullSky>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'baseline' },
  stacked: { alignItems: 'center' },
});
