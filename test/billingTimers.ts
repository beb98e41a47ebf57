/** The expected store timeout. Not imported from `lib/billing`, so that a change fails the tests. */
export const TIMEOUT_MILLISECONDS = 15_000;
export const HOUR_MILLISECONDS = 3_600_000;
export const UNSETTLED_PROMISE = new Promise<never>(() => undefined);

export function delayResult<Result>(result: Result, delayMilliseconds: number): Promise<Result> {
  return new Promise((resolve) => setTimeout(() => resolve(result), delayMilliseconds));
}
