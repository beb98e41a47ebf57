import { createOwnershipEmitter } from '@/lib/billing/ownershipEmitter';
import {
  FULL_UNLOCK_PRODUCT_ID,
  type Billing,
  type BuyResult,
  type Ownership,
  type RestoreResult,
} from '@/lib/billing/types';

export interface FakeBillingScript {
  /** `null` makes `getProduct()` resolve to null. */
  displayPrice: string | null;
  buyResult: BuyResult;
  restoreResult: RestoreResult;
  ownership: Ownership;
  /** Applies to every call. 0 uses no timer, so calls also resolve under fake timers. */
  delayMilliseconds: number;
}

export interface FakeBilling extends Billing {
  /** Merges `changes` into the script. Calls that are still delayed return the new values. */
  updateScript(changes: Partial<FakeBillingScript>): void;
  /** Sends `ownership` to every subscriber. The script does not change. */
  emitOwnership(ownership: Ownership): void;
}

const DEFAULT_SCRIPT: FakeBillingScript = {
  displayPrice: '$14.99',
  buyResult: 'purchased',
  restoreResult: 'none',
  ownership: 'unknown',
  delayMilliseconds: 0,
};

/** Returns a `Billing` whose results come from `script` instead of a store. */
export function createFakeBilling(script: Partial<FakeBillingScript> = {}): FakeBilling {
  let currentScript: FakeBillingScript = { ...DEFAULT_SCRIPT, ...script };

  async function readScriptAfterDelay(): Promise<FakeBillingScript> {
    if (currentScript.delayMilliseconds > 0) {
      await new Promise((resolve) => setTimeout(resolve, currentScript.delayMilliseconds));
    }
    return currentScript;
  }

  return {
    ...createOwnershipEmitter(),
    async getProduct() {
      const { displayPrice } = await readScriptAfterDelay();
      return displayPrice === null ? null : { productId: FULL_UNLOCK_PRODUCT_ID, displayPrice };
    },
    buy: async () => (await readScriptAfterDelay()).buyResult,
    restore: async () => (await readScriptAfterDelay()).restoreResult,
    checkOwnership: async () => (await readScriptAfterDelay()).ownership,
    updateScript(changes) {
      currentScript = { ...currentScript, ...changes };
    },
  };
}
