/** Gradle and Xcode run this before they bundle a release. */
import { isPrepared, readManifest } from './audio/manifest';
import { isIndexCurrent } from './audio/recordingIndex';

const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s?#]+$/;

function findApiUrlErrors(): string[] {
  const url = process.env.MOSQUE_API_URL;
  if (url && HTTPS_BASE_URL_PATTERN.test(url) && URL.canParse(url)) {
    return [];
  }
  return [
    `MOSQUE_API_URL must be an https URL without a query, but it is ${url ? `"${url}"` : 'not set'}. See docs/releasing.md.`,
  ];
}

function findRecordingErrors(): string[] {
  const recordings = readManifest();
  const problems = recordings
    .filter(recording => !isPrepared(recording))
    .map(({ id }) => `Recording ${id} is missing or corrupt.`);
  if (problems.length === 0 && !isIndexCurrent(recordings)) {
    problems.push('The index of the recordings is out of date.');
  }
  return problems.map(problem => `${problem} Run \`npm run audio:prepare\`.`);
}

for (const message of [...findApiUrlErrors(), ...findRecordingErrors()]) {
  // Xcode lists a line with this prefix among the build's errors.
  console.error(`error: ${message}`);
  process.exitCode = 1;
}
