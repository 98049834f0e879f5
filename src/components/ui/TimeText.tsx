import { useFormatter } from '../../state/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText, type AppTextProps } from './AppText';

const MIN_DAY_PERIOD_SIZE = 11;

interface TimeTextProps extends AppTextProps {
  instant: number;
  /** The size of AM/PM, as a fraction of the digits' size. */
  dayPeriodScale?: number;
}

/** A time of day on one line, in tabular digits with a small AM/PM. */
export function TimeText({
  instant,
  dayPeriodScale = 0.6,
  variant = 'body',
  ...textProps
}: TimeTextProps) {
  const { fontSizes } = useTheme();
  const { digits, dayPeriod } = useFormatter().formatTimeParts(instant);
  const dayPeriodSize = Math.max(
    MIN_DAY_PERIOD_SIZE,
    (textProps.size ?? fontSizes[variant]) * dayPeriodScale,
  );
  return (
    <AppText variant={variant} isTabular {...textProps}>
      {digits}
      {dayPeriod !== null && (
        <AppText
          isInline
          size={dayPeriodSize}
          weight="SemiBold"
          tone={textProps.tone}
        >{`\u00A0${dayPeriod}`}</AppText>
      )}
    </AppText>
  );
}
