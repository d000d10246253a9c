import appManifest from '@akin/app/package.json';
import type { AccountCapabilities } from '@akin/app/src/services/capabilities/accountCapabilities';
import type { TokenStore } from '@akin/app/src/services/capabilities/tokenStore';

import { createFakeBilling } from '../billing/fakeBilling';
import { showPaymentDialog } from './account/paymentDialog';

const TOKEN_KEY = 'akin.token';
const DEFERRED_PAYMENT_DELAY_MS = 60_000;

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

export function createAccountStandIns(): AccountCapabilities {
  const billing = createFakeBilling(async product => {
    const choice = await showPaymentDialog(product);
    if (choice === 'defer') {
      setTimeout(billing.approveDeferredPayments, DEFERRED_PAYMENT_DELAY_MS);
    }
    return choice;
  });
  return {
    billing,
    tokenStore,
    apiBaseUrl: `${location.origin}/api`,
    appVersion: appManifest.version,
  };
}
