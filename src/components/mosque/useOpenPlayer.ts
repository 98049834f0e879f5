import { useNavigation } from '@react-navigation/native';
import type { MosqueAudioItem } from '../../audio/mosqueAudio';
import { useRuntime } from '../../state/runtimeContext';

/** Returns a function that plays an item in the Player. The current item keeps its position. */
export function useOpenPlayer() {
  const { audio } = useRuntime();
  const navigation = useNavigation();
  return (item: MosqueAudioItem) => {
    const currentItem = audio.mosquePlayback.get()?.item;
    if (currentItem?.id === item.id && currentItem.url === item.url) {
      audio.resumeMosqueAudio();
    } else {
      audio.playMosqueAudio(item);
    }
    navigation.navigate('Player');
  };
}
