// Usage: npm run content:trial -- --audience adult|teen [--seed N]
import { parseArgs } from 'node:util';

import { LEARNER_AUDIENCES } from '@/lib/content/constants';

import { parseEnumValue, parsePositiveInteger, runCommand } from './commandLine';
import { formatTrial } from './formatTrial';
import { NEW_LEARNER, simulateLearner } from '../simulation/simulateLearner';

function runTrial(): number {
  const { values } = parseArgs({
    options: { audience: { type: 'string' }, seed: { type: 'string', default: '1' } },
  });
  const audience = parseEnumValue('--audience', values.audience, LEARNER_AUDIENCES);
  const seed = parsePositiveInteger('--seed', values.seed);
  const days = simulateLearner({ ...NEW_LEARNER, teenMode: audience === 'teen', seed });
  console.log(formatTrial(days, audience));
  return 0;
}

runCommand(runTrial);
