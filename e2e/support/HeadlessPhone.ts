import { expect } from '@playwright/test';
import { QueryClient } from '@tanstack/react-query';

import { createFakeGoogleToken, type DevServerClient } from '../../dev/simulator/DevServerClient';
import {
  createCommunityServices,
  type CommunityServices,
} from '../../src/services/createCommunityServices';
import type { Stores } from '../../src/stores';
import { CAR_POSITION } from '../../test/community/fixtures';
import { createTestContext } from '../../test/createTestContext';
import { createFakePlatform } from '../../test/fakes/createFakePlatform';

/** The app's account and event services in Node, on a fake phone, against the real server. */
export class HeadlessPhone {
  readonly email = `${crypto.randomUUID()}@example.com`;
  readonly platform = createFakePlatform();
  /** Stands between the phone and the server, for every request but a `GET`. */
  sendWrite = (request: Request) => fetch(request);
  stores!: Stores;
  services!: CommunityServices;

  constructor(server: DevServerClient) {
    const { platform, email } = this;
    platform.config.apiUrl = server.apiUrl;
    platform.network.sendRequest = (request) =>
      request.method === 'GET' ? fetch(request) : this.sendWrite(request);
    platform.googleSignIn = {
      requestIdToken: async () => createFakeGoogleToken(email),
      signOut: async () => {},
    };
  }

  /** A second call is a restart, which keeps only storage and the keychain. */
  async launch() {
    this.services?.stop();
    const context = await createTestContext(this.platform);
    this.stores = context.stores;
    this.services = createCommunityServices(context, new QueryClient(), () => {});
    await this.services.start();
    this.stores.drive.setState({ position: CAR_POSITION });
  }

  /** Reconnects until the queue is empty, which skips the backoff between attempts. */
  async flushQueue() {
    const reconnectAndCountWrites = () => {
      this.platform.network.setOnline(false);
      this.platform.network.setOnline(true);
      return this.stores.events.getState().pendingWriteCount;
    };
    await expect.poll(reconnectAndCountWrites, { intervals: [100] }).toBe(0);
  }
}
