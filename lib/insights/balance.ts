import type { FirstAnswer } from './firstAnswers';

/** The absolute z-score from which a difference between the two error rates is reported. */
export const TENDENCY_Z_SCORE = 1.9;

type DirectionalErrorType = 'falsePositive' | 'falseNegative';
export type Tendency = DirectionalErrorType | 'balanced';

interface ErrorRate {
  errorCount: number;
  /** The number of answered items that offered an option with this error type. */
  opportunityCount: number;
}

export interface Balance {
  falsePositives: ErrorRate;
  falseNegatives: ErrorRate;
  nullSignalCount: number;
  /** The null-signal items that were answered with full credit. */
  recognizedNullSignalCount: number;
  /** Positive when the false-positive rate is the higher one. */
  zScore: number;
  tendency: Tendency;
}

function getErrorRate(answers: readonly FirstAnswer[], errorType: DirectionalErrorType): ErrorRate {
  const opportunities = answers.filter(({ item }) =>
    item.options.some((option) => option.errorType === errorType),
  );
  const errors = opportunities.filter(({ option }) => option.errorType === errorType);
  return { errorCount: errors.length, opportunityCount: opportunities.length };
}

/** Pooled two-proportion z-test. Returns 0 where the statistic is undefined. */
function getZScore(first: ErrorRate, second: ErrorRate): number {
  if (first.opportunityCount === 0 || second.opportunityCount === 0) return 0;
  const pooledRate =
    (first.errorCount + second.errorCount) / (first.opportunityCount + second.opportunityCount);
  const variance =
    pooledRate * (1 - pooledRate) * (1 / first.opportunityCount + 1 / second.opportunityCount);
  if (variance === 0) return 0;
  const rateDifference =
    first.errorCount / first.opportunityCount - second.errorCount / second.opportunityCount;
  return rateDifference / Math.sqrt(variance);
}

function getTendency(zScore: number): Tendency {
  if (Math.abs(zScore) < TENDENCY_Z_SCORE) return 'balanced';
  return zScore > 0 ? 'falsePositive' : 'falseNegative';
}

export function getBalance(answers: readonly FirstAnswer[]): Balance {
  const falsePositives = getErrorRate(answers, 'falsePositive');
  const falseNegatives = getErrorRate(answers, 'falseNegative');
  const nullSignalAnswers = answers.filter(({ item }) => item.isNullSignal);
  const zScore = getZScore(falsePositives, falseNegatives);
  return {
    falsePositives,
    falseNegatives,
    nullSignalCount: nullSignalAnswers.length,
    recognizedNullSignalCount: nullSignalAnswers.filter(({ option }) => option.credit === 1).length,
    zScore,
    tendency: getTendency(zScore),
  };
}
