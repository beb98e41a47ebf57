import { z } from 'zod';

import { runPackageExecutable } from './runPackageExecutable';

const PLATFORMS = ['apple', 'android'];
const BILLING_PACKAGE_NAME = 'store-billing';

/** expo-updates contacts a server, and expo-notifications links Firebase. */
const FORBIDDEN_PACKAGE_NAMES = ['expo-updates', 'expo-notifications'];

const resolutionSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

function getLinkedPackageNames(projectDirectory: string, platform: string): string[] {
  const output = runPackageExecutable(
    ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    projectDirectory,
  );
  return resolutionSchema.parse(JSON.parse(output)).modules.map(({ packageName }) => packageName);
}

export function checkAutolinking(projectDirectory: string): string[] {
  return PLATFORMS.flatMap((platform) => {
    const packageNames = getLinkedPackageNames(projectDirectory, platform);
    const violations = packageNames
      .filter((packageName) => FORBIDDEN_PACKAGE_NAMES.includes(packageName))
      .map((packageName) => `${packageName} must not be linked on ${platform}`);
    if (!packageNames.includes(BILLING_PACKAGE_NAME)) {
      violations.push(`${BILLING_PACKAGE_NAME} is not linked on ${platform}`);
    }
    return violations;
  });
}
