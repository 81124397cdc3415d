import { existsSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

import { storeEntriesOf } from '@/dev/sample/storeEntries';
import { LANGUAGES } from '@/locales/languages';
import { aGift, aJournal, aPerson, aPhoto } from '@/test/support/records';
import { TEXT_LIMITS } from '@/types/fields';

import outputOf from './outputOf';

const jsonOf = (...command) => JSON.parse(outputOf(...command, '--json'));
const linked = (command) => jsonOf('expo-modules-autolinking', command, '--platform', 'android');

const { android, ios } = jsonOf('expo', 'config', '--type', 'introspect')._internal.modResults;
const expoModules = linked('resolve');
const [application] = android.manifest.manifest.application;

const gradleProperty = (name) => android.gradleProperties.find(({ key }) => key === name)?.value;

function libraryManifests() {
  const libraries = [
    ...expoModules.modules.flatMap(({ projects }) => projects),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
  return Promise.all(
    libraries
      .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
      .filter((file) => existsSync(file))
      .map((file) => AndroidConfig.Manifest.readAndroidManifestAsync(file)),
  );
}

describe('an Android release', () => {
  it('has no internet, microphone, location or storage, whatever its libraries ask for', async () => {
    const asked = [android.manifest, ...(await libraryManifests())]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .map(({ $ }) => ({ name: $['android:name'], isRemoval: $['tools:node'] === 'remove' }));
    const removed = asked.filter(({ isRemoval }) => isRemoval).map(({ name }) => name);
    const held = asked.map(({ name }) => name).filter((name) => !removed.includes(name));

    expect([...new Set(held)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
    expect(removed).toContain('com.google.android.c2dm.permission.RECEIVE');
  });

  it("stays out of Google's backup", () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it("is built without Google's scanners", () => {
    expect(gradleProperty('expo.camera.barcode-scanner-enabled')).toBe('false');
    expect(gradleProperty('expo.camera.document-scanner-enabled')).toBe('false');
    expect(expoModules.configuration.buildFromSource).toContain('expo-camera');
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  it('has room to import the largest journal over itself, with every text at its limit', () => {
    const full = (field) => '🎁'.repeat(TEXT_LIMITS[field]);
    const many = (length, make) => Array.from({ length }, () => make());
    const largest = aJournal({
      gifts: many(10_000, () => aGift({ title: full('title'), notes: full('notes') })),
      people: many(2_000, () => aPerson({ name: full('name'), notes: full('notes') })),
      photos: many(2_000, aPhoto),
    });
    const bytes = storeEntriesOf(largest).reduce(
      (sum, [, text]) => sum + Buffer.byteLength(text),
      0,
    );

    expect(gradleProperty('AsyncStorage_db_size_in_MB') * 2 ** 20).toBeGreaterThan(2 * bytes);
  });
});

describe('an iOS release', () => {
  it('can ask only for the camera and photos', () => {
    const purposes = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(purposes.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it('has no push, iCloud or background work', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('keeps its records out of backups, and its photos out of the Files app', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(ios.infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  it("offers the four languages in the system's settings", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });
});
