import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { MosquePlayback } from '../../audio/mosqueAudio';
import { SkyChip } from '../../components/SkyChip';
import { IconButton } from '../../components/ui/IconButton';
import { useRuntime } from '../../state/runtimeContext';

interface MiniPlayerProps {
  playback: MosquePlayback;
  fontSize: number;
  buttonSize: number;
}

export function MiniPlayer({
  playback: { item, status },
  fontSize,
  buttonSize,
}: MiniPlayerProps) {
  const { t } = useTranslation();
  const { audio } = useRuntime();
  const navigation = useNavigation();
  const isActive = status === 'PLAYING' || status === 'BUFFERING';
  return (
    <>
      <SkyChip
        icon={status === 'ERROR' ? CircleAlert : AudioLines}
        label={item.title}
        isUserText
        fontSize={fontSize}
        onPress={() => navigation.navigate('Player')}
        testID="mini-player"
      />
      <IconButton
        icon={isActive ? Pause : Play}
        isFilled
        surface="sky"
        size={buttonSize}
        label={t(isActive ? 'common.pause' : 'common.play')}
        onPress={isActive ? audio.pauseMosqueAudio : audio.resumeMosqueAudio}
        testID="mini-player-toggle"
      />
      <IconButton
        icon={X}
        surface="sky"
        size={buttonSize}
        label={t('common.stop')}
        onPress={audio.stopMosqueAudio}
        testID="mini-player-stop"
      />
    </>
  );
}
