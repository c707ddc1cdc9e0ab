import { z } from 'zod';

import { ApiError, readResponse } from '../api/apiClient';
import { createSyncTask } from '../scheduling/syncTask';
import type { ServiceContext } from '../serviceContext';
import { createStoredValue } from '../storage/storedValue';
import { createAuthorizationHeaders } from './session';

interface TokenRevoker {
  start: () => void;
  stop: () => void;
  /** Resolves when `token` is saved for revocation, without waiting for the server. */
  revokeToken: (token: string) => Promise<void>;
}

/** Revokes the tokens of ended sessions. After an offline sign-out, it waits for a connection. */
export function createTokenRevoker(context: ServiceContext): TokenRevoker {
  const { api, platform } = context;
  const keychain = createStoredValue(platform.secureStorage, 'revocations.v1', z.array(z.string()));
  const tokens = new Set<string>();

  async function loadTokens(): Promise<void> {
    (await keychain.readValue())?.forEach((token) => tokens.add(token));
  }

  async function sendRevocation(token: string): Promise<void> {
    try {
      const headers = createAuthorizationHeaders(token);
      await readResponse(api.POST('/auth/sign-out', { headers }));
    } catch (error) {
      const isAlreadyRevoked = error instanceof ApiError && error.code === 'unauthenticated';
      if (!isAlreadyRevoked) throw error;
    }
  }

  const task = createSyncTask(context, async () => {
    await loadTokens();
    for (const token of tokens) {
      await sendRevocation(token);
      tokens.delete(token);
      await keychain.writeValue([...tokens]);
    }
  });

  return {
    start: task.start,
    stop: task.stop,
    async revokeToken(token) {
      tokens.add(token);
      // When the keychain fails, the token is still revoked from memory.
      await loadTokens()
        .then(() => keychain.writeValue([...tokens]))
        .catch(() => undefined);
      void task.requestRun();
    },
  };
}
