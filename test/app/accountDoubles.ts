import {
  createFakeBilling,
  type PaymentChoice,
} from '../../dev/billing/fakeBilling';

function createMemoryTokenStore() {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token: string) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}

/** A phone with no server: nothing can listen on port 0. `connectedPhone.ts` adds one. */
export function createAccountDoubles() {
  const showPaymentSheet = jest.fn(async (): Promise<PaymentChoice> => 'pay');
  return {
    showPaymentSheet,
    billing: createFakeBilling(showPaymentSheet),
    tokenStore: createMemoryTokenStore(),
    apiBaseUrl: 'http://127.0.0.1:0',
    appVersion: '1.2.3 (45)',
  };
}
