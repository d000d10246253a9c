import { generateKeyPairSync, randomUUID } from 'node:crypto';

import type { ProductId } from '@akin/protocol';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';

import { DAY_MS } from '../server/receipts';
import { setUpTestServer } from '../server/testServer';
import { createLoopbackGateway, writeTemporaryFile } from './storeGateway';

const CLIENT_EMAIL = 'akin@example.com';
const ACCESS_TOKEN = 'access-token';
const PURCHASES_PATH =
  '/androidpublisher/v3/applications/com.akin.app/purchases';

export function createLineItem(productId: ProductId, fields = {}) {
  return {
    productId,
    expiryTime: new Date(Date.now() + 30 * DAY_MS).toISOString(),
    latestSuccessfulOrderId: `GPA.${randomUUID()}`,
    autoRenewingPlan: { autoRenewEnabled: true },
    ...fields,
  };
}

function createStatusError(statusCode: number) {
  return Object.assign(new Error(`Status ${statusCode}`), { statusCode });
}

/** Simulates the Google Play Developer API on loopback, as its documentation describes it. */
async function startPlayStoreServer() {
  const keys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const purchasesByToken = new Map();
  const state = {
    voidedPurchases: [],
    failingMethods: [],
    tokenRequestCount: 0,
  };
  const server = Fastify();

  function getPurchase(token: string) {
    if (!purchasesByToken.has(token)) {
      throw createStatusError(400);
    }
    return purchasesByToken.get(token);
  }

  function addPurchase<Purchase>(productId: ProductId, purchase: Purchase) {
    const token = `token.AO-J1O${randomUUID()}`;
    purchasesByToken.set(token, purchase);
    return { purchase, receipt: { productId, token } };
  }

  await server.register(formBody);
  server.post('/token', async ({ body }) => {
    const { payload } = await jwtVerify(body.assertion, keys.publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    if (
      body.grant_type !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      throw createStatusError(400);
    }
    state.tokenRequestCount += 1;
    return {
      access_token: ACCESS_TOKEN,
      expires_in: 3599,
      token_type: 'Bearer',
    };
  });

  await server.register(
    async api => {
      api.addHook('onRequest', async ({ headers, method }) => {
        if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
          throw createStatusError(401);
        }
        if (state.failingMethods.includes(method)) {
          throw createStatusError(503);
        }
      });
      api.get('/products/:productId/tokens/:token', async ({ params }) =>
        getPurchase(params.token),
      );
      api.get('/subscriptionsv2/tokens/:token', async ({ params }) =>
        getPurchase(params.token),
      );
      api.post(
        '/products/:productId/tokens/:action',
        async ({ params }, reply) => {
          getPurchase(
            params.action.match(/^(.+):consume$/)?.[1],
          ).consumptionState = 1;
          return reply.code(204).send();
        },
      );
      api.post(
        '/subscriptions/:productId/tokens/:action',
        async ({ params }, reply) => {
          getPurchase(
            params.action.match(/^(.+):acknowledge$/)?.[1],
          ).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
          return reply.code(204).send();
        },
      );
      // Serves one entry a page. Subscriptions are listed only for type 1.
      api.get('/voidedpurchases', async ({ query }) => {
        const entries = state.voidedPurchases.filter(
          entry =>
            query.type === '1' || !getPurchase(entry.purchaseToken).lineItems,
        );
        const index = Number(query.token ?? 0);
        return {
          voidedPurchases: entries[index] && [entries[index]],
          tokenPagination: entries[index + 1] && {
            nextPageToken: String(index + 1),
          },
        };
      });
    },
    { prefix: PURCHASES_PATH },
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const serviceAccount = {
    client_email: CLIENT_EMAIL,
    private_key: keys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  };

  // Changing a returned `purchase` changes it in the store.
  return {
    state,
    close: () => server.close(),
    createGateway: (variables = {}) =>
      createLoopbackGateway(url, {
        GOOGLE_SERVICE_ACCOUNT_FILE: writeTemporaryFile(
          JSON.stringify(serviceAccount),
        ),
        ...variables,
      }),
    addPack: (productId: ProductId, fields = {}) =>
      addPurchase(productId, {
        productId,
        purchaseState: 0,
        consumptionState: 0,
        ...fields,
      }),
    addPlan: (productId: ProductId, fields = {}) =>
      addPurchase(productId, {
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        lineItems: [createLineItem(productId)],
        ...fields,
      }),
  };
}

/** Runs a simulated Google Play, and a server that verifies with it, for the enclosing suite. */
export function setUpPlayStore() {
  const playStore = {} as Awaited<ReturnType<typeof startPlayStoreServer>>;
  beforeAll(async () => {
    Object.assign(playStore, await startPlayStoreServer());
  });
  const server = setUpTestServer(() => ({
    overrides: { storeGateway: playStore.createGateway() },
  }));
  afterAll(() => playStore.close());
  return { playStore, server };
}
