import './nativeModules';
import { createAudioPlayer } from '../../src/native/audio/createAudioPlayer';
import { createLifecycle } from '../../src/native/lifecycle';

jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/app data' },
}));
jest.mock('react-native/Libraries/Image/resolveAssetSource', () => ({
  __esModule: true,
  default: assetId => ({ uri: `resource_${assetId}` }),
}));

export const ADHAN_TRACK = {
  source: { kind: 'BUNDLED', recordingId: 'adhan' },
  title: 'Dhuhr',
};
export const DUA_TRACK = {
  source: { kind: 'BUNDLED', recordingId: 'dua' },
  title: 'Dua',
};

export const flushCommands = () => jest.advanceTimersByTimeAsync(0);

export function createNativePlayer() {
  const player = createAudioPlayer({ adhan: 1, dua: 2 }, createLifecycle());
  const events = [];
  player.subscribe(event => events.push(event));
  return { player, events };
}
