import { useTranslation } from 'react-i18next';
import { useFormatter } from '../state/LocaleProvider';
import { useTickValue } from '../state/runtimeContext';
import { useTheme } from '../theme/ThemeProvider';
import { padTwoDigits, splitDuration } from '../time/durations';
import { AppText, type Tone } from './ui/AppText';

const UNIT_SCALE = 0.42;

interface CountdownProps {
  targetTime: number;
  size: number;
  tone: Tone;
}

/** The only component that renders every second. */
function SecondsDigits({ targetTime }: Pick<CountdownProps, 'targetTime'>) {
  const seconds = useTickValue(now => splitDuration(targetTime - now).seconds);
  return useFormatter().formatDigits(padTwoDigits(seconds));
}

/** The time left on one line: "1h 18m 42s", or "1:18:42" where the units would reverse its order. */
export function Countdown({ targetTime, size, tone }: CountdownProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const hasUnits = useTheme().direction === 'ltr';
  const hours = useTickValue(now => splitDuration(targetTime - now).hours);
  const minutes = useTickValue(now => splitDuration(targetTime - now).minutes);
  const hasHours = hours > 0;

  const unitProps = {
    isInline: true,
    isTabular: true,
    size: size * UNIT_SCALE,
    weight: 'SemiBold',
    tone,
  } as const;
  const renderSeparator = (unit: 'hour' | 'minute') =>
    hasUnits ? (
      <AppText {...unitProps}>{`${t(`calendar.units.${unit}`)}\u00A0`}</AppText>
    ) : (
      ':'
    );
  const seconds = <SecondsDigits targetTime={targetTime} />;
  const hasSmallSeconds = hasUnits && hasHours;

  return (
    <AppText
      size={size}
      weight="Bold"
      tone={tone}
      isTabular
      isTight
      testID="countdown"
    >
      {hasHours && formatDigits(hours)}
      {hasHours && renderSeparator('hour')}
      {formatDigits(hasHours ? padTwoDigits(minutes) : minutes)}
      {renderSeparator('minute')}
      {!hasSmallSeconds && seconds}
      {hasUnits && (
        <AppText {...unitProps}>
          {hasSmallSeconds && seconds}
          {t('calendar.units.second')}
        </AppText>
      )}
    </AppText>
  );
}
