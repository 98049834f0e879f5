import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import type { LocationFailure } from '../../services/appServices';
import { useRuntime } from '../../state/runtimeContext';
import { Banner } from '../ui/Banner';

export function LocationFailureBanner({
  failure,
}: {
  failure: LocationFailure;
}) {
  const { t } = useTranslation();
  const { preferences } = useRuntime().services;
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: () => preferences.openSystemSettings(),
    testID: 'open-system-settings',
  };
  return (
    <Banner
      icon={LocateOff}
      message={t(`location.device.${failure}`)}
      action={failure === 'BLOCKED' ? settingsAction : undefined}
      testID="location-failure"
    />
  );
}
