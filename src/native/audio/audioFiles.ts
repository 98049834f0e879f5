import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { uniqueId } from 'lodash-es';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { AudioFiles } from '../../services/audioPlayer';

const getImportDirectory = () => `${Dirs.DocumentDir}/imported-audio`;

export function getImportedFilePath(fileName: string): string {
  return `${getImportDirectory()}/${fileName}`;
}

/** Keeps only the extension of `sourceName`, from which iOS infers the format. */
function createFileName(sourceName: string): string {
  const extension = /\.[a-z0-9]{1,5}$/.exec(sourceName.toLowerCase())?.[0];
  return `${Date.now()}-${uniqueId()}${extension ?? ''}`;
}

async function removeIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

export const audioFiles: AudioFiles = {
  async pickFile() {
    try {
      const [file] = await pick({ type: types.audio });
      return { uri: file.uri, name: file.name ?? '', sizeBytes: file.size };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  async importFile(file) {
    // On Android, mkdir rejects for an existing directory.
    if (!(await FileSystem.exists(getImportDirectory()))) {
      await FileSystem.mkdir(getImportDirectory());
    }
    const fileName = createFileName(file.name);
    const path = getImportedFilePath(fileName);
    try {
      await FileSystem.cp(file.uri, path);
      const { size } = await FileSystem.stat(path);
      return { fileName, sizeBytes: size };
    } catch (error) {
      await removeIfPresent(path);
      throw error;
    }
  },

  removeFile: fileName => removeIfPresent(getImportedFilePath(fileName)),
  removeAllFiles: () => removeIfPresent(getImportDirectory()),
};
