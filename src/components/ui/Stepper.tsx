import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NumberRange } from '../../settings/settings';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  onChange(value: number): void;
  /** The buttons get the suffixes "-decrease" and "-increase". */
  testID: string;
}

export function Stepper({
  label,
  value,
  valueText,
  range,
  onChange,
  testID,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        surface="neutral"
        size={40}
        label={t('common.decrease', { label })}
        isDisabled={value <= range.min}
        onPress={() => onChange(value - 1)}
        testID={`${testID}-decrease`}
      />
      <AppText
        variant="label"
        isTabular
        isCentered
        aria-live="polite"
        style={styles.value}
        testID={testID}
      >
        {valueText}
      </AppText>
      <IconButton
        icon={Plus}
        surface="neutral"
        size={40}
        label={t('common.increase', { label })}
        isDisabled={value >= range.max}
        onPress={() => onChange(value + 1)}
        testID={`${testID}-increase`}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ fontSizes }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: fontSizes.label * 5 },
}));
