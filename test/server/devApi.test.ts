import { WaveFile } from 'wavefile';
import { createFakeServer } from '../../dev/mosque/createFakeServer';
import { createFakeMosqueApi } from '../../dev/mosque/fakeMosqueApi';
import { registerSampleAudio } from '../../dev/mosque/sampleAudio';

let server;
let url;

beforeEach(async () => {
  server = createFakeServer(createFakeMosqueApi({ getMosques: () => [] }));
  registerSampleAudio(server);
  url = await server.listen({ host: '127.0.0.1', port: 0 });
});
afterEach(() => server.close());

function putSwitches(switches) {
  return fetch(`${url}/dev/switches`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(switches),
  });
}

const fetchRecording = (headers = {}) =>
  fetch(`${url}/dev/audio/recordings/90.wav`, { headers });
const readBytes = async response => Buffer.from(await response.arrayBuffer());

test('a PUT changes only the switches that it names', async () => {
  await putSwitches({ slow: true });
  await putSwitches({ refusing: true });
  expect(await (await fetch(`${url}/dev/switches`)).json()).toEqual({
    slow: true,
    offline: false,
    refusing: true,
  });
});

test('an unknown switch is refused', async () => {
  expect((await putSwitches({ fast: true })).status).toBe(400);
});

test('"offline" closes the connection without a response', async () => {
  await putSwitches({ offline: true });
  await expect(fetch(`${url}/mosques?q=nur`)).rejects.toThrow('fetch failed');
});

test('a recording is a WAV file of the duration in its URL', async () => {
  const wave = new WaveFile(await readBytes(await fetchRecording()));
  expect(wave.data.samples.length / wave.fmt.byteRate).toBe(90);
});

test.each([
  ['bytes=1000-1999', 1000, 2000],
  ['bytes=1440000-', 1_440_000, 1_440_044],
  ['bytes=-44', 1_440_000, 1_440_044],
])('a recording serves the range %s', async (range, start, end) => {
  const file = await readBytes(await fetchRecording());
  const response = await fetchRecording({ range });
  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe(
    `bytes ${start}-${end - 1}/${file.length}`,
  );
  expect(await readBytes(response)).toEqual(file.subarray(start, end));
});

test('a range past the end of a recording gets a 416', async () => {
  expect((await fetchRecording({ range: 'bytes=9999999-' })).status).toBe(416);
});

test('the live stream starts at once and has no length', async () => {
  const response = await fetch(`${url}/dev/audio/live.wav`);
  const reader = response.body.getReader();
  const { value } = await reader.read();
  await reader.cancel();
  expect(Buffer.from(value).toString('ascii', 0, 4)).toBe('RIFF');
  expect(response.headers.get('content-length')).toBeNull();
});
