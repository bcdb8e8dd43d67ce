import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { EXPO_ENVIRONMENT } from '../../dev/loopback.js';
import { readProjectJson, resolveFromRoot } from '../../dev/stack/paths.js';

/** Returns the manifest, Info.plist and entitlements that `expo prebuild` would write. */
function introspectNativeConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: resolveFromRoot('mobile'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges the manifest of each native package into the app's. */
function listPackagePermissions() {
  const { dependencies } = readProjectJson('mobile/package.json');
  return Object.keys(dependencies)
    .map((name) => resolveFromRoot(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((manifest) => [...manifest.matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, permission]) => permission);
}

const { android, ios } = introspectNativeConfig();

test('the Android app declares only the permissions that it uses', () => {
  const entries = android.manifest.manifest['uses-permission'].map((element) => element.$);
  const permissions = new Set(listPackagePermissions());
  for (const { 'android:name': name, 'tools:node': mergeRule } of entries) {
    if (mergeRule === 'remove') permissions.delete(name);
    else permissions.add(name);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    // expo-image-picker opens the camera on Android 9 and older only with this permission.
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the iOS app asks only for the camera, Face ID and photos', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the iOS app has no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

// Android 12 ignores allowBackup in a device transfer. These rules include only shared preferences.
test('the Android app excludes its files from backups and device transfers', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});
