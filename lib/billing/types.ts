export const FULL_UNLOCK_PRODUCT_ID = 'full_unlock';

export interface Product {
  productId: string;
  /** Formatted by the store in the buyer's currency. */
  displayPrice: string;
}

export type BuyResult = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unreachable';

export type RestoreResult = 'found' | 'pending' | 'none' | 'unreachable';

/** `unknown` covers an unreachable store and an empty purchase list. Neither may relock. */
export type Ownership = 'owned' | 'revoked' | 'unknown';

/** The store operations for the full unlock. No method rejects. */
export interface Billing {
  /** Resolves to null when the store returns no price. */
  getProduct(): Promise<Product | null>;
  buy(): Promise<BuyResult>;
  restore(): Promise<RestoreResult>;
  /** Queries ownership without any prompt. */
  checkOwnership(): Promise<Ownership>;
  /** Reports purchases and revocations that complete outside a call. Returns the unsubscriber. */
  subscribeToOwnership(listener: (ownership: Ownership) => void): () => void;
}
