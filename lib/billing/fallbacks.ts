import { StoreTimeoutError } from './timeout';
import type { Billing } from './types';

/** The results when the native module is absent. */
export const UNREACHABLE_BILLING: Billing = {
  getProduct: async () => null,
  buy: async () => 'unreachable',
  restore: async () => 'unreachable',
  checkOwnership: async () => 'unknown',
  subscribeToOwnership: () => () => undefined,
};

/** Converts each rejection of `billing` to a result that leaves the entitlement unchanged. */
export function catchBillingErrors(billing: Billing): Billing {
  return {
    getProduct: () => billing.getProduct().catch(() => null),
    buy: () =>
      billing
        .buy()
        .catch((error: unknown) => (error instanceof StoreTimeoutError ? 'unreachable' : 'failed')),
    restore: () => billing.restore().catch(() => 'unreachable'),
    checkOwnership: () => billing.checkOwnership().catch(() => 'unknown'),
    subscribeToOwnership: (listener) => billing.subscribeToOwnership(listener),
  };
}
