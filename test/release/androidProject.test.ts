import { existsSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { getOutputPath, readPrebuildFile, runAutolinking } from './support/project';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

// Maven dependencies merge their manifests during the Gradle build; docs/release.md covers those.
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

function readLibraryManifests() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies, reactNativePath } = runAutolinking('react-native-config', 'android');
  const sourceDirectories = [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
  const manifestPaths = sourceDirectories.map((directory) => path.join(directory, MANIFEST_PATH));
  return Promise.all(manifestPaths.filter(existsSync).map(readAndroidManifestAsync));
}

/** Applies the manifest merger's rule: the union of all permissions, less the removed ones. */
function mergePermissions(manifests) {
  const elements = manifests.flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const names = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

describe('the generated Android project', () => {
  let appManifest;

  beforeAll(async () => {
    appManifest = await readAndroidManifestAsync(
      getOutputPath('prebuild/android/app', MANIFEST_PATH),
    );
  });

  it('requests exactly the expected permissions, autolinked libraries included', async () => {
    const libraryManifests = await readLibraryManifests();
    expect(mergePermissions([appManifest, ...libraryManifests])).toEqual(EXPECTED_PERMISSIONS);
  });

  it('declares no background service', () => {
    expect(getMainApplicationOrThrow(appManifest).service ?? []).toEqual([]);
  });

  it('has the application id app.earspan', () => {
    expect(readPrebuildFile('android/app/build.gradle')).toContain("applicationId 'app.earspan'");
  });

  it('allows every orientation', () => {
    expect(getMainActivityOrThrow(appManifest).$['android:screenOrientation']).toBe('unspecified');
  });

  it.each(['fontScale', 'locale', 'orientation', 'uiMode'])(
    'keeps the Activity when %s changes',
    (configChange) => {
      const configChanges = getMainActivityOrThrow(appManifest).$['android:configChanges'];
      expect(configChanges.split('|')).toContain(configChange);
    },
  );

  it('follows the system appearance', () => {
    expect(readPrebuildFile('android/app/src/main/res/values/strings.xml')).toMatch(
      /name="expo_system_ui_user_interface_style"[^>]*>automatic</,
    );
  });

  it('offers English and Russian as app languages', () => {
    const localeConfig = readPrebuildFile('android/app/src/main/res/xml/locales_config.xml');
    expect(localeConfig.match(/(?<=android:name=")\w+/g)).toEqual(['en', 'ru']);
  });

  it('allows backup', () => {
    expect(getMainApplicationOrThrow(appManifest).$['android:allowBackup']).toBe('true');
  });

  it('limits AsyncStorage to 64 MB', () => {
    expect(readPrebuildFile('android/gradle.properties')).toMatch(
      /^AsyncStorage_db_size_in_MB=64$/m,
    );
  });

  it('disables over-the-air updates', () => {
    expect(getMainApplicationOrThrow(appManifest)['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it.each(['foreground', 'monochrome'])('has an adaptive icon with a %s layer', (layer) => {
    const icon = readPrebuildFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');
    expect(icon).toContain(`<${layer} `);
  });

  it.each([
    ['values', '#F8F9FA'],
    ['values-night', '#202124'],
  ])('sets the splash background in %s to %s', (directory, color) => {
    const colors = readPrebuildFile(`android/app/src/main/res/${directory}/colors.xml`);
    expect(colors).toContain(`<color name="splashscreen_background">${color}</color>`);
  });
});
