import { existsSync } from 'node:fs';
import path from 'node:path';
import { difference } from 'lodash-es';
import { listFiles } from '../../../scripts/listFiles';
import { LANGUAGES, readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_PATHS = listFiles(`${MAIN_DIRECTORY}/res`);

const [manifest] = readXml(MANIFEST_PATH).manifest;
const [application] = manifest.application;
const [activity] = application.activity;

/** Returns the `@type/name` of each resource that a file defines. */
function readDefinitions(filePath) {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${path.parse(filePath).name}`];
  }
  return Object.entries(readXml(filePath).resources[0]).flatMap(
    ([type, elements]) => elements.map(element => `@${type}/${element.name}`),
  );
}

test('every referenced resource is defined', () => {
  const references = [MANIFEST_PATH, ...RESOURCE_PATHS]
    .filter(filePath => filePath.endsWith('.xml'))
    .flatMap(
      filePath => JSON.stringify(readXml(filePath)).match(/@\w+\/\w+/g) ?? [],
    )
    // AppCompat defines these.
    .filter(reference => !reference.includes('/abc_'));
  expect(references).toContain('@mipmap/ic_launcher');
  expect(
    difference(references, RESOURCE_PATHS.flatMap(readDefinitions)),
  ).toEqual([]);
});

test.each([application.name, activity.name])(
  'the class %s exists',
  className => {
    expect(
      existsSync(
        `${MAIN_DIRECTORY}/java/app/manazil/clock/${className.slice(1)}.kt`,
      ),
    ).toBe(true);
  },
);

test('every repository path in the Gradle script exists', () => {
  const paths = readText('android/app/build.gradle').match(
    /(?<=")(assets|scripts)\/[^"]+/g,
  );
  expect(paths.filter(filePath => !existsSync(filePath))).toEqual([]);
});

test('the app holds only the permissions that it uses', () => {
  const permissionNames = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));
  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ]);
});

test('backup is off', () => {
  expect(application.allowBackup).toBe('false');
});

test('the activity asks for landscape', () => {
  expect(activity.screenOrientation).toBe('sensorLandscape');
});

test('a change of theme, language or text size does not restart the activity', () => {
  expect(activity.configChanges.split('|')).toEqual(
    expect.arrayContaining([
      'uiMode',
      'locale',
      'layoutDirection',
      'fontScale',
      'density',
    ]),
  );
});

test.each(difference(LANGUAGES, ['en']))(
  'every string is translated into %s',
  language => {
    // Android's resources use the former code for Indonesian.
    const qualifier = language === 'id' ? 'in' : language;
    expect(
      readDefinitions(`${MAIN_DIRECTORY}/res/values-${qualifier}/strings.xml`),
    ).toEqual(readDefinitions(`${MAIN_DIRECTORY}/res/values/strings.xml`));
  },
);
