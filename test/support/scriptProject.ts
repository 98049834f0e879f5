import { execFile } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  computeSha256,
  RECORDINGS_DIRECTORY,
} from '../../scripts/audio/manifest';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

/** A manifest entry whose file's content is its id. */
export function createRecording(id, overrides = {}) {
  return {
    id,
    fileName: `${id}.m4a`,
    downloadUrl: `data:,${id}`,
    sha256: computeSha256(Buffer.from(id)),
    ...overrides,
  };
}

/** A temporary project directory in which the repository's scripts run. */
export function createScriptProject() {
  const root = mkdtempSync(path.join(tmpdir(), 'manazil-project-'));
  const getOutputPath = (fileName = '') =>
    path.join(root, RECORDINGS_DIRECTORY, fileName);

  function writeFile(relativePath, content) {
    const filePath = path.join(root, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }

  function runScript(scriptPath, variables) {
    const scriptArguments = [
      path.join(REPOSITORY_ROOT, 'node_modules/.bin/tsx'),
      path.join(REPOSITORY_ROOT, scriptPath),
    ];
    const options = {
      cwd: root,
      env: { PATH: process.env.PATH, ...variables },
    };
    return new Promise(resolve =>
      execFile(
        process.execPath,
        scriptArguments,
        options,
        (error, stdout, stderr) =>
          resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
      ),
    );
  }

  return {
    runScript,
    prepareAudio: (variables = { AUDIO_SOURCE_DIRECTORY: 'source' }) =>
      runScript('scripts/audio/prepareAudio.ts', variables),
    writeManifest: recordings =>
      writeFile('assets/audio/manifest.json', JSON.stringify(recordings)),
    writeSource: (fileName, content) =>
      writeFile(`source/${fileName}`, content),
    writeOutput: (fileName, content) =>
      writeFile(`${RECORDINGS_DIRECTORY}/${fileName}`, content),
    readOutput: fileName => readFileSync(getOutputPath(fileName)),
    listOutput: () =>
      existsSync(getOutputPath()) ? readdirSync(getOutputPath()) : [],
    remove: () => rmSync(root, { recursive: true }),
  };
}
