import { version } from '../../package.json';
import type { AppServices } from '../../src/services/appServices';
import {
  createFakeNotificationPermission,
  createFakeNotifier,
} from '../../test/fakes/fakeNotifier';
import {
  createBrowserAudioFiles,
  createBrowserAudioPlayer,
} from './browserAudio';
import { createBrowserClock } from './browserClock';
import {
  browserConnectivity,
  browserDisplay,
  browserLifecycle,
  browserLocation,
  browserPreferences,
  browserStorage,
} from './browserDevice';

/** Vite forwards this path to the mosque API. */
export const PREVIEW_API_URL = `${location.origin}/api`;

export function createBrowserServices(startInstant: number) {
  return {
    build: {
      version,
      builtAt: Date.parse('2020-01-01T00:00Z'),
      mosqueApiUrl: PREVIEW_API_URL,
    },
    clock: createBrowserClock(startInstant),
    storage: browserStorage,
    audioPlayer: createBrowserAudioPlayer(),
    audioFiles: createBrowserAudioFiles(),
    notifier: createFakeNotifier(),
    notificationPermission: createFakeNotificationPermission(),
    location: browserLocation,
    connectivity: browserConnectivity,
    lifecycle: browserLifecycle,
    display: browserDisplay,
    preferences: browserPreferences,
    fetch: (url, options) => fetch(url, options),
  } satisfies AppServices;
}
