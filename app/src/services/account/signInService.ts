import type { AccountApi } from '../../api/accountApi';
import type { DeletionService } from './deletionService';
import type { SessionService } from './sessionService';

export interface SignInService {
  requestCode(email: string): Promise<void>;
  /** Exchanges `code` for a session and stores it. */
  verifyCode(email: string, code: string): Promise<void>;
}

export function createSignInService(
  api: AccountApi,
  sessionService: SessionService,
  deletionService: DeletionService,
): SignInService {
  return {
    async requestCode(email) {
      // A new session would overwrite the token that the deletion needs.
      await deletionService.completePendingDeletion();
      await api.requestCode(email);
    },

    async verifyCode(email, code) {
      const session = await api.verifyCode(email, code);
      await sessionService.setSession({ status: 'signed_in', ...session });
      deletionService.dismissResult();
    },
  };
}
