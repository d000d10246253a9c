import { createAccountApi } from '../../api/accountApi';
import { createHttpClient, type HttpClient } from '../../api/httpClient';
import { createSessionRepository } from '../../repositories/sessionRepository';
import type { AccountCapabilities } from '../capabilities/accountCapabilities';
import type { CoreServices } from '../createCoreServices';
import { createDeletionService, type DeletionService } from './deletionService';
import { createPurchaseService, type PurchaseService } from './purchaseService';
import { createSessionService, type SessionService } from './sessionService';
import { createSignInService, type SignInService } from './signInService';

export interface AccountServices {
  readonly deletionService: DeletionService;
  readonly httpClient: HttpClient;
  readonly purchaseService: PurchaseService;
  readonly sessionService: SessionService;
  readonly signInService: SignInService;
  /**
   * Completes a pending deletion, or refreshes the balance and delivers unfinished
   * purchases. Sends nothing when signed out. Rejects with `ApiError`.
   */
  synchroniseAccount(): Promise<void>;
}

export function createAccountServices(
  { apiBaseUrl, billing, tokenStore }: AccountCapabilities,
  { eraseLocalData, recordStore }: CoreServices,
): AccountServices {
  const httpClient = createHttpClient(apiBaseUrl);
  const api = createAccountApi(httpClient);
  const sessionService = createSessionService(
    api,
    createSessionRepository(tokenStore, recordStore),
  );
  const deletionService = createDeletionService(
    api,
    sessionService,
    eraseLocalData,
  );
  const purchaseService = createPurchaseService(api, billing, sessionService);

  return {
    deletionService,
    httpClient,
    purchaseService,
    sessionService,
    signInService: createSignInService(api, sessionService, deletionService),
    async synchroniseAccount() {
      await deletionService.completePendingDeletion();
      const { status } = await sessionService.waitForSession();
      if (status === 'signed_in') {
        await purchaseService.synchronisePurchases();
      }
    },
  };
}
