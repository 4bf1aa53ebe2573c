import { basename, dirname } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import packageJson from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/components/theme/tokens';
import {
  findProjectFiles,
  listNativePackageDirectories,
  readProjectText,
} from '../../test/native/projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const REPEATABLE_TAGS = ['uses-permission', 'intent-filter', 'action', 'data', 'exclude', 'color'];

function readXml(path) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: tag => REPEATABLE_TAGS.includes(tag),
  });
  return parser.parse(readProjectText(path), true);
}

function listPermissions(manifestPath) {
  return readXml(manifestPath).manifest['uses-permission'] ?? [];
}

const { application } = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`).manifest;
const buildScript = readProjectText('android/app/build.gradle');

describe('permissions', () => {
  const releasePermissions = listPermissions('android/app/src/release/AndroidManifest.xml');

  test("the app's own release manifests request none", () => {
    expect(listPermissions(`${MAIN_DIRECTORY}/AndroidManifest.xml`)).toEqual([]);
    expect(releasePermissions.filter(({ node }) => node !== 'remove')).toEqual([]);
  });

  test('a release removes each one that a linked library requests', () => {
    const requestedNames = listNativePackageDirectories()
      .flatMap(directory => findProjectFiles(directory, 'src/main/AndroidManifest.xml'))
      .flatMap(listPermissions)
      .map(({ name }) => name);
    expect(requestedNames).not.toEqual([]);
    expect(releasePermissions.map(({ name }) => name)).toEqual(
      expect.arrayContaining([...requestedNames, 'android.permission.INTERNET']),
    );
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', variant => {
    expect(listPermissions(`android/app/src/${variant}/AndroidManifest.xml`)).toEqual([
      { name: 'android.permission.INTERNET' },
    ]);
  });
});

describe('backups', () => {
  test('are turned off', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes the files directory', mode => {
    const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
    expect(rules['data-extraction-rules'][mode].exclude).toContainEqual({
      domain: 'file',
      path: '.',
    });
  });
});

describe('files from other apps', () => {
  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('%s accepts traces, zips and references', action => {
    const filter = application.activity['intent-filter'].find(candidate =>
      candidate.action.some(({ name }) => name === `android.intent.action.${action}`),
    );
    expect(filter.category).toEqual({ name: 'android.intent.category.DEFAULT' });
    expect(filter.data.map(({ mimeType }) => mimeType)).toEqual(
      expect.arrayContaining(['application/octet-stream', 'application/zip', 'text/plain']),
    );
  });

  test('reach the one running activity', () => {
    expect(application.activity).toMatchObject({ exported: 'true', launchMode: 'singleTask' });
  });

  test('are read by a module that imports its specification from the codegen package', () => {
    const source = readProjectText(
      `${MAIN_DIRECTORY}/java/app/dyeline/incoming/IncomingContentModule.kt`,
    );
    const { javaPackageName } = packageJson.codegenConfig.android;
    expect(source).toContain(`import ${javaPackageName}.NativeIncomingContentSpec`);
  });
});

describe('resources', () => {
  test('every reference resolves', () => {
    const paths = findProjectFiles(MAIN_DIRECTORY, '.xml');
    const xml = paths.map(readProjectText).join('');
    const fileResources = paths.map(
      path => `@${basename(dirname(path)).split('-')[0]}/${basename(path, '.xml')}`,
    );
    const valueResources = [...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, type, name]) => `@${type}/${name}`,
    );
    const references = xml.match(/@\w+\/\w+/g);
    expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(references));
  });

  test('the icon is adaptive and has a monochrome layer', () => {
    const icon = readXml(`${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`);
    expect(Object.keys(icon['adaptive-icon'])).toEqual(['background', 'foreground', 'monochrome']);
  });

  test.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('the colours in %s match the theme', (directory, { accent, background }) => {
    expect(readXml(`${MAIN_DIRECTORY}/res/${directory}/colors.xml`).resources.color).toEqual([
      { name: 'accent', '#text': accent },
      { name: 'background', '#text': background },
    ]);
  });
});

test('the activity rotates freely without being recreated', () => {
  expect(application.activity.screenOrientation).toBeUndefined();
  expect(application.activity.configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'smallestScreenSize']),
  );
});

test('the version comes from package.json', () => {
  expect(buildScript).toContain('versionName packageJson.version');
});

test('signing secrets come only from the environment', () => {
  expect(buildScript.match(/(storePassword|keyPassword) .*/g)).toEqual([
    'storePassword System.getenv("DYELINE_KEYSTORE_PASSWORD")',
    'keyPassword System.getenv("DYELINE_KEY_PASSWORD")',
  ]);
});

test('react-native-share is patched to report which target was chosen', () => {
  const source = readProjectText(
    'node_modules/react-native-share/android/src/main/java/cl/json/social/TargetChosenReceiver.java',
  );
  expect(source).not.toContain('intent.setClass(');
});
