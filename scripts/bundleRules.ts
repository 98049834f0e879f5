export const BYTECODE_LIMIT_BYTES = 8_000_000;

const DEVELOPMENT_SOURCE_PATTERN = /^(bench|dev|scripts|server|test)[\\/]/;

export interface BundleSummary {
  bytecodeBytes: number;
  /** The source map's entries, relative to the project root. */
  sourcePaths: string[];
  /** Audio files of this checkout that have no identical copy among the bundle's assets. */
  missingAudioPaths: string[];
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

export function findBundleErrors(summary: BundleSummary): string[] {
  const errors = [
    ...summary.sourcePaths
      .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
      .map(sourcePath => `${sourcePath} is in the bundle, but must not ship.`),
    ...summary.missingAudioPaths.map(
      audioPath => `${audioPath} is not among the bundle's assets.`,
    ),
  ];
  if (summary.bytecodeBytes >= BYTECODE_LIMIT_BYTES) {
    errors.push(
      `The bytecode takes ${formatMegabytes(summary.bytecodeBytes)}, and must stay under ${formatMegabytes(BYTECODE_LIMIT_BYTES)}.`,
    );
  }
  return errors;
}
