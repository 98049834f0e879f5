import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { SkyChip } from '../../components/SkyChip';
import { isConnectedAtom, minuteAtom, syncStatusAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';

export function OfflineBadge({ fontSize }: { fontSize: number }) {
  const { t } = useTranslation();
  const { formatAge, joinParts } = useFormatter();
  const status = useRecoilValue(syncStatusAtom);
  const isConnected = useRecoilValue(isConnectedAtom);
  const minute = useRecoilValue(minuteAtom);
  if (!status || (isConnected && status.syncState === 'FRESH')) {
    return null;
  }
  const age = formatAge(minute - Date.parse(status.lastSyncedAt));
  return (
    <View>
      <SkyChip
        icon={CloudOff}
        tone="gold"
        label={joinParts([t('clock.offline'), t('clock.updated', { age })])}
        fontSize={fontSize}
        testID="offline-badge"
      />
    </View>
  );
}
