import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Platform } from 'react-native';
import DeviceBrightness from 'react-native-device-brightness';
import type { Display, KeyValueStorage } from '../services/appServices';
import { createTaskQueue } from '../services/taskQueue';

type BrightnessControl = Omit<Display, 'setKeepAwake'>;

const NO_WINDOW_OVERRIDE = -1;
const USER_BRIGHTNESS_KEY = 'userBrightness';

/** Android overrides the brightness of the app's window only. */
const windowBrightness: BrightnessControl = {
  async dimBrightness(level) {
    const userLevel = await DeviceBrightness.getSystemBrightnessLevel();
    DeviceBrightness.setBrightnessLevel(
      level < userLevel ? level : NO_WINDOW_OVERRIDE,
    );
  },
  maximizeBrightness: async () => DeviceBrightness.setBrightnessLevel(1),
  restoreBrightness: async () =>
    DeviceBrightness.setBrightnessLevel(NO_WINDOW_OVERRIDE),
};

/** iOS changes the system's brightness, so the user's level is stored to outlive a crash. */
function createSystemBrightness(storage: KeyValueStorage): BrightnessControl {
  let savedLevel: number | null = null;

  function reportStorageFailure(error: unknown): null {
    console.warn(`Storage access to "${USER_BRIGHTNESS_KEY}" failed.`, error);
    return null;
  }

  async function readStoredLevel(): Promise<number | null> {
    const text = await storage
      .getItem(USER_BRIGHTNESS_KEY)
      .catch(reportStorageFailure);
    const level = Number.parseFloat(text ?? '');
    return level >= 0 && level <= 1 ? level : null;
  }

  async function saveUserLevel(): Promise<number> {
    if (savedLevel === null) {
      savedLevel =
        (await readStoredLevel()) ??
        (await DeviceBrightness.getBrightnessLevel());
      await storage
        .setItem(USER_BRIGHTNESS_KEY, String(savedLevel))
        .catch(reportStorageFailure);
    }
    return savedLevel;
  }

  return {
    async dimBrightness(level) {
      const userLevel = await saveUserLevel();
      DeviceBrightness.setBrightnessLevel(Math.min(level, userLevel));
    },
    async maximizeBrightness() {
      await saveUserLevel();
      DeviceBrightness.setBrightnessLevel(1);
    },
    async restoreBrightness() {
      const userLevel = savedLevel ?? (await readStoredLevel());
      if (userLevel !== null) {
        DeviceBrightness.setBrightnessLevel(userLevel);
        savedLevel = null;
        await storage
          .removeItem(USER_BRIGHTNESS_KEY)
          .catch(reportStorageFailure);
      }
    },
  };
}

function setKeepAwake(isEnabled: boolean): void {
  // Under an iOS system alert the app is inactive but on screen. An alert that
  // nobody dismisses must not let the device lock.
  if (isEnabled || AppState.currentState === 'inactive') {
    activateKeepAwake();
  } else {
    deactivateKeepAwake();
  }
}

export function createDisplay(storage: KeyValueStorage): Display {
  const enqueue = createTaskQueue();
  const control =
    Platform.OS === 'android'
      ? windowBrightness
      : createSystemBrightness(storage);
  return {
    setKeepAwake,
    dimBrightness: level => enqueue(() => control.dimBrightness(level)),
    maximizeBrightness: () => enqueue(control.maximizeBrightness),
    restoreBrightness: () => enqueue(control.restoreBrightness),
  };
}
