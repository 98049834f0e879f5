import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { difference } from 'lodash-es';
import plist from 'plist';
import { version } from '../../../package.json';
import { LANGUAGES, readText, readXml } from './projectFiles';

const PROJECT_DIRECTORY = 'ios/Manazil.xcodeproj';
const ASSET_CATALOG = 'ios/Manazil/Images.xcassets';
const FONT_FILE_NAMES = readdirSync('assets/fonts');

const { objects, rootObject } = parseXcodeProject(
  readText(`${PROJECT_DIRECTORY}/project.pbxproj`),
);
const info = plist.parse(readText('ios/Manazil/Info.plist'));
const target = objects[objects[rootObject].targets[0]];
const buildPhases = target.buildPhases.map(id => objects[id]);

/** Lists the files under a group, except those that CocoaPods and the build create. */
function listSourcePaths(id, parentDirectory) {
  const node = objects[id];
  if (node.sourceTree !== '<group>' || node.path === 'Pods') {
    return [];
  }
  const nodePath = path.join(parentDirectory, node.path ?? '');
  return (
    node.children?.flatMap(childId => listSourcePaths(childId, nodePath)) ?? [
      nodePath,
    ]
  );
}

function listPhaseFileNames(phaseType) {
  return buildPhases
    .find(phase => phase.isa === phaseType)
    .files.map(id => objects[objects[id].fileRef])
    .map(file => file.name ?? file.path);
}

const sourcePaths = listSourcePaths(objects[rootObject].mainGroup, 'ios');

test('every object id in the project and its scheme is defined', () => {
  const scheme = readXml(
    `${PROJECT_DIRECTORY}/xcshareddata/xcschemes/Manazil.xcscheme`,
  );
  const ids = JSON.stringify([objects, scheme]).match(/\b[0-9A-F]{24}\b/g);
  expect(difference(ids, Object.keys(objects))).toEqual([]);
});

test('every file of the project exists', () => {
  expect(sourcePaths).toContain('ios/Manazil/Info.plist');
  expect(sourcePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
});

test('every Swift file is compiled', () => {
  expect(listPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(
    readdirSync('ios/Manazil').filter(fileName => fileName.endsWith('.swift')),
  );
});

test('the scene manifest names a compiled delegate', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, className] = scene.UISceneDelegateClassName.split('.');
  expect(listPhaseFileNames('PBXSourcesBuildPhase')).toContain(
    `${className}.swift`,
  );
});

test('every resource is copied into the app', () => {
  expect(listPhaseFileNames('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      ...FONT_FILE_NAMES,
      `${info.UILaunchStoryboardName}.storyboard`,
      'Images.xcassets',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('every font is registered', () => {
  expect(info.UIAppFonts).toEqual(FONT_FILE_NAMES);
});

test('the app icon exists', () => {
  const iconDirectory = `${ASSET_CATALOG}/AppIcon.appiconset`;
  const [image] = JSON.parse(readText(`${iconDirectory}/Contents.json`)).images;
  expect(readdirSync(iconDirectory)).toContain(image.filename);
});

test("the launch screen's colour is in the asset catalog", () => {
  const [storyboard] = readXml('ios/Manazil/LaunchScreen.storyboard').document;
  const [color] = storyboard.resources[0].namedColor;
  expect(readdirSync(ASSET_CATALOG)).toContain(`${color.name}.colorset`);
});

test.each(LANGUAGES)('the location purpose is stated in %s', language => {
  const stringsPath = `ios/Manazil/${language}.lproj/InfoPlist.strings`;
  expect(sourcePaths).toContain(stringsPath);
  expect(readText(stringsPath)).toMatch(
    /^"NSLocationWhenInUseUsageDescription" = "[^"]+";$/m,
  );
});

test.each([
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
])('%s is landscape', key => {
  expect(info[key]).toEqual([
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('audio is the only background mode', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
});

test('the privacy manifest declares no collected data and no tracking', () => {
  expect(
    plist.parse(readText('ios/Manazil/PrivacyInfo.xcprivacy')),
  ).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test("both configurations have package.json's version", () => {
  const versions = objects[
    target.buildConfigurationList
  ].buildConfigurations.map(id => objects[id].buildSettings.MARKETING_VERSION);
  expect(versions).toEqual([version, version]);
});

describe('the release check phase, with an http URL', () => {
  function runPhase(configuration) {
    const { shellScript } = buildPhases.find(
      phase => phase.name === 'Verify release inputs',
    );
    return spawnSync('bash', ['-c', shellScript], {
      encoding: 'utf8',
      env: {
        CONFIGURATION: configuration,
        MOSQUE_API_URL: 'http://mosques.example.org',
        PATH: process.env.PATH,
        REACT_NATIVE_PATH: path.resolve('node_modules/react-native'),
        SRCROOT: path.resolve('ios'),
      },
    });
  }

  test('fails a release build', () => {
    expect(runPhase('Release')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('MOSQUE_API_URL must be an https URL'),
    });
  });

  test('passes a debug build', () => {
    expect(runPhase('Debug').status).toBe(0);
  });
});
