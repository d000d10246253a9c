import type { Config } from '../config';
import { HttpError } from '../http/errors';
import { createAppStore } from './apple/appStore';
import { createPlayStore } from './google/playStore';
import type { StoreGateway } from './storeGateway';

const STORE_URLS = {
  appStore: 'https://api.storekit.apple.com',
  appStoreSandbox: 'https://api.storekit-sandbox.apple.com',
  playStore: 'https://androidpublisher.googleapis.com',
};

/** App Store tokens are compact JWS. Google Play tokens are opaque. */
const JWS_PATTERN = /^ey[\w-]+\.[\w-]+\.[\w-]*$/;

function requireStore<Store>(store: Store | null, storeName: string): Store {
  if (store === null) {
    throw new HttpError('unavailable', `${storeName} is not configured`);
  }
  return store;
}

/** Routes each call to the App Store or Google Play. */
export function createStoreGateway(
  config: Config,
  storeUrls = STORE_URLS,
): StoreGateway {
  const { apple, google, APPLICATION_ID, ACCEPT_TEST_PURCHASES } = config;
  const appStore =
    apple &&
    createAppStore({
      bundleId: APPLICATION_ID,
      issuerId: apple.APPLE_ISSUER_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: apple.APPLE_PRIVATE_KEY_FILE,
      rootCertificate: apple.APPLE_ROOT_CERTIFICATE_FILE,
      apiUrls: {
        Production: storeUrls.appStore,
        Sandbox: storeUrls.appStoreSandbox,
      },
      acceptsTestPurchases: ACCEPT_TEST_PURCHASES,
    });
  const playStore =
    google &&
    createPlayStore({
      packageName: APPLICATION_ID,
      serviceAccount: google.GOOGLE_SERVICE_ACCOUNT_FILE,
      apiUrl: storeUrls.playStore,
      acceptsTestPurchases: ACCEPT_TEST_PURCHASES,
    });

  return {
    fetchTransaction: async request =>
      JWS_PATTERN.test(request.token)
        ? requireStore(appStore, 'The App Store').fetchTransaction(request)
        : requireStore(playStore, 'Google Play').fetchTransaction(request),
    acknowledgeTransaction: async transaction =>
      requireStore(playStore, 'Google Play').acknowledgeTransaction(
        transaction,
      ),
    listRefundedTransactionIds: async () =>
      playStore ? playStore.listRefundedTransactionIds() : [],
    verifyNotification: async signedPayload =>
      requireStore(appStore, 'The App Store').verifyNotification(signedPayload),
  };
}
