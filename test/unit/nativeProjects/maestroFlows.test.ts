import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseAllDocuments, visit } from 'yaml';
import { listFiles } from '../../../scripts/listFiles';
import { readText } from './projectFiles';

const FLOW_PATHS = listFiles('.maestro');
const APP_SOURCE = listFiles('src')
  .filter(filePath => filePath.endsWith('.tsx'))
  .map(readText)
  .join('\n');
const TEST_ID_PREFIXES = APP_SOURCE.match(/(?<=`)[a-z-]+-(?=\$\{)/g);

/** Throws for malformed YAML. */
function readValues(flowPath, key) {
  const values = [];
  for (const document of parseAllDocuments(readText(flowPath))) {
    if (document.errors.length > 0) {
      throw document.errors[0];
    }
    visit(document, {
      Pair(_, pair) {
        if (pair.key.value === key) {
          values.push(pair.value.value);
        }
      },
    });
  }
  return values;
}

/** Pickers and steppers append an option or a direction to the testID that they receive. */
function isDefinedTestId(testId) {
  const baseId = testId.replace(/-([A-Z_]+|increase|decrease)$/, '');
  return (
    new RegExp(`['"]${baseId}['"]`).test(APP_SOURCE) ||
    TEST_ID_PREFIXES.some(prefix => testId.startsWith(prefix))
  );
}

test.each(FLOW_PATHS)('%s uses only testIDs that the app defines', flowPath => {
  expect(
    readValues(flowPath, 'id').filter(testId => !isDefinedTestId(testId)),
  ).toEqual([]);
});

test('every included flow exists', () => {
  const includedPaths = FLOW_PATHS.flatMap(flowPath =>
    readValues(flowPath, 'runFlow').map(relativePath =>
      path.join(path.dirname(flowPath), relativePath),
    ),
  );
  expect(includedPaths).toContain('.maestro/steps/link-mosque.yaml');
  expect(includedPaths.filter(filePath => !existsSync(filePath))).toEqual([]);
});
