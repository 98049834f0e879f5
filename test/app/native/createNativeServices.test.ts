import {
  emitNativeEvent,
  setAppState,
  setPlatform,
} from '../../support/nativeModules';
import { createNativeServices } from '../../../src/native/createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-file-access', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('../../../assets/audio/chimes/chime-prayer.wav', () => 1);
jest.mock('../../../assets/audio/chimes/chime-suhoor.wav', () => 2);
jest.mock('../../../assets/audio/chimes/chime-iftar.wav', () => 3);
jest.mock('../../../assets/audio/chimes/chime-iqamah.wav', () => 4);
jest.useFakeTimers();

async function createServices(mosqueApiUrl = null) {
  const services = createNativeServices(
    { version: '1.0.0', builtAt: 1, mosqueApiUrl },
    { 'asim-javed': 5 },
  );
  await jest.advanceTimersByTimeAsync(0);
  return services;
}

function setNetwork(type) {
  emitNativeEvent('netInfo.networkStatusDidChange', {
    type,
    isConnected: type !== 'none',
  });
}

beforeEach(() => {
  global.fetch = jest.fn().mockResolvedValue({ status: 204 });
});

test.each([
  ['chime-prayer', true],
  ['asim-javed', true],
  ['shalqar', false],
])(
  'hasRecording(%s) is %s with one prepared recording',
  async (recordingId, expected) => {
    const { audioPlayer } = await createServices();
    expect(audioPlayer.hasRecording(recordingId)).toBe(expected);
  },
);

test.each([
  ['ios', 'https://example.org/api/', 'https://example.org/api'],
  ['ios', null, 'http://127.0.0.1:4000'],
  ['android', null, 'http://10.0.2.2:4000'],
])(
  'on %s the API setting %s gives %s',
  async (platform, setting, expectedUrl) => {
    setPlatform(platform);
    expect((await createServices(setting)).build.mosqueApiUrl).toBe(
      expectedUrl,
    );
  },
);

test('requests carry no cookies', async () => {
  const services = await createServices();
  await services.fetch('https://example.org', { headers: {} });
  expect(fetch).toHaveBeenCalledWith('https://example.org', {
    headers: {},
    credentials: 'omit',
  });
});

test('watching connectivity sends no request', async () => {
  await createServices();
  setNetwork('wifi');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetch).not.toHaveBeenCalled();
});

test('an unknown network state counts as connected', async () => {
  expect((await createServices()).connectivity.isConnected()).toBe(true);
});

test('connectivity reports only changes', async () => {
  const listener = jest.fn();
  (await createServices()).connectivity.subscribe(listener);
  ['wifi', 'none', 'cellular', 'wifi'].forEach(setNetwork);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the foreground ends at the inactive state', async () => {
  const listener = jest.fn();
  (await createServices()).lifecycle.subscribe(listener);
  setAppState('inactive');
  expect(listener.mock.calls).toEqual([[false]]);
});

test('the UTC offset is in minutes east', async () => {
  const { preferences } = await createServices();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);
  expect(preferences.getUtcOffsetMinutes()).toBe(330);
});
