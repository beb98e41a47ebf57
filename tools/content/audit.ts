// Usage: npm run content:audit [-- --skill NAME]
import { parseArgs } from 'node:util';

import { formatScopeFigures } from './auditFigures';
import { auditBundledContent } from './bundledContent';
import { parseEnumValue, runCommand } from './commandLine';
import { readFileSizes } from './files';
import { formatViolation, type Scope, SCOPES } from './violation';
import { MEDIA_DIRECTORY } from '../common/directories';

function runAudit(): number {
  const { values } = parseArgs({ options: { skill: { type: 'string' } } });
  const scopes: readonly Scope[] =
    values.skill === undefined ? SCOPES : [parseEnumValue('--skill', values.skill, SCOPES)];

  const { bank, violations } = auditBundledContent();
  const mediaSizes = readFileSizes(MEDIA_DIRECTORY);
  for (const scope of scopes) console.log(`${formatScopeFigures(bank, mediaSizes, scope)}\n`);

  const reportedViolations = scopes.flatMap((scope) =>
    violations.filter((violation) => violation.scope === scope),
  );
  for (const violation of reportedViolations) console.log(formatViolation(violation));
  console.log(`Violations: ${reportedViolations.length}`);
  return reportedViolations.length === 0 ? 0 : 1;
}

runCommand(runAudit);
