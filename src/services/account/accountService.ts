import type { SessionUser } from '../../stores/sessionStore';
import { readResponse } from '../api/apiClient';
import type { WriteQueue } from '../queue/writeQueue';
import { createSyncTask } from '../scheduling/syncTask';
import type { Service, ServiceContext } from '../serviceContext';
import type { Session } from './session';
import { createTokenRevoker } from './tokenRevoker';

/** A call that needs the server rejects with `ApiError` or `ConnectionError`. */
export interface AccountActions {
  requestCode: (email: string) => Promise<void>;
  signInWithCode: (email: string, code: string) => Promise<SessionUser>;
  /** Resolves with `null` when the user closes Google's prompt. */
  signInWithGoogle: () => Promise<SessionUser | null>;
  updateNickname: (nickname: string) => Promise<void>;
  /** Also works offline. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function createAccountService(
  context: ServiceContext,
  session: Session,
  queue: WriteQueue,
): Service & AccountActions {
  const { api, platform, getLanguage } = context;
  const tokenRevoker = createTokenRevoker(context);

  /** Retries a locked keychain. The request also extends the session on the server. */
  const profileTask = createSyncTask(context, async () => {
    await session.restoreSession();
    if (session.getCredentials()) {
      await session.updateUser(await readResponse(api.GET('/me')));
    }
  });

  async function endSession(): Promise<void> {
    await session.endSession();
    // This only makes Google ask for an account next time, so its failure changes nothing here.
    await platform.googleSignIn?.signOut().catch(() => undefined);
  }

  return {
    async start() {
      await session.restoreSession().catch(() => undefined);
      profileTask.start();
      tokenRevoker.start();
    },
    stop() {
      profileTask.stop();
      tokenRevoker.stop();
    },
    async requestCode(email) {
      await readResponse(api.POST('/auth/code', { body: { email, language: getLanguage() } }));
    },
    async signInWithCode(email, code) {
      const body = { email, code };
      const { token, user } = await readResponse(api.POST('/auth/verify', { body }));
      await session.beginSession(token, user);
      return user;
    },
    async signInWithGoogle() {
      const idToken = await platform.googleSignIn?.requestIdToken();
      if (!idToken) return null;
      const body = { id_token: idToken };
      const { token, user } = await readResponse(api.POST('/auth/google', { body }));
      await session.beginSession(token, user);
      return user;
    },
    async updateNickname(nickname) {
      await session.updateUser(await readResponse(api.PATCH('/me', { body: { nickname } })));
    },
    async signOut() {
      // The keychain may have been locked at launch, and the token is needed to revoke it.
      await session.restoreSession().catch(() => undefined);
      const credentials = session.getCredentials();
      if (credentials) {
        await tokenRevoker.revokeToken(credentials.token);
      }
      await endSession();
    },
    async deleteAccount() {
      // The keychain may have been locked at launch.
      await session.restoreSession();
      const userId = session.getCredentials()?.userId;
      await readResponse(api.DELETE('/me'));
      queue.removeWrites((write) => write.userId === userId);
      await endSession();
    },
  };
}
