import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../../../package.json';
import { readText, readXml, runReactNativeCli } from './projectFiles';

const NATIVE_LIBRARIES = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/build.gradle`),
);

const readPermissionNames = manifestPath =>
  (readXml(manifestPath).manifest[0]['uses-permission'] ?? []).map(
    permission => permission.name,
  );

test('every native library autolinks on both platforms', () => {
  const config = JSON.parse(runReactNativeCli('config'));
  const linkedNames = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(library => library.name);
  expect(linkedNames).toContain('react-native-device-brightness');
  expect(linkedNames).toEqual(NATIVE_LIBRARIES);
});

test.each(['android', 'ios'])(
  'codegen writes a header for each library spec on %s',
  platform => {
    const outputDirectory = mkdtempSync(
      path.join(tmpdir(), 'manazil-codegen-'),
    );
    runReactNativeCli(
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    );
    const outputPaths = readdirSync(outputDirectory, { recursive: true });
    rmSync(outputDirectory, { recursive: true });

    const headerPaths = outputPaths.filter(filePath => filePath.endsWith('.h'));
    const specNames = NATIVE_LIBRARIES.flatMap(
      name =>
        JSON.parse(readText(`node_modules/${name}/package.json`)).codegenConfig
          ?.name ?? [],
    );
    expect(specNames).toContain('rnscreens');
    expect(
      specNames.filter(
        name => !headerPaths.some(filePath => filePath.includes(name)),
      ),
    ).toEqual([]);
  },
);

test("the app's manifest keeps or removes each permission of a library's manifest", () => {
  const libraryPermissions = NATIVE_LIBRARIES.flatMap(name =>
    readPermissionNames(
      `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    ),
  );
  expect(
    readPermissionNames('android/app/src/main/AndroidManifest.xml'),
  ).toEqual(expect.arrayContaining(libraryPermissions));
});

test.each(readdirSync('patches'))('%s is for the pinned version', fileName => {
  const [name, version] = path.basename(fileName, '.patch').split('+');
  expect(dependencies[name]).toBe(version);
});
