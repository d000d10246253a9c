import type { ProductId } from '@akin/protocol';

export interface StoreProduct {
  readonly productId: ProductId;
  /** Price as the store formats it, for example "£4.99". Per month for a plan. */
  readonly displayPrice: string;
}

/** Proof of a transaction, which the server verifies with the store. */
export interface Receipt {
  readonly productId: ProductId;
  /** App Store: the transaction's JWS representation. Google Play: the purchase token. */
  readonly token: string;
  /** Identifies the transaction to `finishTransaction`. */
  readonly transactionId: string;
}

export type BuyResult =
  | { readonly status: 'purchased'; readonly receipt: Receipt }
  /**
   * Awaiting approval or payment, which the receipt listener reports later.
   * Google Play issues the receipt already, so the server can follow the payment.
   */
  | { readonly status: 'pending'; readonly receipt?: Receipt }
  | { readonly status: 'cancelled' };

export type BillingErrorCode = 'network' | 'unavailable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.name = 'BillingError';
    this.code = code;
  }
}

/** The platform's app store. Every method rejects with `BillingError`. */
export interface Billing {
  /** Returns the products of `PRODUCT_IDS` that the store offers. */
  products(): Promise<StoreProduct[]>;
  /**
   * Opens the store's payment sheet. Buying a plan replaces the current plan.
   * `userId` (a UUID) binds the transaction to the account, as
   * `appAccountToken` or `obfuscatedAccountId`.
   */
  buy(productId: ProductId, userId: string): Promise<BuyResult>;
  /**
   * Synchronises with the store, which may prompt for its password, and returns
   * the receipts of active plans and unfinished transactions.
   */
  restore(): Promise<Receipt[]>;
  /** Returns paid transactions that were never finished. Never prompts. */
  getUnfinishedReceipts(): Promise<Receipt[]>;
  /** Tells the store that the purchase was delivered. Idempotent. */
  finishTransaction(receipt: Receipt): Promise<void>;
  /**
   * Reports transactions paid outside `buy`, such as approved pending purchases
   * and renewals. Returns a function that removes the listener.
   */
  addReceiptListener(listener: (receipt: Receipt) => void): () => void;
  /** Opens the store's page for changing or cancelling subscriptions. */
  openSubscriptionManagement(): Promise<void>;
}
