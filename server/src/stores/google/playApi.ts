import { requestStore } from '../requestStore';
import { createAccessTokenProvider, type ServiceAccount } from './accessToken';

/** Statuses for a malformed, unknown or long-expired purchase token. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

export interface PlayApiOptions {
  readonly packageName: string;
  readonly serviceAccount: ServiceAccount;
  readonly apiUrl: string;
}

/** Authenticated calls. Paths are relative to the app's `purchases/` collection. */
export interface PlayApi {
  /** Resolves to null when the store does not know `token`. */
  getPurchase(collectionPath: string, token: string): Promise<unknown>;
  sendRequest(method: 'GET' | 'POST', path: string): Promise<unknown>;
}

export function getTokenPath(collectionPath: string, token: string): string {
  return `${collectionPath}/tokens/${encodeURIComponent(token)}`;
}

export function createPlayApi(options: PlayApiOptions): PlayApi {
  const getAccessToken = createAccessTokenProvider(options.serviceAccount);
  const baseUrl = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;

  async function sendRequest(
    method: string,
    path: string,
    expectedErrorStatuses?: readonly number[],
  ): Promise<unknown> {
    const headers = { authorization: `Bearer ${await getAccessToken()}` };
    return requestStore(
      `${baseUrl}/${path}`,
      { method, headers },
      expectedErrorStatuses,
    );
  }

  return {
    sendRequest,
    getPurchase: (collectionPath, token) =>
      sendRequest(
        'GET',
        getTokenPath(collectionPath, token),
        INVALID_TOKEN_STATUSES,
      ),
  };
}
