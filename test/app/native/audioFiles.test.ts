import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { pick } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import {
  audioFiles,
  getImportedFilePath,
} from '../../../src/native/audio/audioFiles';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: { audio: 'audio/*' },
}));

// As on Android, mkdir rejects for an existing path and unlink for a missing one.
jest.mock('react-native-file-access', () => {
  const fs = require('node:fs');
  return {
    Dirs: {},
    FileSystem: {
      cp: jest.fn(fs.promises.copyFile),
      exists: async path => fs.existsSync(path),
      mkdir: fs.promises.mkdir,
      stat: fs.promises.stat,
      unlink: path => fs.promises.rm(path, { recursive: true }),
    },
  };
});

function importContent(name, content = 'audio') {
  const uri = `${Dirs.DocumentDir}/source`;
  writeFileSync(uri, content);
  return audioFiles.importFile({ uri, name, sizeBytes: null });
}

const listImportedFiles = () => readdirSync(getImportedFilePath(''));

beforeEach(() => {
  Dirs.DocumentDir = mkdtempSync(`${tmpdir()}/manazil-documents-`);
});
afterEach(() => rmSync(Dirs.DocumentDir, { recursive: true }));

test('returns the picked file', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'a.mp3', size: 5 }]);
  expect(await audioFiles.pickFile()).toEqual({
    uri: 'content://1',
    name: 'a.mp3',
    sizeBytes: 5,
  });
});

test('a cancelled picker resolves with null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await audioFiles.pickFile()).toBeNull();
});

test('any other picker error rejects', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValue(error);
  await expect(audioFiles.pickFile()).rejects.toBe(error);
});

test('measures the copy when the provider reports no size', async () => {
  expect((await importContent('a.mp3', '1234567')).sizeBytes).toBe(7);
});

test('a second file of the same name does not replace the first', async () => {
  const { fileName } = await importContent('a.mp3', 'first');
  await importContent('a.mp3', 'second');
  expect(readFileSync(getImportedFilePath(fileName), 'utf8')).toBe('first');
});

test.each([
  ['أذان #1 (100%).MP3', /^[\d-]+\.mp3$/],
  ['Fajr 1/2.m4a', /^[\d-]+\.m4a$/],
  ['adhan', /^[\d-]+$/],
])(
  'stores %s under a name that is safe in a URL',
  async (name, expectedPattern) => {
    expect((await importContent(name)).fileName).toMatch(expectedPattern);
  },
);

test('a failed copy leaves no partial file', async () => {
  FileSystem.cp.mockImplementationOnce(async (_, targetPath) => {
    writeFileSync(targetPath, 'partial');
    throw new Error('Disk full.');
  });
  await expect(importContent('a.mp3')).rejects.toThrow('Disk full.');
  expect(listImportedFiles()).toEqual([]);
});

test('removeFile removes only its file, and can be repeated', async () => {
  const first = await importContent('a.mp3');
  const second = await importContent('b.mp3');
  await audioFiles.removeFile(first.fileName);
  await audioFiles.removeFile(first.fileName);
  expect(listImportedFiles()).toEqual([second.fileName]);
});

test('an import after removeAllFiles is the only file', async () => {
  await importContent('a.mp3');
  await audioFiles.removeAllFiles();
  const { fileName } = await importContent('b.mp3');
  expect(listImportedFiles()).toEqual([fileName]);
});
