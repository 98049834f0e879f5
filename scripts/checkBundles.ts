/** Builds both release bundles, compiles them with hermesc, and checks what they contain. */
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  CHIMES_DIRECTORY,
  computeSha256,
  getOutputPath,
  isPrepared,
  readManifest,
} from './audio/manifest';
import { findBundleErrors, formatMegabytes } from './bundleRules';
import { listFiles } from './listFiles';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface BundlePaths {
  script: string;
  sourceMap: string;
  bytecode: string;
  assets: string;
}

function runOrExit(command: string, commandArguments: string[]): void {
  const { status, error } = spawnSync(command, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (status !== 0) {
    console.error(error?.message ?? `${command} exited with status ${status}.`);
    process.exit(1);
  }
}

function buildBundle(platform: string): BundlePaths {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const paths = {
    script: path.join(directory, 'index.bundle'),
    sourceMap: path.join(directory, 'index.bundle.map'),
    bytecode: path.join(directory, 'index.hbc'),
    assets: path.join(directory, 'assets'),
  };
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(paths.assets, { recursive: true });

  // Gradle and Xcode also leave minification to hermesc.
  runOrExit(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${paths.script}`,
    `--sourcemap-output=${paths.sourceMap}`,
    `--assets-dest=${paths.assets}`,
  ]);
  runOrExit(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BINARIES[process.platform]}`,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      paths.bytecode,
      paths.script,
    ],
  );
  return paths;
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => path.relative('.', source));
}

/** Compares by content, because each platform renames its assets. */
function findMissingFiles(
  filePaths: string[],
  assetsDirectory: string,
): string[] {
  const hashFile = (filePath: string) => computeSha256(readFileSync(filePath));
  const assetHashes = new Set(listFiles(assetsDirectory).map(hashFile));
  return filePaths.filter(filePath => !assetHashes.has(hashFile(filePath)));
}

const audioPaths = [
  ...listFiles(CHIMES_DIRECTORY),
  ...readManifest().filter(isPrepared).map(getOutputPath),
];

for (const platform of ['android', 'ios']) {
  const paths = buildBundle(platform);
  const summary = {
    bytecodeBytes: statSync(paths.bytecode).size,
    sourcePaths: readSourcePaths(paths.sourceMap),
    missingAudioPaths: findMissingFiles(audioPaths, paths.assets),
  };
  console.log(
    `${platform}: ${formatMegabytes(summary.bytecodeBytes)} of Hermes bytecode, ` +
      `${summary.sourcePaths.length} modules, ` +
      `${audioPaths.length - summary.missingAudioPaths.length} audio files`,
  );
  for (const message of findBundleErrors(summary)) {
    console.error(`${platform}: ${message}`);
    process.exitCode = 1;
  }
}
