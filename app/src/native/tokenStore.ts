import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStore } from '../services/capabilities/tokenStore';

const SERVICE = 'com.akin.app.session';
/** The keychain requires a non-empty user name beside each password. */
const USERNAME = 'session';

export const tokenStore: TokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
