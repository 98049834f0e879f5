import type { AppServices, HttpFetch } from '../../src/services/appServices';
import { createFakeAudioFiles, createFakeAudioPlayer } from './fakeAudio';
import { createFakeClock } from './fakeClock';
import {
  createFakeConnectivity,
  createFakeDisplay,
  createFakeLifecycle,
  createFakeLocation,
  createFakePreferences,
} from './fakeDevice';
import {
  createFakeNotificationPermission,
  createFakeNotifier,
} from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';

const rejectRequest: HttpFetch = async url => {
  throw new TypeError(`Simulated network failure for ${url}.`);
};

/** A device whose clock reads the ISO instant `now`. */
export function createFakeServices(now: string, fetch = rejectRequest) {
  const clock = createFakeClock(Date.parse(now));
  return {
    build: {
      version: '1.0.0',
      builtAt: Date.parse('2020-01-01T00:00Z'),
      mosqueApiUrl: 'https://mosques.test',
    },
    clock,
    storage: createFakeStorage(),
    audioPlayer: createFakeAudioPlayer(),
    audioFiles: createFakeAudioFiles(),
    notifier: createFakeNotifier(),
    notificationPermission: createFakeNotificationPermission(),
    location: createFakeLocation(),
    connectivity: createFakeConnectivity(),
    lifecycle: createFakeLifecycle(),
    display: createFakeDisplay(),
    preferences: createFakePreferences(clock),
    fetch,
  } satisfies AppServices;
}
