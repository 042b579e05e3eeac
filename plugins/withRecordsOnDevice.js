// Both systems copy an app's files to their cloud unless told not to, and Expo's libraries ask for more permissions
// than this app uses.
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const permission = (name) => `android.permission.${name}`;

// Android 12 and later. The secure store's keys do not travel, so its entries would be unreadable on a new phone.
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n')}
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

// Development builds need the network to reach Metro, so only the release build's manifest removes it.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="${permission('INTERNET')}" tools:node="remove" />
</manifest>
`;

// The database and the photos both lie in Documents. The flag covers all that a folder holds, now or later.
const EXCLUDE_FROM_ICLOUD = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documents.setResourceValues(backupValues)

`;
const LAUNCH_METHOD = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

const withAndroidFiles = (config, files) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [path, text] of Object.entries(files)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, text);
      }
      return mod;
    },
  ]);

const withManifestRules = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/data_extraction_rules';
    // expo-image-picker needs this for the camera, but only up to Android 9.
    const storage = mod.modResults.manifest['uses-permission'].find(
      (entry) => entry.$['android:name'] === permission('WRITE_EXTERNAL_STORAGE'),
    );
    Object.assign(storage.$, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    return mod;
  });

const withoutICloud = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_FROM_ICLOUD)) return mod;
    if (!LAUNCH_METHOD.test(contents)) throw new Error('AppDelegate has no launch method to exclude iCloud backup in.');
    mod.modResults.contents = contents.replace(LAUNCH_METHOD, (opening) => opening + EXCLUDE_FROM_ICLOUD);
    return mod;
  });

module.exports = (config) =>
  withAndroidFiles(withManifestRules(withoutICloud(config)), {
    'main/res/xml/data_extraction_rules.xml': EXTRACTION_RULES,
    'release/AndroidManifest.xml': RELEASE_MANIFEST,
  });
