import {
  PlayResponseCode,
  type PlayBillingModule,
  type PlayPurchase,
  type PlayPurchasesResult,
} from '@/modules/store-billing/playTypes';
import {
  delayResult,
  HOUR_MILLISECONDS,
  TIMEOUT_MILLISECONDS,
  UNSETTLED_PROMISE,
} from '@/test/billingTimers';

import { createPlayBilling } from './playBilling';
import { FULL_UNLOCK_PRODUCT_ID, type Billing, type Ownership } from './types';

type ResponseCodeName = keyof typeof PlayResponseCode;

const PURCHASE: PlayPurchase = {
  productIds: [FULL_UNLOCK_PRODUCT_ID],
  purchaseToken: 'token-1',
  state: 'purchased',
  isAcknowledged: false,
};
const PENDING_PURCHASE: PlayPurchase = { ...PURCHASE, state: 'pending' };

const INCONCLUSIVE_CODE_NAMES: ResponseCodeName[] = [
  'ITEM_ALREADY_OWNED',
  'NETWORK_ERROR',
  'SERVICE_DISCONNECTED',
  'SERVICE_TIMEOUT',
  'SERVICE_UNAVAILABLE',
  'ERROR',
];
const FAILURE_CODE_NAMES: ResponseCodeName[] = [
  'BILLING_UNAVAILABLE',
  'DEVELOPER_ERROR',
  'FEATURE_NOT_SUPPORTED',
  'ITEM_NOT_OWNED',
  'ITEM_UNAVAILABLE',
];

let nativeModule: jest.Mocked<PlayBillingModule>;
let billing: Billing;
let ownershipEvents: Ownership[];

function createOkResult(...purchases: PlayPurchase[]): PlayPurchasesResult {
  return { responseCode: PlayResponseCode.OK, purchases };
}

function createErrorResult(codeName: ResponseCodeName): PlayPurchasesResult {
  return { responseCode: PlayResponseCode[codeName], purchases: [] };
}

function emitPurchasesUpdated(result: PlayPurchasesResult): void {
  nativeModule.addListener.mock.calls.forEach(([, listener]) => listener(result));
}

function mockSheetResult(result: PlayPurchasesResult): void {
  nativeModule.launchBillingFlow.mockImplementation(async () => {
    emitPurchasesUpdated(result);
    return PlayResponseCode.OK;
  });
}

function mockLateQueryResult(result: PlayPurchasesResult): void {
  nativeModule.queryPurchases.mockReturnValue(delayResult(result, TIMEOUT_MILLISECONDS + 1));
}

async function advanceToTimeout<Result>(request: Promise<Result>): Promise<Result> {
  await jest.advanceTimersByTimeAsync(TIMEOUT_MILLISECONDS);
  return request;
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule = {
    startConnection: jest.fn().mockResolvedValue(PlayResponseCode.OK),
    queryProduct: jest
      .fn()
      .mockResolvedValue({ responseCode: PlayResponseCode.OK, displayPrice: '14,99 €' }),
    launchBillingFlow: jest.fn().mockResolvedValue(PlayResponseCode.OK),
    queryPurchases: jest.fn().mockResolvedValue(createOkResult()),
    acknowledgePurchase: jest.fn().mockResolvedValue(PlayResponseCode.OK),
    isNetworkValidated: jest.fn().mockReturnValue(true),
    addListener: jest.fn(),
  };
  billing = createPlayBilling(nativeModule);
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

  test('returns null when the store has no price', async () => {
    nativeModule.queryProduct.mockResolvedValue({
      responseCode: PlayResponseCode.OK,
      displayPrice: null,
    });
    expect(await billing.getProduct()).toBeNull();
  });
});

