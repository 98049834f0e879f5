import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import type { MosqueAudioItem, MosquePlayback } from '../../audio/mosqueAudio';
import { useRecordingDate } from '../../components/mosque/useRecordingDate';
import { SkyPanel } from '../../components/sky/SkyPanel';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { isConnectedAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import { LiveProgress, SeekBar } from './PlaybackProgress';
import { TransportControls } from './TransportControls';

/** A title with more characters than this is set smaller. */
const LONG_TITLE_LENGTH = 44;

function Artwork() {
  const { isPortrait } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.round(
    isPortrait
      ? Math.min(width * 0.7, height * 0.4)
      : Math.min(width * 0.34, height * 0.6),
  );
  return (
    <SkyPanel
      phase="dusk"
      body={{ x: 0.5, y: 0.46, radius: size * 0.15 }}
      style={[useStyles().artwork, { width: size, height: size }]}
    />
  );
}

function ItemTitles({ item }: { item: MosqueAudioItem }) {
  const dateText = useRecordingDate(item.recordedAt);
  const isLongTitle = item.title.length > LONG_TITLE_LENGTH;
  const { isCompact } = useTheme();
  const longTitleVariant = isCompact ? 'heading' : 'title';
  return (
    <View style={useStyles().titles}>
      <AppText
        variant="label"
        weight="SemiBold"
        tone="accent"
        numberOfLines={1}
        isUserText
      >
        {item.mosqueName}
      </AppText>
      <AppText
        role="heading"
        variant={isLongTitle ? longTitleVariant : 'display'}
        numberOfLines={isCompact ? 2 : 4}
        isUserText
      >
        {item.title}
      </AppText>
      {dateText !== undefined && <AppText tone="secondary">{dateText}</AppText>}
    </View>
  );
}

function PlaybackError() {
  const { t } = useTranslation();
  const { audio } = useRuntime();
  const isConnected = useRecoilValue(isConnectedAtom);
  return (
    <Banner
      icon={isConnected ? CircleAlert : CloudOff}
      message={t(
        isConnected ? 'mosque.player.error' : 'mosque.archive.offline',
      )}
      action={{
        label: t('common.retry'),
        onPress: audio.resumeMosqueAudio,
        testID: 'player-retry',
      }}
      testID="player-error"
    />
  );
}

export function NowPlaying({ playback }: { playback: MosquePlayback }) {
  const styles = useStyles();
  const Progress = playback.item.isLive ? LiveProgress : SeekBar;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.layout}
    >
      <Artwork />
      <View style={styles.details}>
        <ItemTitles item={playback.item} />
        {playback.status === 'ERROR' ? (
          <PlaybackError />
        ) : (
          <View>
            <Progress playback={playback} />
            <TransportControls playback={playback} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ isCompact, isPortrait }) => ({
  layout: {
    flexGrow: 1,
    flexDirection: isPortrait ? 'column' : 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: isCompact ? SPACE.xxl : SPACE.page,
    paddingBottom: isCompact ? SPACE.sm : SPACE.page,
  },
  artwork: { borderRadius: isCompact ? RADII.dialog : RADII.sky },
  details: {
    width: '100%',
    maxWidth: 560,
    flexShrink: isPortrait ? 0 : 1,
    gap: isCompact ? SPACE.sm : SPACE.xl,
  },
  titles: { alignItems: 'flex-start', gap: isCompact ? 2 : SPACE.sm },
}));
