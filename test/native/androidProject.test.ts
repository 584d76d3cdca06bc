import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {existsSync, readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {ACTIVITY_STOPPED_EVENT} from '../../services/device/deviceAppLifecycle';
import {
  ICON_FONT_DIRECTORY,
  ICON_FONT_NAMES,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});
const parseXml = path => parser.parse(readProjectFile(path));
const readKotlinFile = name =>
  readProjectFile(`${MAIN_DIRECTORY}/java/app/bothways/${name}.kt`);

const {manifest} = parseXml(MANIFEST_PATH);
const resourcePaths = readdirSync(resolveProjectPath(`${MAIN_DIRECTORY}/res`), {
  recursive: true,
})
  .filter(path => path.endsWith('.xml'))
  .map(path => `${MAIN_DIRECTORY}/res/${path}`);
const xmlPaths = [MANIFEST_PATH, ...resourcePaths];

/** Returns names such as `drawable/logo`. */
function listResourceNames(path) {
  const [, type, name] = path.match(/res\/([a-z]+)[^/]*\/(\w+)\.xml$/);
  if (type !== 'values') {
    return [`${type}/${name}`];
  }
  const values = readProjectFile(path).matchAll(/<(\w+) name="(\w+)"/g);
  return [...values].map(
    ([, valueType, valueName]) => `${valueType}/${valueName}`,
  );
}

describe('the manifest', () => {
  test('merges with the libraries into the needed permissions only', () => {
    const permissions = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(path => existsSync(resolveProjectPath(path)))
      .concat(MANIFEST_PATH)
      .flatMap(path => parseXml(path).manifest['uses-permission'] ?? []);
    const names = new Set(permissions.map(({name}) => name));
    permissions
      .filter(({node}) => node === 'remove')
      .forEach(({name}) => names.delete(name));
    expect([...names].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('turns backup off', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test('locks the activity to portrait', () => {
    expect(manifest.application.activity.screenOrientation).toBe('portrait');
  });
});

describe('the resources', () => {
  test.each(xmlPaths)('%s is well-formed', path => {
    expect(XMLValidator.validate(readProjectFile(path))).toBe(true);
  });

  test('define each name that is referred to', () => {
    const references = xmlPaths.flatMap(
      path => readProjectFile(path).match(/(?<=@)\w+\/\w+/g) ?? [],
    );
    expect(resourcePaths.flatMap(listResourceNames)).toEqual(
      expect.arrayContaining(references),
    );
  });

  test('let the share provider serve the takes directory', () => {
    const {paths} = parseXml(
      `${MAIN_DIRECTORY}/res/xml/share_download_paths.xml`,
    );
    expect(paths['files-path'].path).toBe('takes/');
  });

  test.each(ICON_FONT_NAMES)('include the installed version of %s', name => {
    const copy = readProjectFile(`${MAIN_DIRECTORY}/assets/fonts/${name}`);
    expect(copy === readProjectFile(`${ICON_FONT_DIRECTORY}/${name}`)).toBe(
      true,
    );
  });
});

describe('the build', () => {
  test('requires API 30, where saving to the gallery needs no permission', () => {
    expect(readProjectFile('android/build.gradle')).toContain(
      'minSdkVersion = 30',
    );
  });

  test('signs a release with the upload key only', () => {
    const [releaseBlock] = readProjectFile('android/app/build.gradle').match(
      /\brelease \{[^}]*\}/,
    );
    expect(releaseBlock.match(/signingConfigs\S*/g)).toEqual([
      'signingConfigs.findByName("upload")',
    ]);
  });

  test('bundles a release from index.js', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain(
      'entryFile = file("../../index.js")',
    );
  });

  test("keeps the plugin's hermesc flags, which check:bundles uses", () => {
    expect(readProjectFile('android/app/build.gradle')).not.toContain(
      'hermesFlags',
    );
  });

  test('loads the dev entry point in debug builds only', () => {
    expect(readKotlinFile('MainApplication')).toContain(
      'if (BuildConfig.DEBUG) "dev/index" else "index"',
    );
  });
});

test('emits the stop event that AppLifecycle listens to', () => {
  expect(readKotlinFile('MainActivity')).toContain(
    `"${ACTIVITY_STOPPED_EVENT}"`,
  );
});
