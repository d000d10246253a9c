import {
  catalogueCheckSchema,
  checkRequestSchema,
  type CatalogueCheck,
} from '@akin/protocol';
import { z } from 'zod';

import { enforceRateLimit } from '../auth/rateLimits';
import { requireSession } from '../auth/requireSession';
import type { Check } from '../database/schema';
import { HOUR_SECONDS } from '../database/time';
import { HttpError } from '../http/errors';
import type { RoutePlugin } from '../http/routePlugin';
import { estimateChanceSimilarity } from './chanceSimilarity';
import {
  createCheck,
  deleteCheck,
  getCheck,
  refundExpiredChecks,
} from './checks';
import { receiveUpload } from './receiveUpload';

/** Failed uploads are free, so the balance alone does not limit them. */
const MAX_UPLOADS_PER_HOUR = 120;

const checkParamsSchema = z.object({ id: z.uuid() });

function serialiseCheck(check: Check): CatalogueCheck {
  const { id, trackId, status, refundReason } = check;
  return {
    id,
    trackId,
    status,
    refundReason,
    results: check.matches.map(
      ({ title, artist, similarity, externalId }, index) => ({
        title,
        artist,
        similarity,
        externalId,
        previewUrl: `/catalogue/checks/${id}/previews/${index}`,
      }),
    ),
    chanceSimilarity: estimateChanceSimilarity(check.matches),
    createdAt: check.createdAt.toISOString(),
  };
}

export const checkRoutes: RoutePlugin = async (server, dependencies) => {
  const { catalogue, database } = dependencies;
  requireSession(server, database);

  server.post(
    '/catalogue/checks',
    {
      schema: {
        summary: "Reserve one check, or get the track's unfinished check",
        body: checkRequestSchema,
        response: { 200: catalogueCheckSchema },
      },
    },
    async ({ accountId, body }) => {
      await refundExpiredChecks(dependencies, { accountId });
      return serialiseCheck(
        await createCheck(database, accountId, body.trackId),
      );
    },
  );

  server.get(
    '/catalogue/checks/:id',
    {
      schema: {
        summary: 'Get the status and results of a check',
        params: checkParamsSchema,
        response: { 200: catalogueCheckSchema },
      },
    },
    async ({ accountId, params: { id } }) => {
      // The user gets the refund even when no worker is running.
      await refundExpiredChecks(dependencies, { id, accountId });
      return serialiseCheck(await getCheck(database, { id, accountId }));
    },
  );

  server.delete(
    '/catalogue/checks/:id',
    {
      schema: {
        summary: 'Delete a check, and refund it unless it is done',
        params: checkParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ accountId, params: { id } }, reply) => {
      await deleteCheck(dependencies, { id, accountId });
      return reply.code(204).send();
    },
  );

  server.get(
    '/catalogue/checks/:id/previews/:index',
    {
      schema: {
        summary: 'Get the 30 seconds around the match of a result, as MP3',
        params: checkParamsSchema.extend({
          index: z.coerce.number().int().nonnegative(),
        }),
      },
    },
    async ({ accountId, params: { id, index } }, reply) => {
      const match = (await getCheck(database, { id, accountId })).matches.at(
        index,
      );
      const preview = match && (await catalogue.readPreview(match));
      if (!preview) {
        throw new HttpError('not_found', `Result ${index} has no preview`);
      }
      return reply.type('audio/mpeg').send(preview);
    },
  );
};

/** A plugin of its own, because it leaves every request body unparsed. */
export const uploadRoutes: RoutePlugin = async (server, dependencies) => {
  const { database } = dependencies;
  requireSession(server, database);
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _payload, done) => done(null));

  server.put(
    '/catalogue/checks/:id/audio',
    {
      schema: {
        summary:
          'Upload an MP3, M4A, WAV or FLAC file as the body, and start the search',
        params: checkParamsSchema,
        response: { 200: catalogueCheckSchema },
      },
    },
    async ({ accountId, params, raw }) => {
      const { id } = await getCheck(database, { id: params.id, accountId });
      await enforceRateLimit(dependencies, {
        key: `upload/${accountId}`,
        maxRequestCount: MAX_UPLOADS_PER_HOUR,
        windowSeconds: HOUR_SECONDS,
      });
      await receiveUpload(dependencies, { id, accountId }, raw);
      return serialiseCheck(await getCheck(database, { id, accountId }));
    },
  );
};
