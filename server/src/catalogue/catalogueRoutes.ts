import {
  decodeFingerprint,
  FingerprintFormatError,
  type Landmark,
} from '@akin/engine/src/fingerprint';
import {
  catalogueSizeSchema,
  identificationRequestSchema,
  identificationSchema,
  type Identification,
} from '@akin/protocol';

import { HttpError } from '../http/errors';
import type { RoutePlugin } from '../http/routePlugin';

function parseFingerprint(base64: string): Landmark[] {
  try {
    return decodeFingerprint(Buffer.from(base64, 'base64'));
  } catch (error) {
    throw error instanceof FingerprintFormatError
      ? new HttpError('invalid_request', error.message)
      : error;
  }
}

export const catalogueRoutes: RoutePlugin = async (
  server,
  { catalogue, config },
) => {
  server.get(
    '/catalogue',
    {
      schema: {
        summary: 'Count the songs in the catalogue',
        response: { 200: catalogueSizeSchema },
      },
    },
    async () => ({ songCount: await catalogue.countSongs() }),
  );

  server.post(
    '/identify',
    {
      config: { rateLimit: { max: config.CLIENT_IDENTIFICATIONS_PER_MINUTE } },
      schema: {
        summary: 'Name a recording by its fingerprint',
        body: identificationRequestSchema,
        response: { 200: identificationSchema },
      },
    },
    async ({ body }): Promise<Identification> => {
      const song = await catalogue.identifySong(
        parseFingerprint(body.fingerprint),
      );
      if (!song) {
        return { status: 'none' };
      }
      const { title, artist, externalId } = song;
      return { status: 'matched', title, artist, recordingId: externalId };
    },
  );
};
