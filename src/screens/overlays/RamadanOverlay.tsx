import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { Countdown } from '../../components/Countdown';
import { AppText } from '../../components/ui/AppText';
import { RAMADAN_STAGES } from '../../ramadan/stages';
import type { RamadanAlert } from '../../runtime/alertDispatcher';
import { minuteAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useRuntime } from '../../state/runtimeContext';
import {
  BACKDROP_COLOR,
  LAUNCH_COLOR,
  RADII,
  SKY_FOREGROUND,
  SPACE,
} from '../../theme/tokens';
import { useClockLayout } from '../clock/useClockLayout';
import { BorderGlow } from './BorderGlow';
import { useAnnouncement } from './useAnnouncement';

interface RamadanOverlayProps {
  alert: RamadanAlert;
  /** For screens other than the Clock, whose ring shows the countdown already. */
  hasCountdown: boolean;
}

export function RamadanOverlay({ alert, hasCountdown }: RamadanOverlayProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { alerts } = useRuntime();
  const { labelScale } = useClockLayout();
  const heading = t(`clock.countdown.${alert.kind}`);
  const durationText = formatDuration(
    alert.targetTime - useRecoilValue(minuteAtom),
  );
  const accessibilityLabel = `${heading} ${durationText}`;
  useAnnouncement(accessibilityLabel);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityHint={t('alerts.tapToDismiss')}
      onPress={alerts.dismissRamadanStage}
      style={[styles.overlay, hasCountdown && styles.backdrop]}
      testID={`ramadan-alert-${alert.stage}`}
    >
      <BorderGlow pulseHz={RAMADAN_STAGES[alert.stage].pulseHz} />
      {hasCountdown && (
        <View style={styles.card} testID="ramadan-countdown">
          <AppText size={40 * labelScale} weight="SemiBold" tone="gold">
            {heading}
          </AppText>
          <Countdown
            targetTime={alert.targetTime}
            size={96 * labelScale}
            tone="sky"
          />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backdrop: { backgroundColor: BACKDROP_COLOR },
  card: {
    alignItems: 'center',
    paddingHorizontal: SPACE.section,
    paddingVertical: SPACE.xl,
    borderRadius: RADII.sky,
    borderWidth: 2,
    borderColor: SKY_FOREGROUND.glow,
    backgroundColor: LAUNCH_COLOR,
  },
});
