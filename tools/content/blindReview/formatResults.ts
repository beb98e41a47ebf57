import { groupByKey } from '@/lib/arrays';

import type { Answer } from './parseAnswers';
import { getFailures, isEvidenceWithheld, LIMITS_BY_REVIEW_TYPE, scoreAnswers } from './scoring';
import type { ReviewType } from './types';
import { formatPercentage } from '../../common/statistics';

function groupByCategory(answers: readonly Answer[]): [string, Answer[]][] {
  return [...groupByKey(answers, (answer) => answer.question.category)].sort(([first], [second]) =>
    first.localeCompare(second),
  );
}

function formatScore(answers: readonly Answer[], type: ReviewType): string {
  const score = scoreAnswers(answers);
  if (score.answerCount === 0) return 'no answers';
  if (type === 'appearance') {
    return `mean rating ${score.meanRating.toFixed(2)} over ${score.answerCount} pictures, ${formatPercentage(score.hitPercentage)} rated above 2`;
  }
  return [
    `${score.passCount}/${score.answerCount} pass (${formatPercentage(score.passPercentage)})`,
    `${formatPercentage(score.hitPercentage)} ignoring flags`,
    `chance ${formatPercentage(score.chancePercentage)}`,
  ].join(', ');
}

export function formatScores(answers: readonly Answer[], type: ReviewType): string {
  const limit = LIMITS_BY_REVIEW_TYPE[type];
  return [
    ...groupByCategory(answers).map(
      ([category, group]) => `${category}: ${formatScore(group, type)}`,
    ),
    `overall: ${formatScore(answers, type)}`,
    `limit (${limit.description}): ${limit.isMet(scoreAnswers(answers)) ? 'met' : 'not met'}`,
  ].join('\n');
}

function formatFailure({ question, choice, flag }: Answer, type: ReviewType): string {
  const lines = [`- ${question.sourceId}`, `  - Chosen: ${choice.text}`];
  if (type !== 'appearance') {
    lines.push(`  - Best: ${question.choices.find(({ isExpected }) => isExpected)?.text}`);
  }
  if (flag) lines.push(`  - Flag: ${flag}`);
  return lines.join('\n');
}

export function formatFailures(answers: readonly Answer[], type: ReviewType): string {
  const failures = getFailures(answers, type);
  const title = isEvidenceWithheld(type) ? 'Solved without the evidence' : 'Failures';
  const sections = groupByCategory(failures).map(([category, group]) => {
    const entries = group.map((answer) => formatFailure(answer, type)).sort();
    return `## ${category}\n\n${entries.join('\n')}\n`;
  });
  return [`# ${title}: ${failures.length}\n`, ...sections].join('\n');
}
