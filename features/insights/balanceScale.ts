import type { Tendency } from '@/lib/insights/balance';

/** The z-score at either end of the meter and the chart. Larger values are drawn at the end. */
const MAX_DISPLAYED_Z_SCORE = 5;

export const TENDENCY_LABELS: Record<Tendency, string> = {
  falsePositive: 'Reading too much in',
  balanced: 'Balanced',
  falseNegative: 'Missing signals',
};

/** Maps a z-score to [0, 1], where 0.5 means equal error rates. */
export function getScaleFraction(zScore: number): number {
  return Math.min(Math.max(0.5 + zScore / (2 * MAX_DISPLAYED_Z_SCORE), 0), 1);
}
