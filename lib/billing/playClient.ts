import {
  PlayResponseCode,
  type PlayBillingModule,
  type PlayProductResult,
  type PlayPurchase,
  type PlayPurchasesResult,
} from '@/modules/store-billing/playTypes';

import { deduplicateCalls } from './deduplicateCalls';
import { applyTimeout } from './timeout';
import { FULL_UNLOCK_PRODUCT_ID } from './types';

/** Play's calls for the full unlock, with connection, timeouts and acknowledgement handled. */
export interface PlayClient {
  queryProduct(): Promise<PlayProductResult>;
  queryPurchases(): Promise<PlayPurchasesResult>;
  /** Resolves when the payment sheet closes, or with the response code of the step that failed. */
  runPurchaseFlow(): Promise<PlayPurchasesResult>;
}

/**
 * `onUnrequestedResult` receives each result that no caller is waiting for: an event while no sheet
 * is open, or a query that responds after its timeout.
 */
export function createPlayClient(
  nativeModule: PlayBillingModule,
  onUnrequestedResult: (result: PlayPurchasesResult) => void,
): PlayClient {
  let resolveSheetResult: ((result: PlayPurchasesResult) => void) | null = null;

  // Play responds DEVELOPER_ERROR to an overlapping attempt, so callers share one native call until
  // it settles, and each applies its own timeout.
  const startConnection = deduplicateCalls(() => nativeModule.startConnection());

  /** Play refunds a purchase that is still unacknowledged after three days. */
  function acknowledgePurchase(purchase: PlayPurchase): void {
    if (purchase.state !== 'purchased' || purchase.isAcknowledged) return;
    // A failure must not block the unlock. The next query retries.
    nativeModule.acknowledgePurchase(purchase.purchaseToken).catch(() => undefined);
  }

  /** Keeps only the full unlock's purchases in `result`, and acknowledges them. */
  function processPurchases(result: PlayPurchasesResult): PlayPurchasesResult {
    const purchases = result.purchases.filter(({ productIds }) =>
      productIds.includes(FULL_UNLOCK_PRODUCT_ID),
    );
    purchases.forEach(acknowledgePurchase);
    return { ...result, purchases };
  }

  async function queryProduct(): Promise<PlayProductResult> {
    const responseCode = await applyTimeout(startConnection());
    if (responseCode !== PlayResponseCode.OK) return { responseCode, displayPrice: null };
    return applyTimeout(nativeModule.queryProduct(FULL_UNLOCK_PRODUCT_ID));
  }

  async function queryPurchases(): Promise<PlayPurchasesResult> {
    const responseCode = await applyTimeout(startConnection());
    if (responseCode !== PlayResponseCode.OK) return { responseCode, purchases: [] };
    return applyTimeout(nativeModule.queryPurchases().then(processPurchases), onUnrequestedResult);
  }

  async function openPaymentSheet(): Promise<PlayPurchasesResult> {
    // Created before the launch, because the event can arrive before the launch resolves.
    const sheetResult = new Promise<PlayPurchasesResult>((resolve) => {
      resolveSheetResult = resolve;
    });
    try {
      const responseCode = await nativeModule.launchBillingFlow(FULL_UNLOCK_PRODUCT_ID);
      if (responseCode !== PlayResponseCode.OK) return { responseCode, purchases: [] };
      return await sheetResult;
    } finally {
      resolveSheetResult = null;
    }
  }

  async function runPurchaseFlow(): Promise<PlayPurchasesResult> {
    // Stale product details can make the launch fail, so they are loaded for each purchase.
    const { responseCode } = await queryProduct();
    if (responseCode !== PlayResponseCode.OK) return { responseCode, purchases: [] };
    return openPaymentSheet();
  }

  nativeModule.addListener('onPurchasesUpdated', (result) => {
    const deliverResult = resolveSheetResult ?? onUnrequestedResult;
    resolveSheetResult = null;
    deliverResult(processPurchases(result));
  });

  return { queryProduct, queryPurchases, runPurchaseFlow: deduplicateCalls(runPurchaseFlow) };
}