describe('buy', () => {
  test.each([
    ['purchased', 'OK, PURCHASED', createOkResult(PURCHASE)],
    ['pending', 'OK, PENDING', createOkResult(PENDING_PURCHASE)],
    ['cancelled', 'USER_CANCELED', createErrorResult('USER_CANCELED')],
  ])('returns %s for %s', async (expected, _description, sheetResult) => {
    mockSheetResult(sheetResult);
    expect(await billing.buy()).toBe(expected);
  });

  test('returns the result of a query after OK with no purchases', async () => {
    mockSheetResult(createOkResult());
    nativeModule.queryPurchases.mockResolvedValue(createOkResult(PURCHASE));
    expect(await billing.buy()).toBe('purchased');
  });

  test('fails after one query when neither the sheet nor the query has a purchase', async () => {
    mockSheetResult(createOkResult());
    expect(await billing.buy()).toBe('failed');
    expect(nativeModule.queryPurchases).toHaveBeenCalledTimes(1);
  });

  describe.each(INCONCLUSIVE_CODE_NAMES)('after %s', (codeName) => {
    test.each([
      ['purchased', 'a purchase', createOkResult(PURCHASE)],
      ['pending', 'a pending purchase', createOkResult(PENDING_PURCHASE)],
      ['failed', 'no purchases', createOkResult()],
      ['failed', 'an error', createErrorResult('NETWORK_ERROR')],
    ])('returns %s when the query gives %s', async (expected, _description, queryResult) => {
      mockSheetResult(createErrorResult(codeName));
      nativeModule.queryPurchases.mockResolvedValue(queryResult);
      expect(await billing.buy()).toBe(expected);
    });
  });

  test.each(FAILURE_CODE_NAMES)('fails without a query for %s', async (codeName) => {
    mockSheetResult(createErrorResult(codeName));
    expect(await billing.buy()).toBe('failed');
    expect(nativeModule.queryPurchases).not.toHaveBeenCalled();
  });

  test('uses the response code of a launch that opens no sheet', async () => {
    nativeModule.launchBillingFlow.mockResolvedValue(PlayResponseCode.ITEM_ALREADY_OWNED);
    nativeModule.queryPurchases.mockResolvedValue(createOkResult(PURCHASE));
    expect(await billing.buy()).toBe('purchased');
  });

  test('opens the sheet again after a pending purchase', async () => {
    mockSheetResult(createOkResult(PENDING_PURCHASE));
    await billing.buy();
    mockSheetResult(createOkResult(PURCHASE));
    expect(await billing.buy()).toBe('purchased');
  });

  test('opens one sheet for overlapping calls', async () => {
    mockSheetResult(createOkResult(PURCHASE));
    await Promise.all([billing.buy(), billing.buy()]);
    expect(nativeModule.launchBillingFlow).toHaveBeenCalledTimes(1);
  });
});

describe('restore', () => {
  test.each([
    ['found', 'OK, PURCHASED', createOkResult(PURCHASE)],
    ['pending', 'OK, PENDING', createOkResult(PENDING_PURCHASE)],
    ['none', 'no purchases on a validated network', createOkResult()],
    ['unreachable', 'OK, UNSPECIFIED_STATE', createOkResult({ ...PURCHASE, state: 'unspecified' })],
  ])('returns %s for %s', async (expected, _description, queryResult) => {
    nativeModule.queryPurchases.mockResolvedValue(queryResult);
    expect(await billing.restore()).toBe(expected);
  });

  test('returns unreachable for no purchases without a validated network', async () => {
    nativeModule.isNetworkValidated.mockReturnValue(false);
    expect(await billing.restore()).toBe('unreachable');
  });

  test('finds a cached purchase without a validated network', async () => {
    nativeModule.isNetworkValidated.mockReturnValue(false);
    nativeModule.queryPurchases.mockResolvedValue(createOkResult(PURCHASE));
    expect(await billing.restore()).toBe('found');
  });

  test.each<ResponseCodeName>(['USER_CANCELED', ...INCONCLUSIVE_CODE_NAMES, ...FAILURE_CODE_NAMES])(
    'returns unreachable for %s',
    async (codeName) => {
      nativeModule.queryPurchases.mockResolvedValue(createErrorResult(codeName));
      expect(await billing.restore()).toBe('unreachable');
    },
  );
});

describe('checkOwnership', () => {
  test.each([
    ['owned', 'a purchase', createOkResult(PURCHASE)],
    ['unknown', 'a pending purchase', createOkResult(PENDING_PURCHASE)],
    ['unknown', 'an empty list', createOkResult()],
    ['unknown', 'another product', createOkResult({ ...PURCHASE, productIds: ['other'] })],
    ['unknown', 'an error', createErrorResult('NETWORK_ERROR')],
  ])('returns %s for %s', async (expected, _description, queryResult) => {
    nativeModule.queryPurchases.mockResolvedValue(queryResult);
    expect(await billing.checkOwnership()).toBe(expected);
  });
});

