import { parseArgs } from 'node:util';

import { LEVELS, SKILLS } from '@/lib/content/constants';

import { scoreReview } from './blindReview/scoreReview';
import { REVIEW_TYPES, type ReviewSelection } from './blindReview/types';
import { writeReview } from './blindReview/writeReview';
import { loadBundledContent } from './bundledContent';
import { parseEnumValue, parsePositiveInteger, runCommand } from './commandLine';
import { formatViolation } from './violation';

const USAGE = `Usage:
  npm run content:review -- write --type ${REVIEW_TYPES.join('|')}
    --output-directory DIR [--skill a,b] [--ids a,b] [--media none|only] [--level N]
    [--sample-size N] [--sheet-count N] [--seed N]
  npm run content:review -- score --output-directory DIR`;

const OPTIONS = {
  type: { type: 'string' },
  'output-directory': { type: 'string' },
  skill: { type: 'string' },
  ids: { type: 'string' },
  media: { type: 'string' },
  level: { type: 'string' },
  'sample-size': { type: 'string' },
  'sheet-count': { type: 'string' },
  seed: { type: 'string' },
} as const;
const REVIEW_SCOPES = [...SKILLS, 'eyesFaces', 'stories'] as const;
const DEFAULT_SEED = '1';

type OptionValues = Partial<Record<keyof typeof OPTIONS, string>>;

function parseSelection({
  skill,
  ids,
  media,
  level,
  'sample-size': sampleSize,
}: OptionValues): ReviewSelection {
  return {
    scopes: skill?.split(',').map((name) => parseEnumValue('--skill', name, REVIEW_SCOPES)),
    ids: ids?.split(','),
    media: media ? parseEnumValue('--media', media, ['none', 'only'] as const) : undefined,
    level: level ? parseEnumValue('--level', level, LEVELS) : undefined,
    sampleSize: sampleSize ? parsePositiveInteger('--sample-size', sampleSize) : undefined,
  };
}

function runWrite(outputDirectory: string, values: OptionValues): number {
  const { bank, violations } = loadBundledContent();
  for (const violation of violations) console.warn(`Warning: ${formatViolation(violation)}`);
  const sheetCount = values['sheet-count'];
  const summaryLines = writeReview(bank, {
    type: parseEnumValue('--type', values.type, REVIEW_TYPES),
    outputDirectory,
    selection: parseSelection(values),
    seed: values.seed ?? DEFAULT_SEED,
    sheetCount: sheetCount ? parsePositiveInteger('--sheet-count', sheetCount) : undefined,
  });
  console.log(summaryLines.join('\n'));
  return 0;
}

function runScore(outputDirectory: string): number {
  const { report, errors, isLimitMet } = scoreReview(outputDirectory);
  console.log(report);
  if (errors.length > 0) {
    throw new Error(['The figures above cover only the valid answers:', ...errors].join('\n'));
  }
  return isLimitMet ? 0 : 1;
}

function runReview(): number {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const outputDirectory = values['output-directory'];
  if (!outputDirectory || positionals.length !== 1) throw new Error(USAGE);
  const subcommand = parseEnumValue('The subcommand', positionals[0], ['write', 'score']);
  return subcommand === 'write' ? runWrite(outputDirectory, values) : runScore(outputDirectory);
}

runCommand(runReview);
