import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { LANGUAGES } from '@/locales/languages';

import outputOf from './outputOf';

const RESOURCES = 'android/app/src/main/res';

const copy = mkdtempSync(path.join(tmpdir(), 'ribbonbook-'));
const textOf = (file) => readFileSync(path.join(copy, file), 'utf8');
const xmlOf = (file) => XML.parseXMLAsync(textOf(file));

beforeAll(() => {
  for (const part of ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins', 'theme']) {
    cpSync(part, path.join(copy, part), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
  outputOf('expo', 'prebuild', copy, '--no-install');
}, 600_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('the generated Android project', () => {
  it.each([
    ['main', 'remove'],
    ['debug', 'replace'],
    ['debugOptimized', 'replace'],
  ])('has internet for development only: its %s manifest says %s', async (variant, rule) => {
    const { manifest } = await xmlOf(`android/app/src/${variant}/AndroidManifest.xml`);
    const internet = manifest['uses-permission'].filter(
      ({ $ }) => $['android:name'] === 'android.permission.INTERNET',
    );

    expect(internet.map(({ $ }) => $['tools:node'])).toEqual([rule]);
  });

  it.each(['cloud-backup', 'device-transfer'])('keeps the journal out of %s', async (road) => {
    const rules = await xmlOf(`${RESOURCES}/xml/data_extraction_rules.xml`);
    const [{ exclude, include }] = rules['data-extraction-rules'][road];

    expect(include).toBeUndefined();
    expect(exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
    expect(exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
  });

  it.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has the picture %s', (picture) => {
    expect(existsSync(path.join(copy, RESOURCES, picture))).toBe(true);
  });
});

// Expo makes no iOS project on Windows.
(process.platform === 'win32' ? describe.skip : describe)('the generated iOS project', () => {
  it('keeps the document directory out of backups from launch', () => {
    expect(textOf('ios/Ribbonbook/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true.*return super\.application/s,
    );
  });

  it.each(LANGUAGES)('gives its reasons for access in %s', (language) => {
    const { ios } = JSON.parse(textOf(`locales/${language}/native.json`));
    const strings = textOf(`ios/Ribbonbook/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings).toContain(ios.NSCameraUsageDescription);
    expect(strings).toContain(ios.NSPhotoLibraryUsageDescription);
  });
});
