import {
  accountSchema,
  purchaseRequestSchema,
  purchaseResultSchema,
} from '@akin/protocol';

import { getAccount } from '../account/accounts';
import { requireSession } from '../auth/requireSession';
import type { RoutePlugin } from '../http/routePlugin';
import { refreshAccountPurchases } from './reconciliation';
import { verifyPurchase } from './verifyPurchase';

export const purchaseRoutes: RoutePlugin = async (server, dependencies) => {
  const { database } = dependencies;
  requireSession(server, database);

  server.post(
    '/purchases',
    {
      schema: {
        summary: 'Verify a store receipt and grant its checks once',
        body: purchaseRequestSchema,
        response: { 200: purchaseResultSchema },
      },
    },
    async ({ body, accountId }) => {
      const result = await verifyPurchase(dependencies, body, accountId);
      return { ...result, account: await getAccount(database, accountId) };
    },
  );

  server.post(
    '/purchases/restore',
    {
      schema: {
        summary: 'Refresh plans and pending purchases, and get the balance',
        response: { 200: accountSchema },
      },
    },
    async ({ accountId }) => {
      await refreshAccountPurchases(dependencies, accountId);
      return getAccount(database, accountId);
    },
  );
};
