import type { PlanId, ProductId, PurchaseRequest } from '@akin/protocol';

export interface SubscriptionPeriod {
  readonly subscriptionId: string;
  /** The subscription that this one replaced in a Google Play plan change. */
  readonly replacedSubscriptionId?: string;
  /** Orders App Store periods, where a plan change keeps the `subscriptionId`. */
  readonly startedAt?: Date;
  /** End of access, including any billing grace period. */
  readonly expiresAt: Date;
  /** The plan of the next period. Null when the subscription is cancelled. */
  readonly renewalProductId: PlanId | null;
}

/** The current state of a pack purchase, or of a subscription's latest period. */
export interface StoreTransaction {
  /** Identifies one payment, across stores. A renewal has a new id. */
  readonly transactionId: string;
  readonly productId: ProductId;
  /** The token with which to fetch the transaction again. */
  readonly token: string;
  readonly quantity: number;
  readonly state: 'paid' | 'pending' | 'cancelled' | 'refunded';
  /** The account that the app named when the purchase began. */
  readonly accountId?: string;
  readonly isAcknowledged: boolean;
  /** Present for a plan. */
  readonly period?: SubscriptionPeriod;
}

export interface StoreNotification extends PurchaseRequest {
  readonly isRefundReversal: boolean;
}

/** The app stores' server APIs. Methods throw `unavailable` when a store fails. */
export interface StoreGateway {
  /** Resolves to null when the token is not a purchase of that product in this app. */
  fetchTransaction(request: PurchaseRequest): Promise<StoreTransaction | null>;
  /** Confirms delivery. Google Play refunds a purchase left unacknowledged for 3 days. */
  acknowledgeTransaction(transaction: StoreTransaction): Promise<void>;
  /** Lists recent refunds for which the store sends no notification. */
  listRefundedTransactionIds(): Promise<string[]>;
  /**
   * Authenticates an App Store notification, or throws `invalid_request`.
   * Resolves to null when it concerns no purchase that this server accepts.
   */
  verifyNotification(signedPayload: string): Promise<StoreNotification | null>;
}
