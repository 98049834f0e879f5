import { useTranslation } from 'react-i18next';
import { FormLayout } from '../../components/location/FormLayout';
import { MosqueFinder } from '../mosqueSearch/MosqueFinder';
import type { StepProps } from './steps';
import { useBackAction } from './useBackAction';

export function MosqueStep({ onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const backAction = useBackAction(onBack);
  return (
    <FormLayout
      secondaryAction={backAction}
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
