import Library from 'lucide-react-native/icons/library';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useRecoilValue } from 'recoil';
import type { MosqueDetails } from '../../../contract/mosque';
import { EmptyMosqueContent } from '../../components/mosque/EmptyMosqueContent';
import { NotLinkedMessage } from '../../components/mosque/NotLinkedMessage';
import { SidePanelLayout } from '../../components/mosque/SidePanelLayout';
import { SyncBanner } from '../../components/mosque/SyncBanner';
import { Screen } from '../../components/ui/Screen';
import { mosqueDetailsAtom, mosquePlaybackAtom } from '../../state/atoms';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RecordingRow } from './RecordingRow';

/** In screen heights. FlatList's default of 21 would keep 200 rows mounted on a tablet. */
const RENDER_WINDOW_SIZE = 5;

function RecordingList({
  details: { name, recordings },
}: {
  details: MosqueDetails;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const playback = useRecoilValue(mosquePlaybackAtom);
  if (recordings.length === 0) {
    return (
      <EmptyMosqueContent
        icon={Library}
        title={t('mosque.archive.emptyTitle')}
        message={t('mosque.archive.emptyMessage')}
      />
    );
  }
  return (
    <SidePanelLayout
      phase="dusk"
      title={name}
      message={t('mosque.archive.count', { count: recordings.length })}
    >
      <SyncBanner offlineMessage={t('mosque.archive.offline')} />
      <FlatList
        data={recordings}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <RecordingRow
            recording={item}
            mosqueName={name}
            status={playback?.item.id === item.id ? playback.status : null}
            isFirst={index === 0}
            isLast={index === recordings.length - 1}
          />
        )}
        testID="recording-list"
      />
    </SidePanelLayout>
  );
}

export function AudioArchiveScreen() {
  const { t } = useTranslation();
  const details = useRecoilValue(mosqueDetailsAtom);
  return (
    <Screen title={t('mosque.archive.title')} testID="archive-screen">
      {details ? <RecordingList details={details} /> : <NotLinkedMessage />}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ gutter }) => ({
  list: { paddingBottom: gutter },
}));
