import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { useSyncSummary } from './useSyncSummary';

/** Says why the mosque's data may be out of date. Renders nothing while it is fresh. */
export function SyncBanner({ offlineMessage }: { offlineMessage?: string }) {
  const { t } = useTranslation();
  const { state, age, syncAction } = useSyncSummary();
  if (state === 'FRESH') {
    return null;
  }
  const isOffline = state === 'OFFLINE';
  return (
    <Banner
      icon={isOffline ? CloudOff : CloudAlert}
      title={t(`mosque.sync.states.${state}`)}
      message={
        (isOffline && offlineMessage) || t('mosque.sync.savedCopy', { age })
      }
      action={isOffline ? undefined : syncAction}
      testID="sync-banner"
    />
  );
}
