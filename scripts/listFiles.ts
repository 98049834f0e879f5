import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Recursive. Omits hidden files, such as Finder's .DS_Store. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && !entry.name.startsWith('.'))
    .map(entry => path.join(entry.parentPath, entry.name));
}
