// The sample mosques' audio is one loop of soft bell tones, repeated to any length.
import { PassThrough, type Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { WaveFile } from 'wavefile';

export const SAMPLE_AUDIO_PATH = '/dev/audio';

const SAMPLE_RATE_HZ = 8000;
const BYTES_PER_SECOND = SAMPLE_RATE_HZ * 2;
const TONE_FREQUENCIES_HZ = [262, 330, 392, 330, 294, 392, 330, 294];
const TONE_DURATION_SECONDS = 4;
const TONE_AMPLITUDE = 6000;
const MAX_RECORDING_DURATION_SECONDS = 3600;
const LIVE_DURATION_SECONDS = 24 * 3600;

const WAV_HEADER_SIZE = 44;
const RIFF_SIZE_OFFSET = 4;
const DATA_SIZE_OFFSET = 40;

function createLoop(): Buffer {
  const samples = TONE_FREQUENCIES_HZ.flatMap(frequency =>
    Array.from(
      { length: TONE_DURATION_SECONDS * SAMPLE_RATE_HZ },
      (_, index) => {
        const seconds = index / SAMPLE_RATE_HZ;
        const envelope =
          Math.min(1, seconds * 20) *
          (1 - seconds / TONE_DURATION_SECONDS) ** 3;
        return Math.round(
          TONE_AMPLITUDE *
            envelope *
            Math.sin(2 * Math.PI * frequency * seconds),
        );
      },
    ),
  );
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return Buffer.from(wave.toBuffer());
}

/** Returns the header of `loop` with the sizes of a file that lasts `durationSeconds`. */
function createHeader(loop: Buffer, durationSeconds: number): Buffer {
  const dataSize = durationSeconds * BYTES_PER_SECOND;
  const header = Buffer.from(loop.subarray(0, WAV_HEADER_SIZE));
  header.writeUInt32LE(dataSize + WAV_HEADER_SIZE - 8, RIFF_SIZE_OFFSET);
  header.writeUInt32LE(dataSize, DATA_SIZE_OFFSET);
  return header;
}

function createRecording(loop: Buffer, durationSeconds: number): Buffer {
  const file = Buffer.alloc(
    WAV_HEADER_SIZE + durationSeconds * BYTES_PER_SECOND,
  );
  createHeader(loop, durationSeconds).copy(file);
  return file.fill(loop.subarray(WAV_HEADER_SIZE), WAV_HEADER_SIZE);
}

/** Stays one loop ahead of playback. */
function createLiveStream(loop: Buffer): Readable {
  const samples = loop.subarray(WAV_HEADER_SIZE);
  const stream = new PassThrough();
  stream.write(
    Buffer.concat([
      createHeader(loop, LIVE_DURATION_SECONDS),
      samples,
      samples,
    ]),
  );
  const interval = setInterval(
    () => stream.write(samples),
    (samples.length / BYTES_PER_SECOND) * 1000,
  );
  return stream.on('close', () => clearInterval(interval));
}

/** Parses a Range header with one range. `end` is inclusive. */
function parseRange(header: string | undefined, size: number) {
  const [, start, end] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (start) {
    return {
      start: Number(start),
      end: Math.min(Number(end || size), size - 1),
    };
  }
  return end ? { start: Math.max(0, size - Number(end)), end: size - 1 } : null;
}

export function registerSampleAudio(server: FastifyInstance): void {
  const loop = createLoop();

  server.get(
    `${SAMPLE_AUDIO_PATH}/live.wav`,
    { compress: false },
    (_request, reply) => reply.type('audio/wav').send(createLiveStream(loop)),
  );

  server.get<{ Params: { seconds: string } }>(
    `${SAMPLE_AUDIO_PATH}/recordings/:seconds(^\\d+).wav`,
    { compress: false },
    (request, reply) => {
      const durationSeconds = Number(request.params.seconds);
      if (durationSeconds > MAX_RECORDING_DURATION_SECONDS) {
        return reply.callNotFound();
      }
      const file = createRecording(loop, durationSeconds);
      const range = parseRange(request.headers.range, file.length);
      reply.type('audio/wav').header('accept-ranges', 'bytes');
      if (!range) {
        return reply.send(file);
      }
      if (range.start > range.end) {
        return reply
          .code(416)
          .header('content-range', `bytes */${file.length}`)
          .send();
      }
      return reply
        .code(206)
        .header(
          'content-range',
          `bytes ${range.start}-${range.end}/${file.length}`,
        )
        .send(file.subarray(range.start, range.end + 1));
    },
  );
}
