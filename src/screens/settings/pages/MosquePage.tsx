import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { useSyncSummary } from '../../../components/mosque/useSyncSummary';
import { Button } from '../../../components/ui/Button';
import { Card, CardGroup } from '../../../components/ui/CardGroup';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { NotLinkedMessage } from '../../../components/mosque/NotLinkedMessage';
import { mosqueDetailsAtom } from '../../../state/atoms';
import { useRuntime } from '../../../state/runtimeContext';
import { createThemedStyles } from '../../../theme/ThemeProvider';
import { SPACE } from '../../../theme/tokens';

const SYNC_ICONS = {
  FRESH: CircleCheck,
  STALE: CloudAlert,
  ERROR: CloudAlert,
  FAILED: CloudAlert,
  OFFLINE: CloudOff,
};

function SyncGroup() {
  const { t } = useTranslation();
  const { state, age, syncAction } = useSyncSummary();
  return (
    <CardGroup
      title={t('mosque.sync.title')}
      footnote={t('mosque.sync.footnote')}
    >
      <ListRow
        title={t(`mosque.sync.states.${state}`)}
        subtitle={t('mosque.sync.lastUpdated', { age })}
        leading={
          <IconTile
            icon={SYNC_ICONS[state]}
            surface={state === 'FRESH' ? 'tinted' : 'neutral'}
          />
        }
        accessory={<Button surface="plain" {...syncAction} />}
        testID="sync-status"
      />
    </CardGroup>
  );
}

function UnlinkRow() {
  const { t } = useTranslation();
  const { mosque } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={t('mosque.settings.unlink')}
        tone="danger"
        leading={<IconTile icon={Unlink} surface="dangerTinted" />}
        trailing={null}
        onPress={() => setIsConfirming(true)}
        testID="mosque-unlink"
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('mosque.settings.unlinkTitle')}
          message={t('mosque.settings.unlinkMessage')}
          confirmLabel={t('mosque.settings.unlinkConfirm')}
          onConfirm={mosque.unlinkMosque}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function MosquePage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const details = useRecoilValue(mosqueDetailsAtom);
  if (!details) {
    return (
      <Card style={styles.notLinked}>
        <NotLinkedMessage />
      </Card>
    );
  }
  return (
    <>
      <CardGroup title={t('mosque.settings.linked')}>
        <ListRow
          title={details.name}
          isUserText
          subtitle={details.city}
          leading={<IconTile icon={MoonStar} surface="primary" />}
          onPress={() => navigation.navigate('MosqueHub')}
          testID="mosque-open-hub"
        />
      </CardGroup>
      <SyncGroup />
      <CardGroup>
        <ListRow
          title={t('mosque.settings.change')}
          leading={<IconTile icon={ArrowLeftRight} />}
          onPress={() => navigation.navigate('MosqueSearch')}
          testID="mosque-change"
        />
        <UnlinkRow />
      </CardGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  notLinked: { paddingVertical: isCompact ? SPACE.xl : SPACE.page },
}));
