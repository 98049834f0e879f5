import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { MosquePlayback } from '../../audio/mosqueAudio';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatter } from '../../state/LocaleProvider';
import { useRuntime } from '../../state/runtimeContext';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';

const SKIP_SEC = 15;

function SkipButton({ isForward }: { isForward?: boolean }) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const { audio } = useRuntime();
  const styles = useStyles();
  const offsetSec = isForward ? SKIP_SEC : -SKIP_SEC;
  return (
    <Touchable
      aria-label={t(
        isForward ? 'mosque.player.skipForward' : 'mosque.player.skipBack',
        { seconds: SKIP_SEC },
      )}
      onPress={() =>
        audio.seekMosqueAudio(audio.mosquePositionSec.get() + offsetSec)
      }
      style={[styles.button, styles.skip]}
      testID={isForward ? 'player-forward' : 'player-back'}
    >
      <Icon glyph={isForward ? RotateCw : RotateCcw} size={24} isDirectional />
      <AppText size={13} weight="SemiBold" isTight>
        {formatDigits(SKIP_SEC)}
      </AppText>
    </Touchable>
  );
}

export function TransportControls({
  playback: { item, status },
}: {
  playback: MosquePlayback;
}) {
  const { t } = useTranslation();
  const { audio } = useRuntime();
  const { colors, isCompact } = useTheme();
  const styles = useStyles();
  const isActive = status === 'PLAYING' || status === 'BUFFERING';
  return (
    <View style={styles.controls}>
      {!item.isLive && <SkipButton />}
      <Touchable
        aria-label={t(isActive ? 'common.pause' : 'common.play')}
        onPress={isActive ? audio.pauseMosqueAudio : audio.resumeMosqueAudio}
        style={[styles.button, styles.toggle]}
        testID="player-toggle"
      >
        {status === 'BUFFERING' ? (
          <ActivityIndicator size="large" color={colors.onAccent} />
        ) : (
          <Icon
            glyph={isActive ? Pause : Play}
            size={isCompact ? 30 : 42}
            tone="onAccent"
            isFilled
          />
        )}
      </Touchable>
      {!item.isLive && <SkipButton isForward />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: isCompact ? SPACE.xl : SPACE.xxl,
    marginTop: isCompact ? SPACE.xs : SPACE.xl,
  },
  button: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  toggle: { width: isCompact ? 68 : 96, backgroundColor: colors.accent },
  skip: { gap: 2, width: isCompact ? 56 : 68, backgroundColor: colors.control },
}));
