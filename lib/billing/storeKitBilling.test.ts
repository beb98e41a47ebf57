import type {
  StoreKitBillingModule,
  StoreKitPurchaseResult,
  StoreKitTransaction,
} from '@/modules/store-billing/storeKitTypes';
import {
  delayResult,
  HOUR_MILLISECONDS,
  TIMEOUT_MILLISECONDS,
  UNSETTLED_PROMISE,
} from '@/test/billingTimers';

import { createStoreKitBilling } from './storeKitBilling';
import { FULL_UNLOCK_PRODUCT_ID, type Billing, type BuyResult, type Ownership } from './types';

const VERIFIED: StoreKitTransaction = {
  transactionId: '1',
  productId: FULL_UNLOCK_PRODUCT_ID,
  isVerified: true,
  isRevoked: false,
};
const REVOKED: StoreKitTransaction = { ...VERIFIED, transactionId: '2', isRevoked: true };
const UNVERIFIED: StoreKitTransaction = { ...VERIFIED, transactionId: '3', isVerified: false };
const OTHER_PRODUCT: StoreKitTransaction = { ...VERIFIED, transactionId: '4', productId: 'other' };
const SUCCESS: StoreKitPurchaseResult = { status: 'success', transaction: VERIFIED };

let nativeModule: jest.Mocked<StoreKitBillingModule>;
let billing: Billing;
let ownershipEvents: Ownership[];

async function emitTransactionUpdated(transaction: StoreKitTransaction): Promise<void> {
  nativeModule.addListener.mock.calls.forEach(([, listener]) => listener(transaction));
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule = {
    queryProduct: jest.fn().mockResolvedValue('14,99 €'),
    purchaseProduct: jest.fn().mockResolvedValue(SUCCESS),
    queryTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    syncTransactions: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  billing = createStoreKitBilling(nativeModule);
  ownershipEvents = [];
  billing.subscribeToOwnership((ownership) => ownershipEvents.push(ownership));
});

afterEach(() => {
  jest.useRealTimers();
});

describe('getProduct', () => {
  test('returns the price from the store', async () => {
    expect(await billing.getProduct()).toEqual({
      productId: FULL_UNLOCK_PRODUCT_ID,
      displayPrice: '14,99 €',
    });
  });

  test('returns null when the store does not list the product', async () => {
    nativeModule.queryProduct.mockResolvedValue(null);
    expect(await billing.getProduct()).toBeNull();
  });
});

describe('buy', () => {
  test.each<[BuyResult, string, StoreKitPurchaseResult]>([
    ['purchased', 'a verified transaction', SUCCESS],
    ['failed', 'a revoked transaction', { status: 'success', transaction: REVOKED }],
    ['failed', 'an unverified transaction', { status: 'success', transaction: UNVERIFIED }],
    ['pending', 'Ask to Buy', { status: 'pending' }],
    ['cancelled', 'a cancelled sheet', { status: 'userCancelled' }],
    ['failed', 'an unknown result', { status: 'unknown' }],
  ])('returns %s for %s', async (expected, _description, purchaseResult) => {
    nativeModule.purchaseProduct.mockResolvedValue(purchaseResult);
    expect(await billing.buy()).toBe(expected);
  });

  test('fails when the purchase throws', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(new Error('StoreKitError.networkError'));
    expect(await billing.buy()).toBe('failed');
  });

  test('fails when the store does not list the product', async () => {
    nativeModule.queryProduct.mockResolvedValue(null);
    expect(await billing.buy()).toBe('failed');
  });

  test('opens the sheet again after a pending purchase', async () => {
    nativeModule.purchaseProduct.mockResolvedValueOnce({ status: 'pending' });
    await billing.buy();
    expect(await billing.buy()).toBe('purchased');
  });
});

describe.each([
  ['a verified transaction', [VERIFIED], 'found', 'owned'],
  ['a revoked transaction', [REVOKED], 'none', 'revoked'],
  ['an unverified transaction', [UNVERIFIED], 'unreachable', 'unknown'],
  ['an empty list', [], 'none', 'unknown'],
  ['a refund and a repeat purchase', [REVOKED, VERIFIED], 'found', 'owned'],
  ['a refund and an unverified purchase', [REVOKED, UNVERIFIED], 'unreachable', 'unknown'],
  ['another product', [OTHER_PRODUCT], 'none', 'unknown'],
])('with %s', (_description, transactions, expectedRestoreResult, expectedOwnership) => {
  beforeEach(() => {
    nativeModule.queryTransactions.mockResolvedValue(transactions);
  });

  test(`restore returns ${expectedRestoreResult}`, async () => {
    expect(await billing.restore()).toBe(expectedRestoreResult);
  });

  test(`checkOwnership returns ${expectedOwnership}`, async () => {
    expect(await billing.checkOwnership()).toBe(expectedOwnership);
  });
});

describe('AppStore.sync', () => {
  test('completes before restore queries', async () => {
    nativeModule.syncTransactions.mockReturnValue(UNSETTLED_PROMISE);
    void billing.restore();
    await jest.runAllTimersAsync();
    expect(nativeModule.queryTransactions).not.toHaveBeenCalled();
  });

  test.each(['userCancelled', 'networkError'])('makes restore unreachable on %s', async (name) => {
    nativeModule.syncTransactions.mockRejectedValue(new Error(`StoreKitError.${name}`));
    expect(await billing.restore()).toBe('unreachable');
  });

  test.each(['getProduct', 'buy', 'checkOwnership'] as const)(
    'is not called by %s',
    async (methodName) => {
      await billing[methodName]();
      expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
    },
  );
});

