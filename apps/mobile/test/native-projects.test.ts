import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';
import { resolveServerUrl } from '../scripts/build-settings';
import { fonts } from '../src/ui/theme/tokens';

const ANDROID_DIRECTORY = join(__dirname, '../android/app');
const IOS_DIRECTORY = join(__dirname, '../ios');
const FONT_FILE_NAMES = Object.values(fonts).map((fontFamily) => `${fontFamily}.otf`);

function readText(...pathSegments) {
  return readFileSync(join(...pathSegments), 'utf8');
}

function listAndroidElements(path, tagName) {
  const xml = new DOMParser().parseFromString(
    readText(ANDROID_DIRECTORY, 'src/main', path),
    'text/xml',
  );
  return Array.from(xml.getElementsByTagName(tagName), (element) =>
    Object.fromEntries(
      Array.from(element.attributes, ({ localName, value }) => [localName, value]),
    ),
  );
}

describe('Android project', () => {
  test('declares the background task as a location service', () => {
    expect(listAndroidElements('AndroidManifest.xml', 'service')).toContainEqual({
      name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      exported: 'false',
      foregroundServiceType: 'location',
    });
  });

  test('stops a restarted background task when the process starts', () => {
    const source = readText(
      ANDROID_DIRECTORY,
      'src/main/java/com/hikingmapgps/app/MainApplication.kt',
    );

    expect(source).toContain('stopService(Intent(this, RNBackgroundActionsTask::class.java))');
  });

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ])('declares the %s permission', (permissionName) => {
    expect(listAndroidElements('AndroidManifest.xml', 'uses-permission')).toContainEqual({
      name: `android.permission.${permissionName}`,
    });
  });

  test.each(['ko', 'ja'])('translates every string to %s', (language) => {
    const listStringNames = (directoryName) =>
      listAndroidElements(`res/${directoryName}/strings.xml`, 'string').map(({ name }) => name);

    expect(listStringNames(`values-${language}`)).toEqual(listStringNames('values'));
  });

  test('copies every theme font', () => {
    const buildScript = readText(ANDROID_DIRECTORY, 'build.gradle');

    expect(buildScript.match(/(?<=")[\w-]+\.otf/g)).toEqual(FONT_FILE_NAMES);
  });
});

describe('iOS project', () => {
  const info = plist.parse(readText(IOS_DIRECTORY, 'HikingMapGps/Info.plist'));
  const project = readText(IOS_DIRECTORY, 'HikingMapGps.xcodeproj/project.pbxproj');
  const referencedPaths = project.match(/(?<=path = "?)(HikingMapGps|\.\.)\/[^";]+/g);

  test('declares the location background mode', () => {
    expect(info.UIBackgroundModes).toContain('location');
  });

  test.each(['en', 'ko', 'ja'])('translates every permission text to %s', (language) => {
    const strings = readText(IOS_DIRECTORY, `HikingMapGps/${language}.lproj/InfoPlist.strings`);
    const expectedKeys = [
      ...Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
      ...Object.keys(info.NSLocationTemporaryUsageDescriptionDictionary),
    ];

    expect(strings.match(/(?<=^")\w+(?=" = ".+";$)/gm)).toEqual(
      expect.arrayContaining(expectedKeys),
    );
  });

  test('references only files that exist', () => {
    expect(referencedPaths.filter((path) => !existsSync(join(IOS_DIRECTORY, path)))).toEqual([]);
  });

  test('registers and references every theme font', () => {
    expect(info.UIAppFonts).toEqual(FONT_FILE_NAMES);
    expect(referencedPaths.map((path) => basename(path))).toEqual(
      expect.arrayContaining(FONT_FILE_NAMES),
    );
  });
});

describe('APP_SERVER_URL', () => {
  test('defaults to localhost in a debug build', () => {
    expect(resolveServerUrl({}, { isRelease: false })).toBe('http://localhost:3000');
  });

  test('loses its trailing slash', () => {
    expect(
      resolveServerUrl({ APP_SERVER_URL: 'https://api.example.com/' }, { isRelease: true }),
    ).toBe('https://api.example.com');
  });

  test.each([
    '',
    'api.example.com',
    'http://api.example.com',
    'https://api.example.com/api',
    'https://localhost:3000',
    'https://127.0.0.1',
  ])('cannot be "%s" in a release build', (value) => {
    expect(() => resolveServerUrl({ APP_SERVER_URL: value }, { isRelease: true })).toThrow(
      'APP_SERVER_URL must be',
    );
  });
});
