import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const MOBILE = join(import.meta.dirname, '../..');
const MODULES = join(MOBILE, '../node_modules');
const TRACKED = ['app.json', 'app.config.js', 'package.json'];
const scratch = mkdtempSync(join(tmpdir(), 'rqa-prebuild-'));
afterAll(() => rmSync(scratch, { recursive: true }));

/** A copy of the app's configuration, with these lines in its .env.local. */
function projectWith(settings: string) {
  const folder = mkdtempSync(join(scratch, 'app-'));
  for (const name of [...TRACKED, 'assets'])
    cpSync(join(MOBILE, name), join(folder, name), { recursive: true });
  symlinkSync(MODULES, join(folder, 'node_modules'), 'junction');
  writeFileSync(join(folder, '.env.local'), settings);
  const env = { PATH: process.env.PATH, HOME: folder, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const node = (script: string, ...args: string[]) =>
    promisify(execFile)(process.execPath, [join(MODULES, script), ...args], { cwd: folder, env });
  return {
    folder,
    read: (path: string) => readFileSync(join(folder, path), 'utf8'),
    prebuild: (platform = 'all') => node('expo/bin/cli', 'prebuild', '--no-install', '--platform', platform),
    /** The step by which Gradle and Xcode put the configuration into the app. */
    embedConfig: () => node('expo-constants/scripts/getAppConfig.js', folder, folder),
  };
}

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const allOf = (pattern: RegExp, text: string) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

describe("a company's build", () => {
  const project = projectWith('APP_ID=in.zaveri.quotes\nSERVER_ADDRESS=Quotes.Zaveri.example/\n');
  const ios = (name: string) => project.read(`ios/QuotationAdmin/${name}`);
  beforeAll(async () => void (await project.prebuild()));

  test('takes its identifier and its server from .env.local, and edits no tracked file', async () => {
    await project.embedConfig();

    expect(project.read('android/app/build.gradle')).toContain("applicationId 'in.zaveri.quotes'");
    expect(project.read('ios/QuotationAdmin.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?in\.zaveri\.quotes"?;/,
    );
    expect(JSON.parse(project.read('app.config')).extra.serverAddress).toBe('https://quotes.zaveri.example');
    for (const name of TRACKED) expect(project.read(name)).toBe(readFileSync(join(MOBILE, name), 'utf8'));
  });

  test('starts in a scene, as iOS 27 demands', () => {
    expect(ios('Info.plist')).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    expect(ios('AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('has no entitlement, so that a free Apple account can sign it', () => {
    expect(ios('QuotationAdmin.entitlements')).not.toContain('<key>');
  });

  test('asks iOS for photos only', () => {
    expect(allOf(/<key>(\w+)UsageDescription/g, ios('Info.plist'))).toEqual(['NSPhotoLibrary']);
  });

  test('asks Android for nothing that it does not use', () => {
    const permissions = project.read(MANIFEST).match(/<uses-permission [^>]*>/g)!;
    const named = (removed: boolean) =>
      allOf(/permission\.(\w+)/g, permissions.filter((tag) => tag.includes('"remove"') === removed).join());

    // The photo picker needs the two for storage up to Android 12.
    expect(named(false)).toEqual(['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    expect(named(true)).toEqual(['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
  });

  test("keeps the company's data out of backups and off plain HTTP", () => {
    expect(project.read(MANIFEST)).toContain('android:allowBackup="false"');
    expect(project.read(MANIFEST)).not.toContain('usesCleartextTraffic="true"');
    expect(ios('Info.plist')).not.toContain('RCTAsyncStorageExcludeFromBackup');
    expect(ios('Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  });

  test('has an alert icon that is a shape, since Android draws only its outline', async () => {
    expect(project.read(MANIFEST)).toMatch(
      /expo\.modules\.notifications\.default_notification_icon[^>]*notification_icon/,
    );
    const icon = join(project.folder, 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png');
    const opacity = (await sharp(icon).stats()).channels[3]!.mean / 255;
    expect(opacity).toBeGreaterThan(0.2);
    expect(opacity).toBeLessThan(0.6);
  });

  test('opens its links on both platforms', () => {
    expect(project.read(MANIFEST)).toContain('android:scheme="quotation-admin"');
    expect(ios('Info.plist')).toContain('<string>quotation-admin</string>');
  });
});

test('a build for a plain HTTP address may reach it on Android', async () => {
  const project = projectWith('SERVER_ADDRESS=http://192.168.1.20:4000\n');
  await project.prebuild('android');
  expect(project.read(MANIFEST)).toContain('usesCleartextTraffic="true"');
});

test.each(['APP_ID=com.my-company.quotes', 'SERVER_ADDRESS=quotes.example/elsewhere'])(
  '%s stops the build, by name',
  async (setting) => {
    await expect(projectWith(setting).embedConfig()).rejects.toThrow(`${setting.split('=')[0]} must be`);
  },
);
