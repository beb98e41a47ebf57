import type { StoreApi } from 'zustand/vanilla';

import { FULL_UNLOCK_PRODUCT_ID, type Ownership } from '@/lib/billing/types';

import type { ActionContext } from './actionContext';
import { revalidateOpenSession } from './openSession';

export type PurchaseNotice = 'pending' | 'failed' | 'none' | 'unreachable';

export interface PurchaseState {
  isLoadingPrice: boolean;
  displayPrice: string | null;
  activeOperation: 'buy' | 'restore' | null;
  notice: PurchaseNotice | null;
  hasUnlockNotice: boolean;
}

export const INITIAL_PURCHASE_STATE: PurchaseState = {
  isLoadingPrice: true,
  displayPrice: null,
  activeOperation: null,
  notice: null,
  hasUnlockNotice: false,
};

export interface PurchaseActions {
  /** Also clears the notice of an earlier operation, unless a payment is still pending. */
  loadPrice: () => Promise<void>;
  buyFullUnlock: () => Promise<void>;
  restorePurchase: () => Promise<void>;
  refreshOwnership: () => Promise<void>;
  dismissUnlockNotice: () => void;
  /** Returns the unsubscriber. */
  subscribeToOwnership: () => () => void;
}

export function createPurchaseActions(
  context: ActionContext,
  purchaseStore: StoreApi<PurchaseState>,
): PurchaseActions {
  const { billing } = context.services;

  function setFullUnlock(fullUnlock: boolean): void {
    if (context.profileStore.getState().entitlement.fullUnlock === fullUnlock) return;
    context.updateProfile((_, now) => ({
      entitlement: {
        fullUnlock,
        productId: FULL_UNLOCK_PRODUCT_ID,
        verifiedAt: fullUnlock ? now.toISOString() : undefined,
      },
    }));
    revalidateOpenSession(context);
    purchaseStore.setState({ notice: null, hasUnlockNotice: fullUnlock });
  }

  function applyOwnership(ownership: Ownership): void {
    if (ownership !== 'unknown') setFullUnlock(ownership === 'owned');
  }

  async function runOperation(
    activeOperation: 'buy' | 'restore',
    operation: () => Promise<PurchaseNotice | null>,
  ): Promise<void> {
    if (purchaseStore.getState().activeOperation) return;
    purchaseStore.setState({ activeOperation, notice: null });
    purchaseStore.setState({ notice: await operation(), activeOperation: null });
  }

  return {
    async loadPrice() {
      purchaseStore.setState(({ notice }) => ({
        isLoadingPrice: true,
        notice: notice === 'pending' ? notice : null,
      }));
      const product = await billing.getProduct();
      purchaseStore.setState({
        isLoadingPrice: false,
        displayPrice: product?.displayPrice ?? null,
      });
    },

    buyFullUnlock: () =>
      runOperation('buy', async () => {
        const result = await billing.buy();
        if (result === 'purchased') setFullUnlock(true);
        return result === 'purchased' || result === 'cancelled' ? null : result;
      }),

    restorePurchase: () =>
      runOperation('restore', async () => {
        const result = await billing.restore();
        if (result === 'found' || result === 'none') setFullUnlock(result === 'found');
        return result === 'found' ? null : result;
      }),

    refreshOwnership: async () => applyOwnership(await billing.checkOwnership()),

    dismissUnlockNotice: () => purchaseStore.setState({ hasUnlockNotice: false }),

    subscribeToOwnership: () => billing.subscribeToOwnership(applyOwnership),
  };
}
