import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import type { DeviceNotice } from '../../runtime/deviceNotices';

export function DeviceNoticeBanner({ notice }: { notice: DeviceNotice }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon={TriangleAlert}
      surface="dangerTinted"
      title={t(`clock.notices.${notice}.title`)}
      message={t(`clock.notices.${notice}.message`)}
      testID={`settings-notice-${notice}`}
    />
  );
}
