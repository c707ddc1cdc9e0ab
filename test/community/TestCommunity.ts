import { QueryClient } from '@tanstack/react-query';

import {
  createCommunityServices,
  type CommunityServices,
} from '../../src/services/createCommunityServices';
import { createSettingsService } from '../../src/services/settings/createSettingsService';
import type { Stores } from '../../src/stores';
import { createTestContext } from '../createTestContext';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { FakeCommunityServer } from './FakeCommunityServer';
import { CAR_POSITION, VALID_CODE } from './fixtures';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z') }));
afterEach(() => jest.clearAllTimers());

/** Without `durationMs`, only lets the requests in flight finish. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The community services on a fake phone and a fake server, with fake timers. */
export class TestCommunity {
  platform = createFakePlatform();
  server = new FakeCommunityServer(this.platform.network);
  onCamerasUpdated = jest.fn();
  stores!: Stores;
  services!: CommunityServices;

  /** Launches as `alice`, with another driver's event `event-1` nearby. */
  static async launchSignedIn() {
    const app = new TestCommunity();
    app.server.addEvent();
    await app.launch();
    await app.signIn();
    return app;
  }

  /** A second call is a restart, which keeps only storage, the keychain and the server. */
  async launch() {
    this.services?.stop();
    const context = await createTestContext(this.platform);
    await createSettingsService(context).start();
    this.stores = context.stores;
    this.services = createCommunityServices(context, new QueryClient(), this.onCamerasUpdated);
    await this.services.start();
    this.stores.drive.setState({ position: CAR_POSITION, courseDeg: 0 });
    await advanceTime();
    return this;
  }

  async signIn(userId = 'alice') {
    await this.services.account.signInWithCode(`${userId}@example.com`, VALID_CODE);
    await advanceTime();
  }

  async setOnline(isOnline: boolean) {
    this.platform.network.setOnline(isOnline);
    await advanceTime();
  }

  /** Completes the newest socket's handshake and subscription. */
  async openSocket() {
    const socket = this.platform.network.sockets.at(-1)!;
    socket.emitOpen();
    socket.emitMessage({ type: 'subscribed', server_time: new Date().toISOString() });
    await advanceTime();
    return socket;
  }

  getEvents() {
    return this.stores.events.getState().events;
  }

  getPendingWriteCount() {
    return this.stores.events.getState().pendingWriteCount;
  }

  getUser() {
    return this.stores.session.getState().user;
  }

  getToasts() {
    return this.stores.toasts.getState().toasts.map(({ message }) => message);
  }
}
