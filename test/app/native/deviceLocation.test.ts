import { locationModule, setPlatform } from '../../support/nativeModules';
import { PermissionsAndroid } from 'react-native';
import { deviceLocation } from '../../../src/native/deviceLocation';

function setPermissionResult(result) {
  locationModule.requestAuthorization.mockResolvedValue(result);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
}

beforeEach(() => {
  setPermissionResult('granted');
  locationModule.getCurrentPosition.mockImplementation((_, onSuccess) =>
    onSuccess({ coords: { latitude: 52.48, longitude: -1.9, accuracy: 2000 } }),
  );
});

test.each(['android', 'ios'])('finds the position on %s', async platform => {
  setPlatform(platform);
  expect(await deviceLocation.requestPosition()).toEqual({
    status: 'FOUND',
    latitude: 52.48,
    longitude: -1.9,
  });
});

test('asks with a timeout and without Play services', async () => {
  await deviceLocation.requestPosition();
  const [[options]] = locationModule.getCurrentPosition.mock.calls;
  expect(options).toMatchObject({
    forceLocationManager: true,
    timeout: 20_000,
  });
});

test.each([
  ['android', 'denied', 'DENIED'],
  ['android', 'never_ask_again', 'BLOCKED'],
  ['ios', 'denied', 'BLOCKED'],
  ['ios', 'restricted', 'BLOCKED'],
  ['ios', 'disabled', 'UNAVAILABLE'],
])('on %s the permission result %s is %s', async (platform, result, status) => {
  setPlatform(platform);
  setPermissionResult(result);
  expect(await deviceLocation.requestPosition()).toEqual({ status });
});

test.each([
  [1, 'DENIED'],
  [2, 'UNAVAILABLE'],
  [3, 'TIMED_OUT'],
  [-1, 'UNAVAILABLE'],
])('the error code %i is %s', async (code, status) => {
  locationModule.getCurrentPosition.mockImplementation(
    (_options, _onSuccess, onError) => onError({ code }),
  );
  expect(await deviceLocation.requestPosition()).toEqual({ status });
});

test('a rejected permission request is UNAVAILABLE', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  locationModule.requestAuthorization.mockRejectedValue(new Error('Failed.'));
  expect(await deviceLocation.requestPosition()).toEqual({
    status: 'UNAVAILABLE',
  });
});
