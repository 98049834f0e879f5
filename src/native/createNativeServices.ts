import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '../services/appServices';
import { audioFiles } from './audio/audioFiles';
import { createAudioPlayer } from './audio/createAudioPlayer';
import { CHIME_ASSETS, type AudioAssets } from './audio/playerTracks';
import { createBuildInfo, type BuildSettings } from './buildInfo';
import { createConnectivity } from './connectivity';
import { deviceLocation } from './deviceLocation';
import { devicePreferences } from './devicePreferences';
import { createDisplay } from './display';
import { createLifecycle } from './lifecycle';
import { notificationPermission, notifier } from './notifications';
import { createSystemClock } from './systemClock';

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
