/**
 * Fakes of the native halves of the device libraries, so that tests run each library's own
 * JavaScript. Import this module before anything that imports such a library.
 */
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

function createModule(methodNames) {
  const names = [...methodNames, 'addListener', 'removeListeners'];
  return Object.fromEntries(names.map(name => [name, jest.fn()]));
}

export const playerModule = createModule([
  'add',
  'getPlaybackState',
  'pause',
  'play',
  'reset',
  'retry',
  'seekTo',
  'setVolume',
  'setupPlayer',
  'updateOptions',
]);
export const notifeeModule = createModule([
  'createTriggerNotification',
  'getNotificationSettings',
  'requestPermission',
]);
export const locationModule = createModule([
  'getCurrentPosition',
  'requestAuthorization',
]);
export const brightnessModule = createModule([
  'getBrightnessLevel',
  'getSystemBrightnessLevel',
  'setBrightnessLevel',
]);
export const netInfoModule = createModule(['configure', 'getCurrentState']);

const MODULES = {
  TrackPlayerModule: playerModule,
  NotifeeApiModule: notifeeModule,
  RNFusedLocation: locationModule,
  RNDeviceBrightness: brightnessModule,
  RNCNetInfo: netInfoModule,
};
Object.assign(NativeModules, MODULES);

export function setPlatform(platform) {
  Platform.OS = platform;
}

export function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    listener(state);
  }
}

export function emitNativeEvent(name, payload?) {
  DeviceEventEmitter.emit(name, payload);
}

beforeEach(() => {
  for (const method of Object.values(MODULES).flatMap(Object.values)) {
    method.mockReset().mockResolvedValue(null);
  }
  playerModule.getPlaybackState.mockResolvedValue({ state: 'none' });
  netInfoModule.getCurrentState.mockResolvedValue({
    type: 'unknown',
    isConnected: null,
  });
  DeviceEventEmitter.removeAllListeners();
  AppState.addEventListener.mockClear();
  setAppState('active');
  setPlatform('ios');
});
