import { z } from 'zod';

import type { RoutePlugin } from '../http/routePlugin';
import { applyNotification } from './reconciliation';

export const notificationRoutes: RoutePlugin = async (server, dependencies) => {
  server.post(
    '/notifications/apple',
    {
      schema: {
        summary: 'Receive an App Store Server Notification, version 2',
        body: z.object({ signedPayload: z.string() }),
        response: { 200: z.object({}) },
      },
    },
    async ({ body }) => {
      const notification = await dependencies.storeGateway.verifyNotification(
        body.signedPayload,
      );
      if (notification) {
        await applyNotification(dependencies, notification);
      }
      return {};
    },
  );
};
