import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { createI18n } from '../../i18n/createI18n';
import { createFormatter } from '../../i18n/formatter';
import { getPrayerPeriod } from '../../prayer/timeline';
import type { AppRuntime } from '../../runtime/startRuntime';
import { getFontFamily } from '../../theme/fonts';
import { SKY_FOREGROUND } from '../../theme/tokens';

const RETRY_TICK_COUNT = 5;

interface FallbackClockProps {
  runtime: AppRuntime;
  onRetry(): void;
}

/** Uses no provider, since any of them could be the cause of the error. A tap silences the adhan. */
export function FallbackClock({ runtime, onRetry }: FallbackClockProps) {
  const minute = useSyncExternalStore(
    runtime.minute.subscribe,
    runtime.minute.get,
  );
  const locale = runtime.locale.get();
  const { t } = useMemo(() => createI18n(locale), [locale]);
  const { formatTime } = createFormatter(t, locale);

  useEffect(() => {
    let tickCount = 0;
    return runtime.now.subscribe(() => {
      tickCount += 1;
      if (tickCount % RETRY_TICK_COUNT === 0) {
        onRetry();
      }
    });
  }, [runtime, onRetry]);

  const { timeline } = runtime.schedule.get();
  const next = timeline && getPrayerPeriod(timeline, minute).next;
  const timeText = formatTime(minute);
  const prayerText = next
    ? `${t(`common.prayers.${next.prayer}`)} ${formatTime(next.time)}`
    : '';
  return (
    <Pressable
      onPress={runtime.alerts.dismissAdhan}
      style={styles.screen}
      testID="fallback-clock"
    >
      <Text
        style={[styles.time, { fontFamily: getFontFamily(timeText, 'Bold') }]}
      >
        {timeText}
      </Text>
      <Text
        style={[
          styles.prayer,
          { fontFamily: getFontFamily(prayerText, 'Medium') },
        ]}
      >
        {prayerText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  time: { color: SKY_FOREGROUND.text, fontSize: 104 },
  prayer: { color: SKY_FOREGROUND.text, fontSize: 36 },
});