describe('subscribeToOwnership', () => {
  test('reports a purchase that completes outside a call', () => {
    emitPurchasesUpdated(createOkResult(PURCHASE));
    expect(ownershipEvents).toEqual(['owned']);
  });

  test('reports a pending purchase when its payment completes', async () => {
    mockSheetResult(createOkResult(PENDING_PURCHASE));
    await billing.buy();
    emitPurchasesUpdated(createOkResult(PURCHASE));
    expect(ownershipEvents).toEqual(['owned']);
  });

  test('reports a purchase that follows a rejected launch', async () => {
    nativeModule.launchBillingFlow.mockRejectedValue(new Error('No current activity'));
    await billing.buy();
    emitPurchasesUpdated(createOkResult(PURCHASE));
    expect(ownershipEvents).toEqual(['owned']);
  });

  test.each([
    ['an empty list', createOkResult()],
    ['a pending purchase', createOkResult(PENDING_PURCHASE)],
    ['an error', createErrorResult('ERROR')],
  ])('reports nothing for %s', (_description, result) => {
    emitPurchasesUpdated(result);
    expect(ownershipEvents).toEqual([]);
  });

  test('stops calling a listener that unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToOwnership(listener);
    unsubscribe();
    emitPurchasesUpdated(createOkResult(PURCHASE));
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  beforeEach(() => {
    mockSheetResult(createOkResult(PURCHASE));
    nativeModule.queryPurchases.mockResolvedValue(createOkResult(PURCHASE));
  });

  test.each(['buy', 'restore', 'checkOwnership'] as const)('is sent by %s', async (methodName) => {
    await billing[methodName]();
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  test('is sent for a purchase that completes outside a call', () => {
    emitPurchasesUpdated(createOkResult(PURCHASE));
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  test.each([
    ['a pending', PENDING_PURCHASE],
    ['an acknowledged', { ...PURCHASE, isAcknowledged: true }],
  ])('is not sent for %s purchase', (_description, purchase) => {
    emitPurchasesUpdated(createOkResult(purchase));
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('does not block the unlock when it fails', async () => {
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('Native failure'));
    expect(await billing.buy()).toBe('purchased');
  });

  test('does not block the unlock when it never settles', async () => {
    nativeModule.acknowledgePurchase.mockReturnValue(UNSETTLED_PROMISE);
    expect(await billing.buy()).toBe('purchased');
  });

  test('is retried by the next query', async () => {
    nativeModule.acknowledgePurchase.mockResolvedValue(PlayResponseCode.NETWORK_ERROR);
    await billing.buy();
    await billing.checkOwnership();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });

  test('is sent for a query that responds after the timeout', async () => {
    mockLateQueryResult(createOkResult(PURCHASE));
    await advanceToTimeout(billing.restore());
    await jest.runAllTimersAsync();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });
});

describe.each([
  ['getProduct', null, null],
  ['buy', 'unreachable', 'failed'],
  ['restore', 'unreachable', 'unreachable'],
  ['checkOwnership', 'unknown', 'unknown'],
] as const)('%s without a working store', (methodName, expectedIfUnreachable, expectedOnError) => {
  test(`returns ${expectedIfUnreachable} when the module is absent`, async () => {
    expect(await createPlayBilling(null)[methodName]()).toBe(expectedIfUnreachable);
  });

  test(`returns ${expectedIfUnreachable} when the connection times out`, async () => {
    nativeModule.startConnection.mockReturnValue(UNSETTLED_PROMISE);
    expect(await advanceToTimeout<unknown>(billing[methodName]())).toBe(expectedIfUnreachable);
  });

  test(`returns ${expectedIfUnreachable} when the query times out`, async () => {
    nativeModule.queryProduct.mockReturnValue(UNSETTLED_PROMISE);
    nativeModule.queryPurchases.mockReturnValue(UNSETTLED_PROMISE);
    expect(await advanceToTimeout<unknown>(billing[methodName]())).toBe(expectedIfUnreachable);
  });

  test(`returns ${expectedOnError} when the connection is refused`, async () => {
    nativeModule.startConnection.mockResolvedValue(PlayResponseCode.BILLING_UNAVAILABLE);
    expect(await billing[methodName]()).toBe(expectedOnError);
  });

  test(`returns ${expectedOnError} when the native call rejects`, async () => {
    nativeModule.startConnection.mockRejectedValue(new Error('Native failure'));
    expect(await billing[methodName]()).toBe(expectedOnError);
  });
});

describe('connection', () => {
  test('is started once for overlapping calls', async () => {
    await Promise.all([billing.getProduct(), billing.checkOwnership()]);
    expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
  });

  test('is not started again while a timed-out attempt is still running', async () => {
    nativeModule.startConnection.mockReturnValueOnce(UNSETTLED_PROMISE);
    await advanceToTimeout(billing.restore());
    await advanceToTimeout(billing.restore());
    expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
  });

  test('serves a retry when it completes after the timeout', async () => {
    nativeModule.startConnection
      .mockResolvedValue(PlayResponseCode.DEVELOPER_ERROR)
      .mockReturnValueOnce(
        new Promise((resolve) =>
          setTimeout(() => resolve(PlayResponseCode.OK), TIMEOUT_MILLISECONDS + 1),
        ),
      );
    await advanceToTimeout(billing.restore());
    expect(await advanceToTimeout(billing.restore())).toBe('none');
  });

  test('is started again after a failed attempt', async () => {
    nativeModule.startConnection.mockResolvedValueOnce(PlayResponseCode.SERVICE_DISCONNECTED);
    await billing.restore();
    expect(await billing.restore()).toBe('none');
  });
});

describe('timeout', () => {
  test('does not apply to an open payment sheet', async () => {
    const buyResult = billing.buy();
    await jest.advanceTimersByTimeAsync(HOUR_MILLISECONDS);
    emitPurchasesUpdated(createOkResult(PURCHASE));
    expect(await buyResult).toBe('purchased');
  });

  test('reports a late purchase through the subscription', async () => {
    mockLateQueryResult(createOkResult(PURCHASE));
    await advanceToTimeout(billing.restore());
    await jest.runAllTimersAsync();
    expect(ownershipEvents).toEqual(['owned']);
  });

  test('ignores a late empty list', async () => {
    mockLateQueryResult(createOkResult());
    await advanceToTimeout(billing.restore());
    await jest.runAllTimersAsync();
    expect(ownershipEvents).toEqual([]);
  });
});
