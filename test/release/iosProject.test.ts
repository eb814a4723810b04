import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getOutputPath, readPrebuildFile, runAutolinking, runExpo } from './support/project';

const API_CATEGORY_PATTERN = /NSPrivacyAccessedAPICategory\w+/g;

/** Returns the required-reason API categories in the privacy manifests of the linked libraries. */
function listLibraryApiCategories() {
  const { modules } = runAutolinking('resolve', 'apple');
  const { dependencies, reactNativePath } = runAutolinking('react-native-config', 'ios');
  const directories = [
    reactNativePath,
    ...modules.flatMap(({ pods }) => pods.map(({ podspecDir }) => podspecDir)),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
  return directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((file) => file.endsWith('.xcprivacy'))
      .flatMap(
        (file) =>
          readFileSync(path.join(directory, file), 'utf8').match(API_CATEGORY_PATTERN) ?? [],
      ),
  );
}

describe('the generated iOS project', () => {
  const xcodeProject = readPrebuildFile('ios/Earspan.xcodeproj/project.pbxproj');
  let infoPlist;

  beforeAll(() => {
    const output = runExpo(['config', '--type', 'introspect', '--json'], getOutputPath('prebuild'));
    infoPlist = JSON.parse(output).ios.infoPlist;
  });

  it('requests no permission', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  it('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('has the bundle identifier app.earspan', () => {
    expect(xcodeProject).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.earspan"?;/);
  });

  it('targets iPhone and iPad', () => {
    expect(xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2";');
  });

  it.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists all four orientations in %s',
    (key) => {
      expect(new Set(infoPlist[key]).size).toBe(4);
    },
  );

  it('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('offers English and Russian as app languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ru']);
  });

  it('includes AsyncStorage in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('disables over-the-air updates', () => {
    expect(readPrebuildFile('ios/Earspan/Supporting/Expo.plist')).toMatch(
      /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
    );
  });
});

describe('the iOS privacy manifest', () => {
  const privacyManifest = readPrebuildFile('ios/Earspan/PrivacyInfo.xcprivacy');

  it('declares no collected data', () => {
    expect(privacyManifest).toMatch(/<key>NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  it('declares no tracking', () => {
    expect(privacyManifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  it('declares exactly the required-reason API categories of the linked libraries', () => {
    expect(new Set(privacyManifest.match(API_CATEGORY_PATTERN))).toEqual(
      new Set(listLibraryApiCategories()),
    );
  });
});
