import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardObscuring } from '../../components/useIsKeyboardObscuring';
import { useRuntime } from '../../state/runtimeContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { MethodStep } from './MethodStep';
import { MosqueStep } from './MosqueStep';
import { PlaceStep } from './PlaceStep';
import { StepHeader } from './StepHeader';
import { StepHero } from './StepHero';
import type { OnboardingStep } from './steps';
import { usePanePadding } from './usePanePadding';

export function OnboardingScreen() {
  const { setup } = useRuntime();
  const styles = useStyles();
  const padding = usePanePadding();
  const insets = useSafeAreaInsets();
  const isKeyboardObscuring = useIsKeyboardObscuring();
  const [step, setStep] = useState<OnboardingStep>('place');
  const keyboardPadding = {
    paddingTop: insets.top + SPACE.sm,
    paddingBottom: 0,
  };
  return (
    <View style={styles.screen} testID="onboarding-screen">
      <StepHero step={step} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.form,
            padding.form,
            isKeyboardObscuring && keyboardPadding,
          ]}
        >
          {!isKeyboardObscuring && <StepHeader step={step} />}
          {step === 'place' && <PlaceStep onNext={() => setStep('method')} />}
          {step === 'method' && (
            <MethodStep
              onBack={() => setStep('place')}
              onNext={() => setStep('mosque')}
            />
          )}
          {step === 'mosque' && (
            <MosqueStep
              onBack={() => setStep('method')}
              onNext={() => setup.update({ isOnboarded: true })}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact, isPortrait }) => ({
  screen: {
    flex: 1,
    flexDirection: isPortrait ? 'column' : 'row',
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  form: { flex: 1, gap: isCompact ? 0 : SPACE.lg },
}));
