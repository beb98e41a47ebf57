import { groupByKey } from '@/lib/arrays';
import { type RandomSource, shuffleArray } from '@/lib/random';

import type { Question, Sheet } from './types';

/**
 * Distributes `questions` over sheets whose sizes differ by at most one, with no exclusion key
 * twice on a sheet. `requestedSheetCount` defaults to the smallest count that allows this.
 */
export function assignSheets(
  questions: readonly Question[],
  random: RandomSource,
  requestedSheetCount?: number,
): Sheet[] {
  const groups = [...groupByKey(questions, (question) => question.exclusionKey).values()];
  const minSheetCount = Math.max(...groups.map((group) => group.length));
  const sheetCount = Math.min(requestedSheetCount ?? minSheetCount, questions.length);
  if (sheetCount < minSheetCount) {
    throw new Error(
      `--sheet-count must be at least ${minSheetCount} to separate related questions; received ${sheetCount}`,
    );
  }

  // A group's members are adjacent, so round-robin assignment puts them on different sheets.
  const orderedQuestions = groups.flatMap((group) => shuffleArray(group, random));
  let nextQuestionNumber = 1;
  return Array.from({ length: sheetCount }, (_, sheetIndex) => {
    const sheetQuestions = orderedQuestions.filter((_, index) => index % sheetCount === sheetIndex);
    return {
      name: `sheet-${sheetIndex + 1}`,
      questions: shuffleArray(sheetQuestions, random).map((question) => ({
        ...question,
        questionNumber: nextQuestionNumber++,
      })),
    };
  });
}
