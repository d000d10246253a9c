import { ApiError } from '../../api/apiError';
import type { SavedCheck } from '../../repositories/catalogueCheck';
import type { SessionService } from '../account/sessionService';

/** Like `authoriseRequest`, and also rejects with `invalid_session` if another account is signed in. */
export async function authoriseCheckRequest<Result>(
  sessionService: SessionService,
  { userId }: SavedCheck,
  sendRequest: (token: string) => Promise<Result>,
): Promise<Result> {
  const session = await sessionService.waitForSession();
  if (session.status === 'signed_in' && session.account.userId !== userId) {
    throw new ApiError(
      'invalid_session',
      `The check belongs to account ${userId}`,
    );
  }
  return sessionService.authoriseRequest(sendRequest);
}
