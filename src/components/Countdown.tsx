import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../state/LocaleProvider';
import { useTickValue } from '../state/runtimeContext';
import { LEFT_TO_RIGHT } from '../theme/fonts';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { padTwoDigits, splitDuration } from '../time/durations';
import { AppText, type AppTextProps, type Tone } from './ui/AppText';

const UNIT_SCALE = 0.42;
/** Arabic-Indic digits have no tabular forms, so a minimum width keeps the line still. */
const SECONDS_WIDTH_EM = 1.3;

interface CountdownProps {
  targetTime: number;
  size: number;
  tone: Tone;
}

/** The only component that renders every second. */
function SecondsText({
  targetTime,
  ...textProps
}: CountdownProps & AppTextProps) {
  const { formatDigits } = useFormatter();
  const seconds = useTickValue(now => splitDuration(targetTime - now).seconds);
  return (
    <AppText
      {...textProps}
      style={[LEFT_TO_RIGHT, { minWidth: SECONDS_WIDTH_EM * textProps.size }]}
    >
      {formatDigits(padTwoDigits(seconds))}
    </AppText>
  );
}

/** The time left on one line: "1h 18m 42s", or "1:18:42" where units would reverse its order. */
export function Countdown({ targetTime, size, tone }: CountdownProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const styles = useStyles();
  const hasUnits = useTheme().direction === 'ltr';
  const hours = useTickValue(now => splitDuration(targetTime - now).hours);
  const minutes = useTickValue(now => splitDuration(targetTime - now).minutes);

  const largeText = {
    size,
    weight: 'Bold',
    tone,
    isTabular: true,
    isTight: true,
  } as const;
  const smallText = {
    size: size * UNIT_SCALE,
    weight: 'SemiBold',
    tone,
    isTabular: true,
  } as const;
  const secondsText = hasUnits && hours > 0 ? smallText : largeText;

  const renderField = (value: string | number, unit: 'hour' | 'minute') => (
    <>
      <AppText {...largeText}>{formatDigits(value)}</AppText>
      {hasUnits ? (
        <AppText {...smallText} style={{ marginEnd: 0.14 * size }}>
          {t(`calendar.units.${unit}`)}
        </AppText>
      ) : (
        <AppText {...largeText}>:</AppText>
      )}
    </>
  );

  return (
    <View style={styles.line} testID="countdown">
      {hours > 0 && renderField(hours, 'hour')}
      {renderField(hours > 0 ? padTwoDigits(minutes) : minutes, 'minute')}
      <SecondsText targetTime={targetTime} {...secondsText} />
      {hasUnits && (
        <AppText {...smallText}>{t('calendar.units.second')}</AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ direction }) => ({
  // Numbers run left to right in every language.
  line: {
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
    alignItems: 'baseline',
  },
}));
