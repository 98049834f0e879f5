import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SkyChip } from '../../components/SkyChip';
import { useFormatter } from '../../state/LocaleProvider';

interface OfflineBadgeProps {
  ageMs: number;
  fontSize: number;
}

/** The wrapper keeps the badge at its full width while the names beside it are shortened. */
export function OfflineBadge({ ageMs, fontSize }: OfflineBadgeProps) {
  const { t } = useTranslation();
  const { formatAge, joinParts } = useFormatter();
  const age = formatAge(ageMs);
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
