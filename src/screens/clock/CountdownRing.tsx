import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { Countdown } from '../../components/Countdown';
import { ProgressRing } from '../../components/ProgressRing';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { getPeriodProgress, type PrayerPeriod } from '../../prayer/timeline';
import { minuteAtom } from '../../state/atoms';
import { SKY_FOREGROUND } from '../../theme/tokens';
import { RING_SIZE, toAbsoluteStyle } from './clockLayout';
import { useClockLayout } from './useClockLayout';
import { useNextPrayerText } from './useNextPrayerText';

export function CountdownRing({ period }: { period: PrayerPeriod }) {
  const { ring } = useClockLayout();
  const progress = getPeriodProgress(period, useRecoilValue(minuteAtom));
  const { heading, caption, isFastBoundary, accessibilityLabel } =
    useNextPrayerText(period.next);
  const scale = ring.width / RING_SIZE;
  const chordMargin = { marginHorizontal: 56 * scale };
  return (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[toAbsoluteStyle(ring), styles.ring]}
      testID="countdown-ring"
    >
      <ProgressRing
        size={ring.width}
        strokeWidth={18 * scale}
        progress={progress}
        color={isFastBoundary ? SKY_FOREGROUND.gold : SKY_FOREGROUND.text}
      />
      <FitToWidth style={chordMargin}>
        <AppText size={45 * scale} weight="SemiBold" tone="sky">
          {heading}
        </AppText>
      </FitToWidth>
      <FitToWidth style={{ marginHorizontal: 40 * scale }}>
        <Countdown targetTime={period.next.time} size={86 * scale} tone="sky" />
      </FitToWidth>
      <FitToWidth style={chordMargin}>
        <AppText size={38 * scale} weight="Medium" tone="sky" isTabular>
          {caption}
        </AppText>
      </FitToWidth>
    </View>
  );
}

const styles = StyleSheet.create({ ring: { justifyContent: 'center' } });
