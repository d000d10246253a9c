import appManifest from '@akin/app/package.json';
import type { AccountCapabilities } from '@akin/app/src/services/capabilities/accountCapabilities';

import { createBrowserBilling } from './account/billing';

const TOKEN_KEY = 'akin.token';

export function createAccountStandIns(): AccountCapabilities {
  return {
    billing: createBrowserBilling(),
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async token => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    apiBaseUrl: `${location.origin}/api`,
    appVersion: appManifest.version,
  };
}
