import {
  createCaptivePortalResponse,
  createErrorResponse,
  MINUTE_MS,
} from '../../../test/community/fixtures';
import { advanceTime, TestCommunity } from '../../../test/community/TestCommunity';
import { ConnectionError } from '../api/apiClient';

describe('a session', () => {
  test('survives an offline restart', async () => {
    const app = await TestCommunity.launchSignedIn();
    await app.setOnline(false);

    await app.launch();

    expect(app.getUser()?.id).toBe('alice');
  });

  test('keeps its token out of plain storage', async () => {
    const app = await TestCommunity.launchSignedIn();
    const [token] = app.server.tokens.keys();

    expect([...app.platform.storage.items.values()].join()).not.toContain(token);
  });

  test('is not ended by a locked keychain', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.platform.secureStorage.readError = new Error('User interaction is not allowed');

    await app.launch();

    expect(app.getUser()?.id).toBe('alice');
  });

  test('sends a report made behind a locked keychain once it unlocks', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.platform.secureStorage.readError = new Error('User interaction is not allowed');
    await app.launch();
    app.services.events.reportEvent({ type: 'hazard' });

    app.platform.secureStorage.readError = null;
    await advanceTime(MINUTE_MS);

    expect(app.server.getRequests('POST /events')).toMatchObject([{ userId: 'alice' }]);
  });

  test('that the keychain kept across a reinstall is discarded', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.platform.storage.items.clear();

    await app.launch();

    expect(app.getUser()).toBeNull();
    expect(app.platform.secureStorage.items.size).toBe(0);
  });

  test('ends when a backup restores the profile without the keychain', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.platform.secureStorage.items.clear();

    await app.launch();

    expect(app.getUser()).toBeNull();
  });

  test('ends with a toast when the server has revoked it', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.tokens.clear();

    await app.launch();

    expect(app.getUser()).toBeNull();
    expect(app.getToasts()).toEqual(['You were signed out. Sign in again to keep reporting.']);
  });

  test('is not ended by a proxy’s status 401', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.interceptors.set('GET /me', () => createCaptivePortalResponse(401));

    await app.launch();

    expect(app.getUser()?.id).toBe('alice');
  });

  test('is not ended by a late refusal of the previous session’s token', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.tokens.clear();
    const releaseResponses = app.server.holdResponses('GET /me');
    await app.launch();
    await app.services.account.signOut();
    await app.signIn('bob');

    releaseResponses();
    await advanceTime();

    expect(app.getUser()?.id).toBe('bob');
  });
});

describe('signing in', () => {
  test('asks for the mail in the app’s language', async () => {
    const app = await new TestCommunity().launch();
    app.stores.settings.setState({ language: 'ru' });

    await app.services.account.requestCode('alice@example.com');

    expect(app.server.getRequests('POST /auth/code')[0].body.language).toBe('ru');
  });

  test('behind a captive portal leaves the guest a guest', async () => {
    const app = await new TestCommunity().launch();
    app.server.interceptors.set('POST /auth/verify', () => createCaptivePortalResponse());

    await expect(app.signIn()).rejects.toThrow(ConnectionError);

    expect(app.getUser()).toBeNull();
  });

  test('with full storage lasts until the app closes', async () => {
    const app = await new TestCommunity().launch();
    app.platform.storage.writeError = new Error('database or disk is full');

    await app.signIn();

    expect(app.getUser()?.id).toBe('alice');
    expect(app.getToasts()).toEqual(['Couldn’t save on this phone. Free up some storage.']);
  });

  test('with Google sends nothing when the prompt is closed', async () => {
    const app = await new TestCommunity().launch();
    app.platform.googleSignIn = { requestIdToken: async () => null, signOut: async () => {} };

    expect(await app.services.account.signInWithGoogle()).toBeNull();
    expect(app.server.getRequests('POST /auth/google')).toEqual([]);
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const app = await TestCommunity.launchSignedIn();

    await app.services.account.signOut();
    await advanceTime();

    expect(app.server.tokens.size).toBe(0);
  });

  test('offline revokes the token at the next connection, also after a restart', async () => {
    const app = await TestCommunity.launchSignedIn();
    await app.setOnline(false);
    await app.services.account.signOut();
    await app.launch();

    await app.setOnline(true);

    expect(app.server.tokens.size).toBe(0);
  });

  test('stops repeating the revocation once a lost one has taken effect', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.loseNextResponse('POST /auth/sign-out');

    await app.services.account.signOut();
    await advanceTime(10 * MINUTE_MS);

    expect(app.server.getRequests('POST /auth/sign-out')).toHaveLength(2);
  });
});

describe('deleting the account', () => {
  test('removes its queued writes and profile from the phone', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.server.interceptors.set('POST /events', () => createErrorResponse(500, 'internal_error'));
    app.services.events.reportEvent({ type: 'hazard' });
    await advanceTime();

    await app.services.account.deleteAccount();
    await advanceTime();

    expect([...app.platform.storage.items.values()].join()).not.toContain('alice');
  });

  test('succeeds when the keychain was locked at launch', async () => {
    const app = await TestCommunity.launchSignedIn();
    app.platform.secureStorage.readError = new Error('User interaction is not allowed');
    await app.launch();
    app.platform.secureStorage.readError = null;

    await app.services.account.deleteAccount();

    expect(app.server.getRequests('DELETE /me')).toMatchObject([{ userId: 'alice' }]);
  });

  test('keeps the session when the server is unreachable', async () => {
    const app = await TestCommunity.launchSignedIn();
    await app.setOnline(false);

    await expect(app.services.account.deleteAccount()).rejects.toThrow(ConnectionError);

    expect(app.getUser()?.id).toBe('alice');
  });
});
