import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

export const LANGUAGES = readdirSync('src/i18n/locales', {
  withFileTypes: true,
})
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

export const readText = filePath => readFileSync(filePath, 'utf8');

/** Throws for malformed XML. Each element is an array, and attributes lose their prefix. */
export function readXml(filePath) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(filePath), true);
}

export function runReactNativeCli(...cliArguments) {
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    { encoding: 'utf8' },
  );
}
