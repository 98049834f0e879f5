import type { MosqueDetails, Recording } from '../../contract/mosque';
import type { MosqueAudioItem } from '../audio/mosqueAudio';

export function createRecordingItem(
  { audioUrl, ...recording }: Recording,
  mosqueName: string,
): MosqueAudioItem {
  return { ...recording, mosqueName, url: audioUrl, isLive: false };
}

/** Returns null when the mosque has no live stream. */
export function createLiveItem(
  { id, name, liveStreamUrl }: MosqueDetails,
  title: string,
): MosqueAudioItem | null {
  if (!liveStreamUrl) {
    return null;
  }
  return {
    id,
    title,
    mosqueName: name,
    url: liveStreamUrl,
    isLive: true,
    durationSec: null,
    recordedAt: null,
  };
}
