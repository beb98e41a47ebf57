import type { AndroidManifest } from 'expo/config-plugins';

const INTERNET = 'android.permission.INTERNET';

/** Libraries also declare these, so each needs a removal marker: absence is not sufficient. */
const REMOVED_PERMISSIONS = [
  INTERNET,
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const REQUIRED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.VIBRATE',
];

type PermissionState = 'requested' | 'removed';

export interface ManifestsBySourceSet {
  main: AndroidManifest;
  debug: AndroidManifest;
  release: AndroidManifest;
}

/** `manifests` are in ascending priority: a later declaration overrides an earlier one. */
function mergePermissions(manifests: AndroidManifest[]): Map<string, PermissionState> {
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  return new Map(
    elements.map(({ $: attributes }) => [
      attributes['android:name'],
      attributes['tools:node'] === 'remove' ? 'removed' : 'requested',
    ]),
  );
}

function getAllowBackup({ manifest }: AndroidManifest): string | undefined {
  return manifest.application?.[0]?.$['android:allowBackup'];
}

export function checkAndroidManifests({ main, debug, release }: ManifestsBySourceSet): string[] {
  const violations: string[] = [];
  const releasePermissions = mergePermissions([main, release]);

  for (const name of REMOVED_PERMISSIONS) {
    if (!releasePermissions.has(name)) violations.push(`Release has no removal marker for ${name}`);
  }
  for (const name of REQUIRED_PERMISSIONS) {
    if (releasePermissions.get(name) !== 'requested') violations.push(`Release lacks ${name}`);
  }
  for (const [name, state] of releasePermissions) {
    if (state === 'requested' && !REQUIRED_PERMISSIONS.includes(name)) {
      violations.push(`Release requests ${name}`);
    }
  }
  if (mergePermissions([main, debug]).get(INTERNET) !== 'requested') {
    violations.push(`Debug lacks ${INTERNET}`);
  }
  if ((getAllowBackup(release) ?? getAllowBackup(main)) !== 'false') {
    violations.push('Release does not set android:allowBackup to false');
  }
  return violations;
}
