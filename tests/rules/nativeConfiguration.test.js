import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { dependencies } from '../../package.json';

const project = mkdtempSync(join(tmpdir(), 'ledger-prebuild-'));
const generated = (path) => readFileSync(join(project, path), 'utf8');

// Generates both native projects from the template that Expo ships, which needs no SDK and no network.
beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  const command = [
    require.resolve('expo/bin/cli'),
    'prebuild',
    '--no-install',
    '--template',
    resolve('node_modules/expo/template.tgz'),
  ];
  execFileSync(process.execPath, command, {
    cwd: project,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}, 240_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission[^>]*"android\.permission\.(\w+)"[^>]*>/g)].map(([tag, name]) => ({
    name,
    isRemoved: tag.includes('tools:node="remove"'),
  }));

describe('Android', () => {
  const main = () => generated('android/app/src/main/AndroidManifest.xml');

  test('nothing is backed up to the cloud, and a direct transfer takes the files', () => {
    expect(main()).toContain('android:allowBackup="false"');
    expect(main()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const [cloud, transfer] = generated('android/app/src/main/res/xml/data_extraction_rules.xml').split(
      '</cloud-backup>',
    );
    expect(cloud).toContain('<exclude domain="file" path="." />');
    expect(cloud).not.toContain('<include');
    expect(transfer).toContain('<include domain="file" path="." />');
  });

  test('a release build has no network, and only the permissions of the camera, the lock and reminders', () => {
    const libraries = Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(path));
    const declared = [
      main(),
      generated('android/app/src/release/AndroidManifest.xml'),
      ...libraries.map(generated),
    ].flatMap(permissionsIn);
    const removed = declared.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
    const kept = new Set(declared.map(({ name }) => name).filter((name) => !removed.includes(name)));

    expect([...kept].sort()).toEqual([
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(main()).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  });

  test('nothing can receive a push, and the receiver of local alarms stays', () => {
    const removed = [...main().matchAll(/android:name="([\w.]+)" tools:node="remove"/g)].map(([, name]) => name);
    const library = generated('node_modules/expo-notifications/android/src/main/AndroidManifest.xml');
    const services = [...library.matchAll(/<service\s+android:name="([\w.]+)"/g)].map(([, name]) => name);
    expect(services).toEqual(['.service.ExpoFirebaseMessagingService']);
    expect(removed).toEqual(
      expect.arrayContaining([
        `expo.modules.notifications${services[0]}`,
        'com.google.firebase.messaging.FirebaseMessagingService',
        'com.google.firebase.iid.FirebaseInstanceIdReceiver',
        'com.google.firebase.provider.FirebaseInitProvider',
        'com.google.android.c2dm.permission.RECEIVE',
        'android.permission.WAKE_LOCK',
      ]),
    );
    expect(removed.join()).not.toContain('NotificationsService');
    expect(generated('android/app/build.gradle')).not.toContain('google-services');
  });
});

describe('iOS', () => {
  test('the documents are excluded from iCloud backup before the app starts', () => {
    expect(generated('ios/TimeLedger/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^]*\.documentDirectory[^]*isExcludedFromBackup = true[^]*setResourceValues[^]*reactNativeFactory = factory/,
    );
  });

  test('the app has the scene life cycle, without which a build with Xcode 27 crashes at launch', () => {
    expect(generated('ios/TimeLedger/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    );
    const delegate = generated('ios/TimeLedger/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toMatch(/UIWindow\(frame|startReactNative/);
  });

  test('there is no push entitlement, and no waking for a push', () => {
    expect(generated('ios/TimeLedger/TimeLedger.entitlements')).not.toContain('aps-environment');
    expect(generated('ios/TimeLedger/Info.plist')).not.toContain('remote-notification');
  });

  test('arbitrary loads are off, and only the camera, photos and Face ID are asked for', () => {
    const plist = generated('ios/TimeLedger/Info.plist');
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    const asked = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)];
    expect(asked.map(([, name]) => name).sort()).toEqual(['Camera', 'FaceID', 'PhotoLibrary']);
    for (const [, , text] of asked) expect(text).toContain('your ledger');
  });
});

test('a phone set to a right-to-left language does not mirror the English screens', () => {
  expect(generated('android/app/src/main/res/values/strings.xml')).toMatch(/ExpoLocalization_supportsRTL"[^>]*>false</);
  expect(generated('ios/TimeLedger/Info.plist')).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false\/>/);
});

test('a Chinese phone names the app and asks for permissions in Chinese', () => {
  expect(generated('android/app/src/main/res/values-b+zh+Hans/strings.xml')).toContain('时间账本');
  const strings = generated('ios/TimeLedger/Supporting/zh-Hans.lproj/InfoPlist.strings');
  expect(strings).toContain('时间账本');
  expect(strings.match(/UsageDescription/g)).toHaveLength(3);
});
