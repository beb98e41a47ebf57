import path from 'node:path';

import { checkAutolinking } from './autolinking';
import { checkBundle, formatMegabytes, readBundles } from './bundles';
import { checkPrebuild } from './prebuild';
import { PROJECT_DIRECTORY } from '../common/directories';
import { getErrorMessage } from '../common/errors';

/** Returns one message for each violation. */
type Check = () => string[] | Promise<string[]>;

function checkExport(): string[] {
  const bundles = readBundles(path.join(PROJECT_DIRECTORY, 'dist'));
  for (const { platform, byteCount } of bundles) {
    console.log(`${platform} bytecode: ${formatMegabytes(byteCount)}`);
  }
  return bundles.flatMap(checkBundle);
}

async function collectViolations(check: Check): Promise<string[]> {
  try {
    return await check();
  } catch (error) {
    return [getErrorMessage(error)];
  }
}

async function runChecks(checksByName: Record<string, Check>): Promise<void> {
  for (const [name, check] of Object.entries(checksByName)) {
    const violations = await collectViolations(check);
    console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    violations.forEach((violation) => console.log(`  ${violation}`));
    if (violations.length > 0) process.exitCode = 1;
  }
}

void runChecks({
  'Production export': checkExport,
  Autolinking: () => checkAutolinking(PROJECT_DIRECTORY),
  'Native privacy settings': () => checkPrebuild(PROJECT_DIRECTORY),
});
