import {
  PlayResponseCode,
  type PlayBillingModule,
  type PlayPurchasesResult,
} from '@/modules/store-billing/playTypes';

import { catchBillingErrors, UNREACHABLE_BILLING } from './fallbacks';
import { createOwnershipEmitter } from './ownershipEmitter';
import { createPlayClient } from './playClient';
import { FULL_UNLOCK_PRODUCT_ID, type Billing } from './types';

type PurchaseStatus = 'purchased' | 'pending' | 'empty' | 'error';

/** After these codes the account may own the product although the purchase flow failed. */
const INCONCLUSIVE_RESPONSE_CODES: readonly number[] = [
  PlayResponseCode.ITEM_ALREADY_OWNED,
  PlayResponseCode.NETWORK_ERROR,
  PlayResponseCode.SERVICE_DISCONNECTED,
  PlayResponseCode.SERVICE_TIMEOUT,
  PlayResponseCode.SERVICE_UNAVAILABLE,
  PlayResponseCode.ERROR,
];

function getPurchaseStatus({ responseCode, purchases }: PlayPurchasesResult): PurchaseStatus {
  if (responseCode !== PlayResponseCode.OK) return 'error';
  if (purchases.length === 0) return 'empty';
  if (purchases.some(({ state }) => state === 'purchased')) return 'purchased';
  if (purchases.some(({ state }) => state === 'pending')) return 'pending';
  return 'error';
}

function isInconclusive(result: PlayPurchasesResult): boolean {
  return (
    getPurchaseStatus(result) === 'empty' ||
    INCONCLUSIVE_RESPONSE_CODES.includes(result.responseCode)
  );
}

/** Maps Play's results to `Billing`. A null `nativeModule` means that the store is unreachable. */
export function createPlayBilling(nativeModule: PlayBillingModule | null): Billing {
  if (nativeModule === null) return UNREACHABLE_BILLING;

  const { emitOwnership, subscribeToOwnership } = createOwnershipEmitter();
  const client = createPlayClient(nativeModule, (result) => {
    if (getPurchaseStatus(result) === 'purchased') emitOwnership('owned');
  });

  return catchBillingErrors({
    async getProduct() {
      const { displayPrice } = await client.queryProduct();
      return displayPrice ? { productId: FULL_UNLOCK_PRODUCT_ID, displayPrice } : null;
    },

    async buy() {
      const flowResult = await client.runPurchaseFlow();
      if (flowResult.responseCode === PlayResponseCode.USER_CANCELED) return 'cancelled';
      const result = isInconclusive(flowResult) ? await client.queryPurchases() : flowResult;
      const status = getPurchaseStatus(result);
      return status === 'purchased' || status === 'pending' ? status : 'failed';
    },

    async restore() {
      switch (getPurchaseStatus(await client.queryPurchases())) {
        case 'purchased':
          return 'found';
        case 'pending':
          return 'pending';
        case 'empty':
          // Offline, Play responds OK from a cache that may never have been filled.
          return nativeModule.isNetworkValidated() ? 'none' : 'unreachable';
        case 'error':
          return 'unreachable';
      }
    },

    async checkOwnership() {
      return getPurchaseStatus(await client.queryPurchases()) === 'purchased' ? 'owned' : 'unknown';
    },

    subscribeToOwnership,
  });
}
