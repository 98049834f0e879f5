import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../theme/tokens';
import { LanguageButton } from './LanguageButton';
import { ONBOARDING_STEPS, type OnboardingStep } from './steps';

export function StepHeader({ step }: { step: OnboardingStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  return (
    <View style={styles.header}>
      {ONBOARDING_STEPS.map((name, index) => (
        <View
          key={name}
          style={[styles.segment, index <= stepIndex && styles.reachedSegment]}
        />
      ))}
      <AppText
        variant="caption"
        weight="Medium"
        tone="secondary"
        style={styles.progress}
        testID="onboarding-progress"
      >
        {t('onboarding.progress', {
          step: stepIndex + 1,
          total: ONBOARDING_STEPS.length,
        })}
      </AppText>
      {step === 'place' && <LanguageButton />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  header: {
    minHeight: MIN_TOUCH_SIZE + (isCompact ? 0 : SPACE.sm),
    flexDirection: 'row',
    alignItems: 'center',
    gap: isCompact ? SPACE.xs : SPACE.sm,
  },
  segment: {
    width: isCompact ? 20 : 48,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.accent },
  progress: { flex: 1, marginStart: SPACE.sm },
}));