describe('subscribeToOwnership', () => {
  test.each([
    [['owned'], 'a verified transaction', VERIFIED],
    [['revoked'], 'a revoked transaction', REVOKED],
    [[], 'an unverified transaction', UNVERIFIED],
    [[], 'an unverified revocation', { ...REVOKED, isVerified: false }],
    [[], 'another product', OTHER_PRODUCT],
  ])('reports %j for %s', async (expectedEvents, _description, transaction) => {
    await emitTransactionUpdated(transaction);
    expect(ownershipEvents).toEqual(expectedEvents);
  });

  test('reports owned when another transaction grants access after a revocation', async () => {
    nativeModule.queryTransactions.mockResolvedValue([REVOKED, VERIFIED]);
    await emitTransactionUpdated(REVOKED);
    expect(ownershipEvents).toEqual(['owned']);
  });

  test('reports a revocation that the transaction list does not show yet', async () => {
    nativeModule.queryTransactions.mockResolvedValue([{ ...REVOKED, isRevoked: false }]);
    await emitTransactionUpdated(REVOKED);
    expect(ownershipEvents).toEqual(['revoked']);
  });

  test('reports a revocation when the transaction list is unavailable', async () => {
    nativeModule.queryTransactions.mockRejectedValue(new Error('Native failure'));
    await emitTransactionUpdated(REVOKED);
    expect(ownershipEvents).toEqual(['revoked']);
  });
});

describe('finishTransaction', () => {
  test.each(['buy', 'restore', 'checkOwnership'] as const)(
    'is called by %s',
    async (methodName) => {
      nativeModule.queryTransactions.mockResolvedValue([VERIFIED]);
      await billing[methodName]();
      expect(nativeModule.finishTransaction).toHaveBeenCalledWith(VERIFIED.transactionId);
    },
  );

  test('is called for a purchase that completes outside a call', async () => {
    await emitTransactionUpdated(VERIFIED);
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(VERIFIED.transactionId);
  });

  test('is not called for an unverified transaction', async () => {
    await emitTransactionUpdated(UNVERIFIED);
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test('does not block the unlock when it fails', async () => {
    nativeModule.finishTransaction.mockRejectedValue(new Error('Native failure'));
    expect(await billing.buy()).toBe('purchased');
  });
});

describe.each([
  ['getProduct', null, null],
  ['buy', 'unreachable', 'failed'],
  ['restore', 'unreachable', 'unreachable'],
  ['checkOwnership', 'unknown', 'unknown'],
] as const)('%s without a working store', (methodName, expectedIfUnreachable, expectedOnError) => {
  test(`returns ${expectedIfUnreachable} when the module is absent`, async () => {
    expect(await createStoreKitBilling(null)[methodName]()).toBe(expectedIfUnreachable);
  });

  test(`returns ${expectedIfUnreachable} when the query times out`, async () => {
    nativeModule.queryProduct.mockReturnValue(UNSETTLED_PROMISE);
    nativeModule.queryTransactions.mockReturnValue(UNSETTLED_PROMISE);
    const result = billing[methodName]();
    await jest.advanceTimersByTimeAsync(TIMEOUT_MILLISECONDS);
    expect(await result).toBe(expectedIfUnreachable);
  });

  test(`returns ${expectedOnError} when the query throws`, async () => {
    nativeModule.queryProduct.mockRejectedValue(new Error('Native failure'));
    nativeModule.queryTransactions.mockRejectedValue(new Error('Native failure'));
    expect(await billing[methodName]()).toBe(expectedOnError);
  });
});

describe('timeout', () => {
  test('does not apply to an open payment sheet', async () => {
    nativeModule.purchaseProduct.mockReturnValue(delayResult(SUCCESS, HOUR_MILLISECONDS));
    const buyResult = billing.buy();
    await jest.runAllTimersAsync();
    expect(await buyResult).toBe('purchased');
  });

  test('does not apply to an open sign-in sheet', async () => {
    nativeModule.syncTransactions.mockReturnValue(delayResult(undefined, HOUR_MILLISECONDS));
    const restoreResult = billing.restore();
    await jest.runAllTimersAsync();
    expect(await restoreResult).toBe('none');
  });

  test('does not expire before 15 seconds', async () => {
    nativeModule.queryTransactions.mockReturnValue(
      delayResult([VERIFIED], TIMEOUT_MILLISECONDS - 1),
    );
    const ownership = billing.checkOwnership();
    await jest.runAllTimersAsync();
    expect(await ownership).toBe('owned');
  });

  test.each([
    [['owned'], 'purchase', [VERIFIED]],
    [[], 'empty list', []],
  ])('reports %j for a late %s', async (expectedEvents, _description, transactions) => {
    nativeModule.queryTransactions.mockReturnValue(
      delayResult(transactions, TIMEOUT_MILLISECONDS + 1),
    );
    void billing.restore();
    await jest.runAllTimersAsync();
    expect(ownershipEvents).toEqual(expectedEvents);
  });
});
