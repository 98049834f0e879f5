import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/ui/Button';
import { useBackButton } from '../../components/ui/useBackButton';

/** Returns a step's Back action, which Android's back button also runs. */
export function useBackAction(onBack: () => void): Action {
  const { t } = useTranslation();
  useBackButton(onBack);
  return {
    label: t('common.back'),
    onPress: onBack,
    testID: 'onboarding-back',
  };
}
