import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { requestStore } from '../requestStore';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_SECONDS = 60;

/** Fields of a service account's JSON key file. */
export interface ServiceAccount {
  readonly client_email: string;
  readonly private_key: KeyObject;
  readonly token_uri: string;
}

const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

/** Returns a function that obtains an OAuth token by JWT grant (RFC 7523) and caches it. */
export function createAccessTokenProvider(
  serviceAccount: ServiceAccount,
): () => Promise<string> {
  let accessToken = '';
  let expiresAtMs = 0;

  return async () => {
    if (Date.now() < expiresAtMs) {
      return accessToken;
    }
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(serviceAccount.private_key);
    const body = await requestStore(serviceAccount.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const response = tokenResponseSchema.parse(body);
    accessToken = response.access_token;
    expiresAtMs =
      Date.now() + (response.expires_in - EXPIRY_MARGIN_SECONDS) * 1000;
    return accessToken;
  };
}
