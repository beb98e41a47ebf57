import type {
  StoreKitBillingModule,
  StoreKitTransaction,
} from '@/modules/store-billing/storeKitTypes';

import { catchBillingErrors, UNREACHABLE_BILLING } from './fallbacks';
import { createOwnershipEmitter } from './ownershipEmitter';
import { applyTimeout } from './timeout';
import { FULL_UNLOCK_PRODUCT_ID, type Billing, type Ownership, type Product } from './types';

function isFullUnlock({ productId }: StoreKitTransaction): boolean {
  return productId === FULL_UNLOCK_PRODUCT_ID;
}

function grantsAccess({ isVerified, isRevoked }: StoreKitTransaction): boolean {
  return isVerified && !isRevoked;
}

function isVerifiedRevocation({ isVerified, isRevoked }: StoreKitTransaction): boolean {
  return isVerified && isRevoked;
}

function getOwnership(transactions: StoreKitTransaction[]): Ownership {
  if (transactions.length === 0) return 'unknown';
  if (transactions.some(grantsAccess)) return 'owned';
  return transactions.every(isVerifiedRevocation) ? 'revoked' : 'unknown';
}

function createAdapter(nativeModule: StoreKitBillingModule): Billing {
  const { emitOwnership, subscribeToOwnership } = createOwnershipEmitter();

  function finishTransaction({ isVerified, transactionId }: StoreKitTransaction): void {
    if (!isVerified) return;
    // A failure must not block the unlock. The next query retries.
    nativeModule.finishTransaction(transactionId).catch(() => undefined);
  }

  /** Keeps only the full unlock's transactions, and finishes them. */
  function processTransactions(allTransactions: StoreKitTransaction[]): StoreKitTransaction[] {
    const transactions = allTransactions.filter(isFullUnlock);
    transactions.forEach(finishTransaction);
    return transactions;
  }

  function queryTransactions(): Promise<StoreKitTransaction[]> {
    const request = nativeModule.queryTransactions().then(processTransactions);
    return applyTimeout(request, (lateTransactions) => {
      if (lateTransactions.some(grantsAccess)) emitOwnership('owned');
    });
  }

  async function getProduct(): Promise<Product | null> {
    const displayPrice = await applyTimeout(nativeModule.queryProduct(FULL_UNLOCK_PRODUCT_ID));
    return displayPrice ? { productId: FULL_UNLOCK_PRODUCT_ID, displayPrice } : null;
  }

  /** A repeat purchase or Family Sharing can still grant access after one revocation. */
  async function reportRevocation(revokedTransactionId: string): Promise<void> {
    const transactions = await queryTransactions().catch(() => []);
    const otherTransactions = transactions.filter(
      ({ transactionId }) => transactionId !== revokedTransactionId,
    );
    emitOwnership(otherTransactions.some(grantsAccess) ? 'owned' : 'revoked');
  }

  nativeModule.addListener('onTransactionUpdated', (transaction) => {
    if (!isFullUnlock(transaction)) return;
    if (grantsAccess(transaction)) emitOwnership('owned');
    if (isVerifiedRevocation(transaction)) void reportRevocation(transaction.transactionId);
    finishTransaction(transaction);
  });

  return {
    getProduct,

    async buy() {
      if ((await getProduct()) === null) return 'failed';
      const result = await nativeModule.purchaseProduct(FULL_UNLOCK_PRODUCT_ID);
      switch (result.status) {
        case 'success':
          finishTransaction(result.transaction);
          return grantsAccess(result.transaction) ? 'purchased' : 'failed';
        case 'pending':
          return 'pending';
        case 'userCancelled':
          return 'cancelled';
        case 'unknown':
          return 'failed';
      }
    },

    async restore() {
      await nativeModule.syncTransactions();
      const transactions = await queryTransactions();
      if (transactions.some(grantsAccess)) return 'found';
      return transactions.some(({ isVerified }) => !isVerified) ? 'unreachable' : 'none';
    },

    async checkOwnership() {
      return getOwnership(await queryTransactions());
    },

    subscribeToOwnership,
  };
}

/** Maps StoreKit's results to `Billing`. A null `nativeModule` means that the store is unreachable. */
export function createStoreKitBilling(nativeModule: StoreKitBillingModule | null): Billing {
  if (nativeModule === null) return UNREACHABLE_BILLING;
  return catchBillingErrors(createAdapter(nativeModule));
}
