import {
  accountSchema,
  purchaseResultSchema,
  sessionSchema,
  type Account,
  type PurchaseRequest,
  type PurchaseResult,
  type Session,
} from '@akin/protocol';

import { emptyResponseSchema, type HttpClient } from './httpClient';

export interface AccountApi {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<Session>;
  revokeSession(token: string): Promise<void>;
  getAccount(token: string): Promise<Account>;
  deleteAccount(token: string): Promise<void>;
  submitPurchase(
    token: string,
    purchase: PurchaseRequest,
  ): Promise<PurchaseResult>;
  restorePurchases(token: string): Promise<Account>;
}

export function createAccountApi({ sendRequest }: HttpClient): AccountApi {
  return {
    requestCode: email =>
      sendRequest({
        method: 'POST',
        path: '/auth/request',
        body: { email },
        responseSchema: emptyResponseSchema,
      }),
    verifyCode: (email, code) =>
      sendRequest({
        method: 'POST',
        path: '/auth/verify',
        body: { email, code },
        responseSchema: sessionSchema,
      }),
    revokeSession: token =>
      sendRequest({
        method: 'DELETE',
        path: '/auth/session',
        token,
        responseSchema: emptyResponseSchema,
      }),
    getAccount: token =>
      sendRequest({
        method: 'GET',
        path: '/account',
        token,
        responseSchema: accountSchema,
      }),
    deleteAccount: token =>
      sendRequest({
        method: 'DELETE',
        path: '/account',
        token,
        responseSchema: emptyResponseSchema,
      }),
    submitPurchase: (token, purchase) =>
      sendRequest({
        method: 'POST',
        path: '/purchases',
        body: { productId: purchase.productId, token: purchase.token },
        token,
        responseSchema: purchaseResultSchema,
      }),
    restorePurchases: token =>
      sendRequest({
        method: 'POST',
        path: '/purchases/restore',
        body: {},
        token,
        responseSchema: accountSchema,
      }),
  };
}
