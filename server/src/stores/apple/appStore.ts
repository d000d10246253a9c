import type { KeyObject, X509Certificate } from 'node:crypto';

import { isPlanId } from '@akin/protocol';
import { SignJWT } from 'jose';

import { HttpError } from '../../http/errors';
import { requestStore } from '../requestStore';
import type { StoreGateway, StoreTransaction } from '../storeGateway';
import {
  notificationSchema,
  renewalInfoSchema,
  statusResponseSchema,
  transactionResponseSchema,
  transactionSchema,
  type AppleTransaction,
} from './payloads';
import { verifySignedData } from './verifySignedData';

interface AppStoreOptions {
  readonly bundleId: string;
  readonly issuerId: string;
  readonly keyId: string;
  readonly privateKey: KeyObject;
  readonly rootCertificate: X509Certificate;
  readonly apiUrls: Record<AppleTransaction['environment'], string>;
  readonly acceptsTestPurchases: boolean;
}

/** Returns null unless `jws` is a transaction of this app in an accepted environment. */
async function verifyTransaction(
  options: AppStoreOptions,
  jws: string,
): Promise<AppleTransaction | null> {
  const { data: transaction } = transactionSchema.safeParse(
    await verifySignedData(jws, options.rootCertificate),
  );
  const isAccepted =
    transaction?.bundleId === options.bundleId &&
    (transaction.environment === 'Production' || options.acceptsTestPurchases);
  return isAccepted ? transaction : null;
}

/**
 * Apple signed `receipt`, so status 404 means that the API has not caught up
 * yet. Like any other failure it becomes `unavailable`, and the app retries.
 */
async function fetchResource(
  options: AppStoreOptions,
  resource: 'transactions' | 'subscriptions',
  receipt: AppleTransaction,
): Promise<unknown> {
  const apiToken = await new SignJWT({ bid: options.bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
    .setIssuer(options.issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
  return requestStore(
    `${options.apiUrls[receipt.environment]}/inApps/v1/${resource}/${receipt.transactionId}`,
    { headers: { authorization: `Bearer ${apiToken}` } },
  );
}

function convertTransaction(
  transaction: AppleTransaction,
  token: string,
): StoreTransaction {
  return {
    transactionId: `apple/${transaction.environment}/${transaction.transactionId}`,
    productId: transaction.productId,
    token,
    quantity: transaction.quantity,
    state: transaction.revocationDate === undefined ? 'paid' : 'refunded',
    accountId: transaction.appAccountToken,
    // The app finishes App Store transactions; the server has no call to make.
    isAcknowledged: true,
  };
}

async function fetchPack(
  options: AppStoreOptions,
  receipt: AppleTransaction,
): Promise<StoreTransaction> {
  const { signedTransactionInfo } = transactionResponseSchema.parse(
    await fetchResource(options, 'transactions', receipt),
  );
  const transaction = transactionSchema.parse(
    await verifySignedData(signedTransactionInfo, options.rootCertificate),
  );
  return convertTransaction(transaction, signedTransactionInfo);
}

async function fetchLatestPeriod(
  options: AppStoreOptions,
  receipt: AppleTransaction,
): Promise<StoreTransaction | null> {
  const { data: groups } = statusResponseSchema.parse(
    await fetchResource(options, 'subscriptions', receipt),
  );
  const status = groups
    .flatMap(group => group.lastTransactions)
    .find(item => item.originalTransactionId === receipt.originalTransactionId);
  if (!status) {
    return null;
  }
  const { signedTransactionInfo, signedRenewalInfo } = status;
  const transaction = transactionSchema
    .required({ expiresDate: true })
    .parse(
      await verifySignedData(signedTransactionInfo, options.rootCertificate),
    );
  const renewal = renewalInfoSchema.parse(
    await verifySignedData(signedRenewalInfo, options.rootCertificate),
  );
  return {
    ...convertTransaction(transaction, signedTransactionInfo),
    period: {
      subscriptionId: `apple/${transaction.environment}/${transaction.originalTransactionId}`,
      startedAt: new Date(transaction.purchaseDate),
      expiresAt: new Date(
        Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0),
      ),
      renewalProductId:
        renewal.autoRenewStatus === 1 ? renewal.autoRenewProductId : null,
    },
  };
}

export function createAppStore(
  options: AppStoreOptions,
): Pick<StoreGateway, 'fetchTransaction' | 'verifyNotification'> {
  return {
    async fetchTransaction({ productId, token }) {
      const receipt = await verifyTransaction(options, token);
      if (receipt?.productId !== productId) {
        return null;
      }
      // A receipt signed before a refund still verifies, so ask for the current state.
      return isPlanId(productId)
        ? fetchLatestPeriod(options, receipt)
        : fetchPack(options, receipt);
    },

    async verifyNotification(signedPayload) {
      const { data: notification } = notificationSchema.safeParse(
        await verifySignedData(signedPayload, options.rootCertificate),
      );
      if (!notification) {
        throw new HttpError(
          'invalid_request',
          'signedPayload is not a notification signed by the App Store',
        );
      }
      const token = notification.data?.signedTransactionInfo;
      const transaction = token && (await verifyTransaction(options, token));
      if (!transaction) {
        return null;
      }
      return {
        productId: transaction.productId,
        token,
        isRefundReversal: notification.notificationType === 'REFUND_REVERSED',
      };
    },
  };
}
