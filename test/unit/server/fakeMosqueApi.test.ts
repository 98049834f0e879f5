import {
  createFakeMosqueApi,
  SLOW_RESPONSE_DELAY_MS,
} from '../../../dev/mosque/fakeMosqueApi';

function sendRequest(switches, signal = new AbortController().signal) {
  const api = createFakeMosqueApi({ getMosques: () => [] });
  Object.assign(api.switches, switches);
  return api.fetch('https://mosques.test/mosques?q=nur', {
    headers: {},
    signal,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('"offline" fails like a network error', async () => {
  await expect(sendRequest({ offline: true })).rejects.toThrow(TypeError);
});

test('"refusing" answers 503', async () => {
  expect((await sendRequest({ refusing: true })).status).toBe(503);
});

test('"slow" answers after the delay', async () => {
  const onResponse = jest.fn();
  sendRequest({ slow: true }).then(onResponse);
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_DELAY_MS - 1);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});

test('an abort rejects a slow request and clears its timer', async () => {
  const controller = new AbortController();
  const response = sendRequest({ slow: true }, controller.signal);
  controller.abort();
  await expect(response).rejects.toMatchObject({ name: 'AbortError' });
  expect(jest.getTimerCount()).toBe(0);
});
