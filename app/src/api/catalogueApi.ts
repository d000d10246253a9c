import {
  catalogueCheckSchema,
  catalogueSizeSchema,
  identificationSchema,
  type CatalogueCheck,
  type Identification,
  type IdentificationRequest,
} from '@akin/protocol';

import type {
  FileTransfer,
  Upload,
} from '../services/capabilities/fileTransfer';
import { ApiError, type ApiErrorCode } from './apiError';
import { emptyResponseSchema, type HttpClient } from './httpClient';

/** Every method rejects only with `ApiError`. */
export interface CatalogueApi {
  countSongs(token?: string): Promise<number>;
  identifySong(request: IdentificationRequest): Promise<Identification>;
  createCheck(token: string, trackId: string): Promise<CatalogueCheck>;
  uploadAudio(token: string, checkId: string, upload: Upload): Promise<void>;
  getCheck(token: string, checkId: string): Promise<CatalogueCheck>;
  deleteCheck(token: string, checkId: string): Promise<void>;
  downloadPreview(token: string, previewUrl: string): Promise<Uint8Array>;
}

const TRANSFER_ERROR_CODES: Readonly<Partial<Record<number, ApiErrorCode>>> = {
  401: 'invalid_session',
  404: 'not_found',
  429: 'rate_limited',
};

async function validateTransfer<Response extends { status: number }>(
  transfer: Promise<Response>,
): Promise<Response> {
  const response = await transfer.catch(error => {
    throw new ApiError('no_connection', String(error));
  });
  if (response.status !== 200) {
    throw new ApiError(
      TRANSFER_ERROR_CODES[response.status] ?? 'no_connection',
      `The transfer ended with status ${response.status}`,
    );
  }
  return response;
}

export function createCatalogueApi(
  { sendRequest }: HttpClient,
  fileTransfer: FileTransfer,
  baseUrl: string,
): CatalogueApi {
  return {
    countSongs: token =>
      sendRequest({
        method: 'GET',
        path: '/catalogue',
        token,
        responseSchema: catalogueSizeSchema.transform(
          ({ songCount }) => songCount,
        ),
      }),
    identifySong: request =>
      sendRequest({
        method: 'POST',
        path: '/identify',
        body: request,
        responseSchema: identificationSchema,
      }),
    createCheck: (token, trackId) =>
      sendRequest({
        method: 'POST',
        path: '/catalogue/checks',
        body: { trackId },
        token,
        responseSchema: catalogueCheckSchema,
      }),
    async uploadAudio(token, checkId, upload) {
      await validateTransfer(
        fileTransfer.uploadFile({
          url: `${baseUrl}/catalogue/checks/${checkId}/audio`,
          headers: {
            Authorization: `Bearer ${token}`,
            'Content-Type': 'application/octet-stream',
          },
          ...upload,
        }),
      );
    },
    getCheck: (token, checkId) =>
      sendRequest({
        method: 'GET',
        path: `/catalogue/checks/${checkId}`,
        token,
        responseSchema: catalogueCheckSchema,
      }),
    deleteCheck: (token, checkId) =>
      sendRequest({
        method: 'DELETE',
        path: `/catalogue/checks/${checkId}`,
        token,
        responseSchema: emptyResponseSchema,
      }),
    async downloadPreview(token, previewUrl) {
      const { bytes } = await validateTransfer(
        fileTransfer.downloadBytes({
          url: baseUrl + previewUrl,
          headers: { Authorization: `Bearer ${token}` },
        }),
      );
      return bytes;
    },
  };
}
