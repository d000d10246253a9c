import type {
  CatalogueCheck,
  PlanId,
  ProductId,
  RefundReason,
} from '@akin/protocol';
import type {
  Generated,
  JSONColumnType,
  Kysely,
  Selectable,
  Transaction,
} from 'kysely';

import type { CatalogueMatch } from '../catalogue/catalogue';

interface AccountsTable {
  id: Generated<string>;
  email: string;
  createdAt: Generated<Date>;
}

interface SessionsTable {
  tokenHash: Buffer;
  accountId: string;
  expiresAt: Date;
}

interface OneTimeCodesTable {
  emailHash: Buffer;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: Date;
}

interface RateLimitsTable {
  keyHash: Buffer;
  requestCount: number;
  expiresAt: Date;
}

export type PurchaseState = 'pending' | 'granted' | 'refunded' | 'failed';

/** One store transaction: a pack, or one paid period of a plan. */
interface PurchasesTable {
  id: Generated<string>;
  accountId: string;
  transactionHash: Buffer;
  productId: ProductId;
  token: string;
  state: PurchaseState;
  /** Sum of the purchase's ledger entries. */
  remainingChecks: Generated<number>;
  /** Whether the store knows that the purchase was delivered. */
  isAcknowledged: boolean;
  /** Shared by the periods of one subscription. Null for a pack. */
  subscriptionHash: Buffer | null;
  /** Start of an App Store period. Null for other purchases. */
  startedAt: Date | null;
  /** End of the period. Null for a pack. */
  expiresAt: Date | null;
  /** Null for a pack and for a cancelled plan. */
  renewalProductId: PlanId | null;
  /** True once a renewal or a plan change has started a later period. */
  isSuperseded: Generated<boolean>;
  /** When the store was last asked about the purchase. */
  verifiedAt: Date;
  createdAt: Generated<Date>;
}

export type LedgerEntryType = 'grant' | 'reservation' | 'refund';

interface LedgerEntriesTable {
  id: Generated<string>;
  purchaseId: string;
  type: LedgerEntryType;
  /** Change in checks; negative for a reservation. */
  amount: number;
  /** The entry that a refund reverses. Unique, so it is reversed at most once. */
  reservationId: string | null;
  createdAt: Generated<Date>;
}

/** Refers to no account, so that a receipt stays used after a deletion. */
interface RedeemedTransactionsTable {
  transactionHash: Buffer;
}

interface CatalogueChecksTable {
  id: Generated<string>;
  accountId: string;
  reservationId: string;
  trackId: string;
  status: CatalogueCheck['status'];
  refundReason: RefundReason | null;
  matches: JSONColumnType<CatalogueMatch[], undefined>;
  /** When an unfinished check is refunded. Null once it is finished. */
  expiresAt: Date | null;
  createdAt: Generated<Date>;
}

/** Names are snake_case in PostgreSQL; `CamelCasePlugin` converts them. */
export interface Schema {
  accounts: AccountsTable;
  sessions: SessionsTable;
  oneTimeCodes: OneTimeCodesTable;
  rateLimits: RateLimitsTable;
  purchases: PurchasesTable;
  ledgerEntries: LedgerEntriesTable;
  redeemedTransactions: RedeemedTransactionsTable;
  catalogueChecks: CatalogueChecksTable;
}

export type Database = Kysely<Schema>;
export type DatabaseTransaction = Transaction<Schema>;
export type Purchase = Selectable<PurchasesTable>;
export type Check = Selectable<CatalogueChecksTable>;
