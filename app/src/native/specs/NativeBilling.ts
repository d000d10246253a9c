import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

// Codegen reads this file, and cannot follow imported types.
// services/capabilities/billing.ts documents the methods.

export type NativeProduct = { productId: string; displayPrice: string };

export type NativeReceipt = {
  productId: string;
  token: string;
  transactionId: string;
};

export type NativeBuyResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  receipt?: NativeReceipt;
};

/** The `code` of each rejection is a `BillingErrorCode`. */
export interface Spec extends TurboModule {
  getProducts(packIds: string[], planIds: string[]): Promise<NativeProduct[]>;
  /** An upgrade replaces the current plan at once, and a downgrade at its renewal. */
  buy(
    productId: string,
    userId: string,
    isPlan: boolean,
    isUpgrade: boolean,
  ): Promise<NativeBuyResult>;
  restore(): Promise<NativeReceipt[]>;
  getUnfinishedReceipts(): Promise<NativeReceipt[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Starts the `onReceipt` events. Idempotent. */
  observeReceipts(): void;
  readonly onReceipt: CodegenTypes.EventEmitter<NativeReceipt>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
