import { useTranslation } from 'react-i18next';
import { FormLayout } from '../../components/location/FormLayout';
import { useBackButton } from '../../components/ui/useBackButton';
import { MosqueFinder } from '../mosqueSearch/MosqueFinder';
import type { StepProps } from './steps';

export function MosqueStep({ onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  useBackButton(onBack);
  return (
    <FormLayout
      secondaryAction={{
        label: t('common.back'),
        onPress: onBack,
        testID: 'onboarding-back',
      }}
      primaryAction={{
        label: t('onboarding.mosque.skip'),
        surface: 'tinted',
        onPress: onNext,
        testID: 'onboarding-skip',
      }}
    >
      <MosqueFinder onLinked={onNext} />
    </FormLayout>
  );
}
