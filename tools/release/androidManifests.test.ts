import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { checkAndroidManifests, type ManifestsBySourceSet } from './androidManifests';

const { addBlockedPermissions, ensurePermissions, removePermissions } = AndroidConfig.Permissions;

let manifests: ManifestsBySourceSet;

function createManifest(): AndroidManifest {
  return {
    manifest: { $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' }, queries: [] },
  };
}

function setAllowBackup({ manifest }: AndroidManifest, value: 'true' | 'false'): void {
  manifest.application = [
    { $: { 'android:name': '.MainApplication', 'android:allowBackup': value } },
  ];
}

beforeEach(() => {
  manifests = { main: createManifest(), debug: createManifest(), release: createManifest() };
  setAllowBackup(manifests.main, 'false');
  ensurePermissions(manifests.main, ['INTERNET', 'ACCESS_NETWORK_STATE', 'VIBRATE']);
  addBlockedPermissions(manifests.main, [
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  addBlockedPermissions(manifests.release, ['INTERNET']);
});

test('accepts manifests that remove INTERNET from release only', () => {
  expect(checkAndroidManifests(manifests)).toEqual([]);
});

test('rejects a release that inherits INTERNET from main', () => {
  manifests.release = createManifest();
  expect(checkAndroidManifests(manifests)).toEqual([
    'Release requests android.permission.INTERNET',
  ]);
});

test('rejects a missing removal marker', () => {
  removePermissions(manifests.main, ['READ_EXTERNAL_STORAGE']);
  expect(checkAndroidManifests(manifests)).toEqual([
    'Release has no removal marker for android.permission.READ_EXTERNAL_STORAGE',
  ]);
});

test('rejects an additional permission', () => {
  ensurePermissions(manifests.main, ['CAMERA']);
  expect(checkAndroidManifests(manifests)).toEqual(['Release requests android.permission.CAMERA']);
});

test('rejects the removal of a required permission', () => {
  addBlockedPermissions(manifests.release, ['VIBRATE']);
  expect(checkAndroidManifests(manifests)).toEqual(['Release lacks android.permission.VIBRATE']);
});

test('rejects a debug build without INTERNET', () => {
  addBlockedPermissions(manifests.main, ['INTERNET']);
  expect(checkAndroidManifests(manifests)).toEqual(['Debug lacks android.permission.INTERNET']);
});

test('rejects enabled backup', () => {
  setAllowBackup(manifests.main, 'true');
  expect(checkAndroidManifests(manifests)).toEqual([
    'Release does not set android:allowBackup to false',
  ]);
});
