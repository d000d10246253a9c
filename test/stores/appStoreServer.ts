import { generateKeyPairSync } from 'node:crypto';

import { isPlanId, type ProductId } from '@akin/protocol';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

import { DAY_MS } from '../server/receipts';
import { createAppleSigner } from './appleSigner';
import { createLoopbackGateway, writeTemporaryFile } from './storeGateway';

const BUNDLE_ID = 'com.akin.app';
const NOT_FOUND_ERROR = {
  errorCode: 4040010,
  errorMessage: 'Transaction id not found.',
};

/** Simulates the App Store Server API on loopback, as its documentation describes it. */
export async function startAppStoreServer() {
  const { rootPem, signPayload } = await createAppleSigner();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const transactions = [];
  const renewalInfoById = new Map();
  const server = Fastify();

  server.addHook('preHandler', async (request, reply) => {
    const { payload, protectedHeader } = await jwtVerify(
      request.headers.authorization.replace('Bearer ', ''),
      apiKeys.publicKey,
      {
        issuer: 'issuer-id',
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
        requiredClaims: ['iat', 'exp'],
      },
    );
    if (payload.bid !== BUNDLE_ID || protectedHeader.kid !== 'key-id') {
      return reply.code(401).send();
    }
    const { environment, transactionId } = request.params;
    request.transaction = transactions.find(
      item =>
        item.transactionId === transactionId &&
        item.environment === environment,
    );
    return request.transaction
      ? undefined
      : reply.code(404).send(NOT_FOUND_ERROR);
  });

  server.get(
    '/:environment/inApps/v1/transactions/:transactionId',
    async ({ transaction }) => ({
      signedTransactionInfo: await signPayload(transaction),
    }),
  );

  server.get(
    '/:environment/inApps/v1/subscriptions/:transactionId',
    async ({ transaction }) => {
      const { originalTransactionId } = transaction;
      const latest = transactions.findLast(
        item => item.originalTransactionId === originalTransactionId,
      );
      const lastTransaction = {
        originalTransactionId,
        signedTransactionInfo: await signPayload(latest),
        signedRenewalInfo: await signPayload({
          autoRenewStatus: 1,
          autoRenewProductId: latest.productId,
          ...renewalInfoById.get(originalTransactionId),
        }),
      };
      return {
        data: [
          {
            subscriptionGroupIdentifier: '1',
            lastTransactions: [lastTransaction],
          },
        ],
      };
    },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    signPayload,
    close: () => server.close(),

    createGateway: (variables = {}) =>
      createLoopbackGateway(url, {
        APPLE_ISSUER_ID: 'issuer-id',
        APPLE_KEY_ID: 'key-id',
        APPLE_PRIVATE_KEY_FILE: writeTemporaryFile(
          apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
        ),
        APPLE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(rootPem),
        ...variables,
      }),

    /** Records a payment. Changing the returned `transaction` changes it in the store. */
    async addTransaction(productId: ProductId, fields = {}) {
      const transactionId = String(2_000_000_000 + transactions.length);
      const transaction = {
        transactionId,
        originalTransactionId: transactionId,
        bundleId: BUNDLE_ID,
        environment: 'Production',
        productId,
        quantity: 1,
        purchaseDate: Date.now(),
        expiresDate: isPlanId(productId) ? Date.now() + 30 * DAY_MS : undefined,
        ...fields,
      };
      transactions.push(transaction);
      return {
        transaction,
        receipt: { productId, token: await signPayload(transaction) },
      };
    },

    setRenewalInfo({ originalTransactionId }, fields: object) {
      renewalInfoById.set(originalTransactionId, fields);
    },

    /** Returns the body of a version 2 notification. */
    async createNotification(notificationType: string, transaction?: object) {
      const signedTransactionInfo =
        transaction && (await signPayload(transaction));
      const data = {
        bundleId: BUNDLE_ID,
        environment: 'Production',
        signedTransactionInfo,
      };
      return {
        signedPayload: await signPayload({
          notificationType,
          version: '2.0',
          data,
        }),
      };
    },
  };
}
