import { groupByKey, sumValues } from '../arrays';
import type { FirstAnswer } from './firstAnswers';

const MAX_LISTED_CUE_COUNT = 4;
const MAX_WEAK_CUE_MEAN_CREDIT = 0.7;
const MIN_STRONG_CUE_ANSWER_COUNT = 2;

export interface CueSummary {
  cueId: string;
  answerCount: number;
  /** The number of answers with less than full credit. */
  errorCount: number;
  creditDeficit: number;
}

function summarizeCues(answers: readonly FirstAnswer[]): CueSummary[] {
  return [...groupByKey(answers, ({ item }) => item.cueId)].map(([cueId, cueAnswers]) => ({
    cueId,
    answerCount: cueAnswers.length,
    errorCount: cueAnswers.filter(({ option }) => option.credit < 1).length,
    creditDeficit: sumValues(cueAnswers.map(({ option }) => 1 - option.credit)),
  }));
}

export function selectWeakCues(answers: readonly FirstAnswer[]): CueSummary[] {
  return summarizeCues(answers)
    .filter((cue) => 1 - cue.creditDeficit / cue.answerCount <= MAX_WEAK_CUE_MEAN_CREDIT)
    .sort((first, second) => second.creditDeficit - first.creditDeficit)
    .slice(0, MAX_LISTED_CUE_COUNT);
}

export function selectStrongCues(answers: readonly FirstAnswer[]): CueSummary[] {
  return summarizeCues(answers)
    .filter((cue) => cue.errorCount === 0 && cue.answerCount >= MIN_STRONG_CUE_ANSWER_COUNT)
    .sort((first, second) => second.answerCount - first.answerCount)
    .slice(0, MAX_LISTED_CUE_COUNT);
}
