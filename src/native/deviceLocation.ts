import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';
import type {
  DeviceLocation,
  LocationFailure,
  LocationResult,
} from '../services/appServices';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

const ANDROID_PERMISSION_RESULTS = {
  granted: 'GRANTED',
  denied: 'DENIED',
  never_ask_again: 'BLOCKED',
} as const;

// iOS prompts only once, so each denial is final.
const IOS_PERMISSION_RESULTS = {
  granted: 'GRANTED',
  denied: 'BLOCKED',
  restricted: 'BLOCKED',
  disabled: 'UNAVAILABLE',
} as const;

async function requestPermission(): Promise<'GRANTED' | LocationFailure> {
  if (Platform.OS === 'android') {
    const result = await PermissionsAndroid.request(
      'android.permission.ACCESS_COARSE_LOCATION',
    );
    return ANDROID_PERMISSION_RESULTS[result];
  }
  const result = await Geolocation.requestAuthorization('whenInUse');
  return IOS_PERMISSION_RESULTS[result];
}

function getFailure(errorCode: PositionError): LocationFailure {
  switch (errorCode) {
    case PositionError.PERMISSION_DENIED:
      return 'DENIED';
    case PositionError.TIMEOUT:
      return 'TIMED_OUT';
    default:
      return 'UNAVAILABLE';
  }
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'FOUND', latitude, longitude }),
      error => resolve({ status: getFailure(error.code) }),
      {
        accuracy: { android: 'balanced', ios: 'kilometer' },
        // Fire tablets have no Play services.
        forceLocationManager: true,
        // Both default to infinity.
        timeout: 20 * SECOND_MS,
        maximumAge: 10 * MINUTE_MS,
      },
    ),
  );
}

export const deviceLocation: DeviceLocation = {
  async requestPosition() {
    try {
      const status = await requestPermission();
      return status === 'GRANTED' ? await readPosition() : { status };
    } catch (error) {
      console.warn('The location request failed.', error);
      return { status: 'UNAVAILABLE' };
    }
  },
};
