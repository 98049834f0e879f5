import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { computeSha256 } from '../../../scripts/audio/manifest';
import {
  createRecording,
  createScriptProject,
} from '../../support/scriptProject';

let project;

beforeEach(() => {
  project = createScriptProject();
  project.writeManifest([createRecording('first')]);
});
afterEach(() => project.remove());

test('copies a recording and lists it in the index', async () => {
  project.writeSource('first.m4a', 'first');
  await project.prepareAudio();
  expect(String(project.readOutput('first.m4a'))).toBe('first');
  expect(String(project.readOutput('index.js'))).toContain(
    "'first': require('./first.m4a')",
  );
});

test('names an unavailable recording, and still succeeds', async () => {
  const { exitCode, stderr } = await project.prepareAudio();
  expect(exitCode).toBe(0);
  expect(stderr).toContain('Missing recording first');
  expect(String(project.readOutput('index.js'))).not.toContain('first');
});

test('refuses a source with another checksum', async () => {
  project.writeSource('first.m4a', 'altered');
  const { stderr } = await project.prepareAudio();
  expect(stderr).toContain(`expected ${createRecording('first').sha256}`);
  expect(project.listOutput()).toEqual(['index.js']);
});

test('keeps a prepared recording when its source is gone', async () => {
  project.writeOutput('first.m4a', 'first');
  expect((await project.prepareAudio()).stdout).toContain('1 of 1 recordings');
});

test('replaces a corrupt recording', async () => {
  project.writeOutput('first.m4a', 'fir');
  project.writeSource('first.m4a', 'first');
  await project.prepareAudio();
  expect(String(project.readOutput('first.m4a'))).toBe('first');
});

test.each([
  ['a corrupt recording that it cannot replace', 'first.m4a'],
  ['a file that the manifest does not list', 'obsolete.m4a'],
])('removes %s', async (_, fileName) => {
  project.writeOutput(fileName, 'content');
  await project.prepareAudio();
  expect(project.listOutput()).toEqual(['index.js']);
});

test('an invalid manifest fails by field name and removes nothing', async () => {
  project.writeOutput('first.m4a', 'first');
  project.writeManifest([createRecording('first', { sha256: 'abc' })]);
  const { exitCode, stderr } = await project.prepareAudio();
  expect(exitCode).toBe(1);
  expect(stderr).toContain('[0].sha256');
  expect(project.listOutput()).toEqual(['first.m4a']);
});

test('cuts an excerpt to a mono WAV with fades', async () => {
  // 8 kHz stereo: 1 s of silence, then 1 s of a sine of amplitude 0.8 on the left.
  const oggBytes = readFileSync(path.join(__dirname, 'leftChannelTone.ogg'));
  project.writeSource('tone.ogg', oggBytes);
  project.writeManifest([
    createRecording('tone', {
      fileName: 'tone.ogg',
      sha256: computeSha256(oggBytes),
      excerpt: {
        startSec: 1.1,
        endSec: 1.9,
        sha256:
          '87a20e7aeb741d6cf573cb161e0b03ec8b68dbb302f343b2d1de1cffb3397361',
      },
    }),
  ]);

  await project.prepareAudio();

  const wav = new WaveFile(project.readOutput('tone.wav'));
  const samples = Array.from(wav.getSamples());
  expect(wav.fmt).toMatchObject({ numChannels: 1, sampleRate: 8000 });
  expect(samples).toHaveLength(6400);
  expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
  expect(Math.max(...samples) / 32_767).toBeCloseTo(0.4, 1);
});

describe('downloads', () => {
  const handleRequest = jest.fn();
  const server = createServer(handleRequest);

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));
  beforeEach(() => {
    handleRequest
      .mockReset()
      .mockImplementation((_, response) => response.end('first'));
    const downloadUrl = `http://127.0.0.1:${server.address().port}/first.m4a`;
    project.writeManifest([createRecording('first', { downloadUrl })]);
  });

  test('a recording is downloaded once', async () => {
    await project.prepareAudio({});
    await project.prepareAudio({});
    expect(String(project.readOutput('first.m4a'))).toBe('first');
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  test('AUDIO_SOURCE_DIRECTORY prevents every request', async () => {
    await project.prepareAudio({ AUDIO_SOURCE_DIRECTORY: 'empty' });
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test.each([
    ['an error status', response => response.writeHead(404).end(), 'HTTP 404'],
    ["a captive portal's page", response => response.end('<html>'), 'SHA-256'],
    ['a dropped connection', response => response.destroy(), 'fetch failed'],
  ])(
    '%s is reported and leaves no file',
    async (_name, sendResponse, expectedMessage) => {
      handleRequest.mockImplementation((_, response) => sendResponse(response));
      const { exitCode, stderr } = await project.prepareAudio({});
      expect(exitCode).toBe(0);
      expect(stderr).toContain(expectedMessage);
      expect(project.listOutput()).toEqual(['index.js']);
    },
  );
});
