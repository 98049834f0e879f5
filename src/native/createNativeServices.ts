import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '../services/appServices';
import { audioFiles } from './audio/audioFiles';
import { createAudioPlayer } from './audio/createAudioPlayer';
import type { AudioAssets } from './audio/playerTracks';
import { createBuildInfo, type BuildSettings } from './buildInfo';
import { createConnectivity } from './connectivity';
import { deviceLocation } from './deviceLocation';
import { devicePreferences } from './devicePreferences';
import { createDisplay } from './display';
import { createLifecycle } from './lifecycle';
import { notificationPermission, notifier } from './notifications';
import { createSystemClock } from './systemClock';

const CHIME_ASSETS: AudioAssets = {
  'chime-prayer': require('../../assets/audio/chimes/chime-prayer.wav'),
  'chime-suhoor': require('../../assets/audio/chimes/chime-suhoor.wav'),
  'chime-iftar': require('../../assets/audio/chimes/chime-iftar.wav'),
  'chime-iqamah': require('../../assets/audio/chimes/chime-iqamah.wav'),
};

/** Call once: the services keep their native subscriptions for the life of the process. */
export function createNativeServices(
  buildSettings: BuildSettings,
  recordingAssets: AudioAssets,
): AppServices {
  const storage = createAsyncStorage('manazil');
  const lifecycle = createLifecycle();
  const audioAssets = { ...CHIME_ASSETS, ...recordingAssets };
  return {
    build: createBuildInfo(buildSettings),
    clock: createSystemClock(),
    storage,
    audioPlayer: createAudioPlayer(audioAssets, lifecycle),
    audioFiles,
    notifier,
    notificationPermission,
    location: deviceLocation,
    connectivity: createConnectivity(),
    lifecycle,
    display: createDisplay(storage),
    preferences: devicePreferences,
    // React Native stores and sends cookies by default, and a cookie is an identifier.
    fetch: (url, options) => fetch(url, { ...options, credentials: 'omit' }),
  };
}
