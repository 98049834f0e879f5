import { createReadStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { getErrorMessage, InputError } from '../inputError';

export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_SIZE_MB = 2;

/**
 * Reads a file that an operator named. npm runs scripts in the project's root, so a
 * relative `filePath` resolves against INIT_CWD, the directory that npm was called from.
 */
export async function readInputFile(filePath: string): Promise<Buffer> {
  const maxSize = MAX_FILE_SIZE_MB * MEGABYTE;
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  // `end` is inclusive, so an oversize file yields one byte more than the limit.
  const bytes = await buffer(
    createReadStream(absolutePath, { end: maxSize }),
  ).catch(error => {
    throw new InputError(`Cannot read ${filePath}: ${getErrorMessage(error)}`);
  });
  if (bytes.length > maxSize) {
    throw new InputError(
      `${filePath} exceeds the limit of ${MAX_FILE_SIZE_MB} MB.`,
    );
  }
  return bytes;
}
