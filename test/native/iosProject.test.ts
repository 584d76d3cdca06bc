import {existsSync, readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import {TELEMETRY_ENDPOINT} from '../../app/config';
import {version} from '../../package.json';
import {
  ICON_FONT_NAMES,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const PROJECT_PATH = 'ios/Bothways.xcodeproj/project.pbxproj';
const SCHEME_PATH =
  'ios/Bothways.xcodeproj/xcshareddata/xcschemes/Bothways.xcscheme';

const project = xcode.project(resolveProjectPath(PROJECT_PATH)).parseSync();
const objectsById = Object.fromEntries(
  Object.values(project.hash.project.objects)
    .flatMap(Object.entries)
    .filter(([id]) => !id.endsWith('_comment')),
);
const info = plist.parse(readProjectFile('ios/Bothways/Info.plist'));
const privacy = plist.parse(
  readProjectFile('ios/Bothways/PrivacyInfo.xcprivacy'),
);

const removeQuotes = text => text.replace(/^"|"$/g, '');
const listObjects = isa =>
  Object.values(objectsById).filter(object => object.isa === isa);

function listPhaseFileNames(isa) {
  return listObjects(isa)[0].files.map(({value}) =>
    removeQuotes(objectsById[objectsById[value].fileRef].name),
  );
}

function getTargetSettings(configurationName) {
  return listObjects('XCBuildConfiguration').find(
    ({name, buildSettings}) =>
      name === configurationName && buildSettings.PRODUCT_NAME,
  ).buildSettings;
}

describe('the Xcode project', () => {
  test.each([PROJECT_PATH, SCHEME_PATH])('defines each id of %s', path => {
    const ids = new Set(readProjectFile(path).match(/\b[0-9A-F]{24}\b/g));
    expect(Object.keys(objectsById)).toEqual(expect.arrayContaining([...ids]));
  });

  test('refers to existing files, apart from the output of CocoaPods', () => {
    const missingPaths = listObjects('PBXFileReference')
      .filter(({sourceTree}) => sourceTree !== 'BUILT_PRODUCTS_DIR')
      .map(({path}) => removeQuotes(path))
      .filter(path => !path.startsWith('Target Support Files/'))
      .filter(path => !existsSync(resolveProjectPath(`ios/${path}`)));
    expect(missingPaths).toEqual([]);
  });

  test('compiles each Swift file', () => {
    const fileNames = readdirSync(resolveProjectPath('ios/Bothways'));
    expect(listPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(
      fileNames.filter(name => name.endsWith('.swift')),
    );
  });

  test('copies the resources and the icon fonts', () => {
    expect(listPhaseFileNames('PBXResourcesBuildPhase')).toEqual([
      'LaunchScreen.storyboard',
      'Images.xcassets',
      'PrivacyInfo.xcprivacy',
      ...ICON_FONT_NAMES,
    ]);
  });

  test.each([
    ['Debug', 'dev/index.ts'],
    ['Release', 'index.js'],
  ])('bundles %s from %s', (configurationName, expectedEntry) => {
    expect(getTargetSettings(configurationName).ENTRY_FILE).toBe(expectedEntry);
  });

  test('moves the debug information out of the release bytecode, as check:bundles does', () => {
    expect(getTargetSettings('Release').SOURCEMAP_FILE).toBeDefined();
  });

  test.each(['Debug', 'Release'])('builds %s for iPhones on iOS 17', name => {
    expect(getTargetSettings(name)).toMatchObject({
      IPHONEOS_DEPLOYMENT_TARGET: '17.0',
      TARGETED_DEVICE_FAMILY: 1,
    });
  });

  test.each(['Debug', 'Release'])('gives %s the package version', name => {
    expect(getTargetSettings(name).MARKETING_VERSION).toBe(version);
  });
});

describe('Info.plist', () => {
  test('explains camera, microphone and Photos access, and no other', () => {
    const descriptions = Object.entries(info).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const sentence = expect.stringMatching(/^Bothways .+\.$/);
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: sentence,
      NSMicrophoneUsageDescription: sentence,
      NSPhotoLibraryAddUsageDescription: sentence,
      // Never shown. App Store Connect requires it because camera-roll links the read API.
      NSPhotoLibraryUsageDescription: sentence,
    });
  });

  test('registers the icon fonts', () => {
    expect(info.UIAppFonts).toEqual(ICON_FONT_NAMES);
  });

  test('makes the interface dark', () => {
    expect(info.UIUserInterfaceStyle).toBe('Dark');
  });

  test('locks the interface to portrait', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('lets react-native-navigation control the status bar', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  test('names the scene delegate', () => {
    const {UISceneConfigurations} = info.UIApplicationSceneManifest;
    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
    ]);
  });
});

describe('the privacy manifest', () => {
  test('gives a reason for reading the free space', () => {
    expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: ['85F4.1', 'E174.1'],
    });
  });

  test('declares collected data exactly when a telemetry endpoint is set', () => {
    expect(privacy.NSPrivacyCollectedDataTypes.length > 0).toBe(
      TELEMETRY_ENDPOINT !== null,
    );
  });
});

describe('the Podfile', () => {
  const podfile = readProjectFile('ios/Podfile');

  test('sets up a handler for each permission', () => {
    expect(podfile).toContain(
      'setup_permissions(%w[Camera Microphone PhotoLibraryAddOnly])',
    );
  });

  test('builds React Native from source, as react-native-navigation does', () => {
    expect(podfile).toContain("ENV['RCT_USE_PREBUILT_RNCORE'] = '0'");
  });
});

test('has a 1024 pixel icon without alpha, as the App Store requires', () => {
  const directory = 'ios/Bothways/Images.xcassets/AppIcon.appiconset';
  const {images} = JSON.parse(readProjectFile(`${directory}/Contents.json`));
  const png = readFileSync(
    resolveProjectPath(`${directory}/${images[0].filename}`),
  );
  const rgbColorType = 2;
  expect({
    width: png.readUInt32BE(16),
    height: png.readUInt32BE(20),
    colorType: png[25],
  }).toEqual({width: 1024, height: 1024, colorType: rgbColorType});
});
