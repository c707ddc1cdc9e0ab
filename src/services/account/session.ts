import type { Middleware } from 'openapi-fetch';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { SessionUser } from '../../stores/sessionStore';
import type { Unsubscribe } from '../../types/common';
import type { ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';

const userSchema = z.object({ id: z.string(), nickname: z.string(), email: z.string().nullable() });
const credentialsSchema = z.object({ userId: z.string(), token: z.string() });

type Credentials = z.infer<typeof credentialsSchema>;

export interface Session {
  /** `null` for a guest, and for a signed-in driver while the keychain is locked. */
  getCredentials: () => Credentials | null;
  subscribeToCredentials: (listener: () => void) => Unsubscribe;
  /** Rejects while storage or the keychain is unreadable. Does nothing once it has succeeded. */
  restoreSession: () => Promise<void>;
  beginSession: (token: string, user: SessionUser) => Promise<void>;
  endSession: () => Promise<void>;
  updateUser: (user: SessionUser) => Promise<void>;
}

export function createAuthorizationHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

/** Keeps the profile in phone storage and the token in the keychain, and authorizes API calls. */
export function createSession(context: ServiceContext): Session {
  const { api, platform, stores, getTranslations } = context;
  const { showToast } = stores.toasts.getState();
  const storedUser = createStoredValue(platform.storage, 'session-user:v1', userSchema);
  // A keychain key cannot contain a colon.
  const keychain = createStoredValue(platform.secureStorage, 'session.v1', credentialsSchema);
  const credentials = createStore<Credentials | null>(() => null);
  let isRestored = false;

  function setSession(user: SessionUser | null, newCredentials: Credentials | null): void {
    isRestored = true;
    stores.session.setState({ user });
    credentials.setState(newCredentials, true);
  }

  async function endSession(): Promise<void> {
    setSession(null, null);
    // Either removal is enough for the next launch to start as a guest.
    await Promise.allSettled([storedUser.removeValue(), keychain.removeValue()]);
  }

  async function restoreSession(): Promise<void> {
    if (isRestored) return;
    const user = await storedUser.readValue();
    if (isRestored) return;
    // iOS keeps the keychain across a reinstall, so a token without a profile is discarded.
    if (!user) return endSession();
    stores.session.setState({ user });
    const storedCredentials = await keychain.readValue();
    if (isRestored) return;
    if (storedCredentials?.userId !== user.id) return endSession();
    setSession(user, storedCredentials);
  }

  const authorization: Middleware = {
    onRequest({ request }) {
      const token = credentials.getState()?.token;
      if (token && !request.headers.has('Authorization')) {
        request.headers.set('Authorization', createAuthorizationHeaders(token).Authorization);
      }
    },
    async onResponse({ request, response }) {
      if (response.status === 401 && (await isUnauthenticated(response)) && hasToken(request)) {
        showToast({ variant: 'info', message: getTranslations().account.sessionEnded });
        await endSession();
      }
    },
  };

  /** Whether `request` carries the current token, not that of an earlier session. */
  function hasToken(request: Request): boolean {
    const token = credentials.getState()?.token;
    const header = request.headers.get('Authorization');
    return token !== undefined && header === createAuthorizationHeaders(token).Authorization;
  }

  api.use(authorization);

  return {
    getCredentials: credentials.getState,
    subscribeToCredentials: credentials.subscribe,
    restoreSession,
    endSession,
    async beginSession(token, profile) {
      const user = userSchema.parse(profile);
      const newCredentials = { userId: user.id, token };
      setSession(user, newCredentials);
      try {
        await Promise.all([keychain.writeValue(newCredentials), storedUser.writeValue(user)]);
      } catch {
        showToast({ variant: 'error', message: getTranslations().common.saveFailed });
      }
    },
    async updateUser(profile) {
      if (profile.id === stores.session.getState().user?.id) {
        const user = userSchema.parse(profile);
        stores.session.setState({ user });
        // The next launch reloads the profile from the server, so a failed write loses nothing.
        await storedUser.writeValue(user).catch(() => undefined);
      }
    },
  };
}

/** A proxy's own 401 page has no error code and must not end the session. */
async function isUnauthenticated(response: Response): Promise<boolean> {
  const body: unknown = await response
    .clone()
    .json()
    .catch(() => null);
  return z.object({ code: z.literal('unauthenticated') }).safeParse(body).success;
}
