import {
  createRecording,
  createScriptProject,
} from '../../support/scriptProject';

const VALID_URL = 'https://mosques.example.org/api';

let project;

const checkRelease = url =>
  project.runScript('scripts/checkRelease.ts', { MOSQUE_API_URL: url });

beforeEach(() => {
  project = createScriptProject();
  project.writeManifest([createRecording('first')]);
  project.writeOutput('first.m4a', 'first');
});
afterEach(() => project.remove());

test('passes with an https URL and every recording', async () => {
  await project.prepareAudio();
  expect(await checkRelease(VALID_URL)).toMatchObject({
    exitCode: 0,
    stderr: '',
  });
});

test.each([
  undefined,
  'http://mosques.example.org',
  'https://:443',
  'https://example.org?key=1',
])('fails for the URL %s', async url => {
  const { exitCode, stderr } = await checkRelease(url);
  expect(exitCode).toBe(1);
  expect(stderr).toContain('error: MOSQUE_API_URL must be an https URL');
});

test('fails for a corrupt recording, by name', async () => {
  project.writeOutput('first.m4a', 'fir');
  const { exitCode, stderr } = await checkRelease(VALID_URL);
  expect(exitCode).toBe(1);
  expect(stderr).toContain('error: Recording first is missing or corrupt.');
});

test('fails when the index omits a recording that is present', async () => {
  project.writeOutput('index.js', 'module.exports = {};');
  const { exitCode, stderr } = await checkRelease(VALID_URL);
  expect(exitCode).toBe(1);
  expect(stderr).toContain('index of the recordings is out of date');
});
