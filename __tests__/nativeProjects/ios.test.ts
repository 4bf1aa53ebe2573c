import { existsSync, readFileSync } from 'node:fs';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { DARK_COLORS, FONTS, LIGHT_COLORS } from '../../src/components/theme/tokens';
import {
  findProjectFiles,
  listNativePackageDirectories,
  readProjectText,
  resolveProjectPath,
} from '../../test/native/projectFiles';

const ASSET_DIRECTORY = 'ios/Dyeline/Images.xcassets';

const readPlist = path => plist.parse(readProjectText(path));
const readAssetSet = name =>
  JSON.parse(readProjectText(`${ASSET_DIRECTORY}/${name}/Contents.json`));

const infoPlist = readPlist('ios/Dyeline/Info.plist');
const privacyManifest = readPlist('ios/Dyeline/PrivacyInfo.xcprivacy');
const { objects, rootObject } = parseXcodeProject(
  readProjectText('ios/Dyeline.xcodeproj/project.pbxproj'),
);

function listObjects(type) {
  return Object.values(objects).filter(object => object.isa === type);
}

function listBundledResourceNames() {
  const [{ files }] = listObjects('PBXResourcesBuildPhase');
  return files.map(id => objects[objects[id].fileRef]).map(({ name, path }) => name ?? path);
}

function listSourcePaths(objectId, parentDirectory) {
  const { children, path, sourceTree } = objects[objectId];
  if (sourceTree !== '<group>') return [];
  const fullPath = path ? `${parentDirectory}/${path}` : parentDirectory;
  return children ? children.flatMap(childId => listSourcePaths(childId, fullPath)) : [fullPath];
}

describe('the Xcode project', () => {
  test('references only files that exist', () => {
    const { children } = objects[objects[rootObject].mainGroup];
    const paths = listSourcePaths(
      children.find(id => objects[id].name === 'Dyeline'),
      'ios',
    );
    expect(paths).toContain('ios/Dyeline/AppDelegate.swift');
    expect(paths.filter(path => !existsSync(resolveProjectPath(path)))).toEqual([]);
  });

  test('builds app.dyeline for iPhone and iPad in both configurations', () => {
    const [{ buildConfigurationList }] = listObjects('PBXNativeTarget');
    const { buildConfigurations } = objects[buildConfigurationList];
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: 'app.dyeline',
      TARGETED_DEVICE_FAMILY: '1,2',
    };
    expect(buildConfigurations.map(id => objects[id].buildSettings)).toMatchObject([
      expectedSettings,
      expectedSettings,
    ]);
  });

  test('sets the version after Info.plist has been processed', () => {
    const [{ buildPhases }] = listObjects('PBXNativeTarget');
    expect(buildPhases.map(id => objects[id])).toContainEqual(
      expect.objectContaining({
        shellScript: expect.stringContaining('scripts/set-version.sh'),
        inputPaths: ['$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)'],
      }),
    );
  });

  test.each(Object.values(FONTS))('bundles and registers the font %s', fontName => {
    expect(listBundledResourceNames()).toContain(`${fontName}.ttf`);
    expect(infoPlist.UIAppFonts).toContain(`${fontName}.ttf`);
  });
});

describe('files from other apps', () => {
  const openableTypes = infoPlist.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes);

  test.each(['ab1', 'abi', 'scf', 'fasta', 'fa', 'gb', 'gbk', 'dna'])('.%s opens', extension => {
    const declaration = infoPlist.UTImportedTypeDeclarations.find(type =>
      type.UTTypeTagSpecification['public.filename-extension'].includes(extension),
    );
    expect(openableTypes).toContain(declaration.UTTypeIdentifier);
  });

  test('a zip opens', () => {
    expect(openableTypes).toContain('public.zip-archive');
  });

  test('arrive as copies, which the app may move and delete', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
    expect(infoPlist.UISupportsDocumentBrowser).toBeUndefined();
  });

  test('are the only URLs that the app receives', () => {
    expect(infoPlist.CFBundleURLTypes).toBeUndefined();
  });
});

describe('the privacy manifest', () => {
  const listApiCategories = manifest =>
    manifest.NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType);

  test('is bundled', () => {
    expect(listBundledResourceNames()).toContain('PrivacyInfo.xcprivacy');
  });

  test('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares exactly the API categories of the linked libraries', () => {
    const libraryCategories = listNativePackageDirectories()
      .flatMap(directory => findProjectFiles(directory, 'PrivacyInfo.xcprivacy'))
      .flatMap(path => listApiCategories(readPlist(path)));
    expect(new Set(listApiCategories(privacyManifest))).toEqual(new Set(libraryCategories));
  });
});

describe('appearance', () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;

  test.each(['', '~ipad'])('UISupportedInterfaceOrientations%s lists all four', suffix => {
    expect(new Set(infoPlist[`UISupportedInterfaceOrientations${suffix}`]).size).toBe(4);
  });

  test('the launch screen has the light and dark backgrounds of the theme', () => {
    const colors = readAssetSet(`${UIColorName}.colorset`)
      .colors.map(({ color }) => color.components)
      .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));
    expect(colors).toEqual([LIGHT_COLORS.background, DARK_COLORS.background]);
  });

  test.each(['AppIcon.appiconset', `${UIImageName}.imageset`])('%s has its images', setName => {
    const directory = `${ASSET_DIRECTORY}/${setName}`;
    const expectedPaths = readAssetSet(setName).images.map(
      image => `${directory}/${image.filename}`,
    );
    expect(findProjectFiles(directory, '.png').sort()).toEqual(expectedPaths.sort());
  });

  test('the store icon is 1024 pixels square and has no alpha channel', () => {
    const png = readFileSync(
      resolveProjectPath(`${ASSET_DIRECTORY}/AppIcon.appiconset/icon-light.png`),
    );
    const header = {
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    };
    const rgbColorType = 2;
    expect(header).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  });
});
