import { TrackType, type AddTrack } from 'react-native-track-player';
import type { AudioSource, AudioTrack } from '../../services/audioPlayer';
import { getImportedFilePath } from './audioFiles';

/** Metro asset ids by recording id. */
export type AudioAssets = Record<string, number>;

const HLS_URL_PATTERN = /\.m3u8($|[?#])/i;

function getSourceFields(source: AudioSource, assets: AudioAssets) {
  switch (source.kind) {
    case 'BUNDLED': {
      const assetId = assets[source.recordingId];
      if (assetId === undefined) {
        throw new Error(
          `Recording "${source.recordingId}" is not in this build.`,
        );
      }
      // Android finds a raw resource only from the asset id, not from its URI string.
      return { url: assetId };
    }
    case 'IMPORTED':
      return {
        url: encodeURI(`file://${getImportedFilePath(source.fileName)}`),
      };
    case 'REMOTE':
      return {
        url: source.url,
        isLiveStream: source.isLive,
        // Android does not detect HLS by itself.
        type: HLS_URL_PATTERN.test(source.url)
          ? TrackType.HLS
          : TrackType.Default,
      };
  }
}

export function createPlayerTrack(
  { source, title, artist }: AudioTrack,
  assets: AudioAssets,
): AddTrack {
  // `add` accepts an asset id as `url`, but the library's type narrows it to string.
  return { title, artist, ...getSourceFields(source, assets) } as AddTrack;
}
