import { StackActions, useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { StateMessage } from '../../components/ui/StateMessage';
import { mosquePlaybackAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';
import { NowPlaying } from './NowPlaying';

export function PlayerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { audio } = useRuntime();
  const playback = useRecoilValue(mosquePlaybackAtom);

  function handleStop() {
    navigation.goBack();
    audio.stopMosqueAudio();
  }

  return (
    <Screen
      title={t('mosque.player.title')}
      headerEnd={
        playback && (
          <Button
            surface="plain"
            icon={CircleStop}
            label={t('common.stop')}
            onPress={handleStop}
            testID="player-stop"
          />
        )
      }
      testID="player-screen"
    >
      {playback ? (
        <NowPlaying playback={playback} />
      ) : (
        <StateMessage
          icon={Headphones}
          title={t('mosque.player.emptyTitle')}
          message={t('mosque.player.emptyMessage')}
          action={{
            label: t('mosque.archive.title'),
            onPress: () =>
              navigation.dispatch(StackActions.popTo('AudioArchive')),
          }}
        />
      )}
    </Screen>
  );
}
