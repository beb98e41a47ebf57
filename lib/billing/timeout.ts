const STORE_TIMEOUT_MILLISECONDS = 15_000;

export class StoreTimeoutError extends Error {
  constructor() {
    super(`The store did not respond within ${STORE_TIMEOUT_MILLISECONDS} ms`);
    this.name = 'StoreTimeoutError';
  }
}

/**
 * Settles like `request`, or rejects with `StoreTimeoutError` after `STORE_TIMEOUT_MILLISECONDS`.
 * `onLateResult` receives a result that arrives after the timeout. Never pass a request that opens
 * a payment or sign-in sheet.
 */
export function applyTimeout<Result>(
  request: Promise<Result>,
  onLateResult?: (result: Result) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      reject(new StoreTimeoutError());
    }, STORE_TIMEOUT_MILLISECONDS);

    request
      .then((result) => (hasTimedOut ? onLateResult?.(result) : resolve(result)))
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}
