import { sumValues } from '@/lib/arrays';

/** Returns NaN when `values` is empty, so that no comparison with a limit holds. */
export function getMean(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

/** Returns the percentage of `values` that satisfy `predicate`, or NaN when `values` is empty. */
export function getPercentage<T>(values: readonly T[], predicate: (value: T) => boolean): number {
  return (100 * values.filter(predicate).length) / values.length;
}

export function formatPercentage(percentage: number): string {
  return Number.isNaN(percentage) ? 'n/a' : `${percentage.toFixed(1)}%`;
}

/** Returns the upper median, or NaN when `values` is empty. */
export function getMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)] ?? NaN;
}
