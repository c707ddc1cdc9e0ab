import { randomUUID } from 'node:crypto';

import { expect, type Browser, type Locator, type Page } from '@playwright/test';

import type { DevServerClient } from '../../dev/simulator/DevServerClient';
import {
  SIMULATOR_STORAGE_KEY,
  type CarPose,
  type SimulatorState,
} from '../../dev/simulator/simulatorState';
import { TRANSLATIONS, type Translations } from '../../src/i18n';
import type { PermissionState } from '../../src/platform/permissions';
import type { StoreStates } from '../../src/stores';
import type { CameraKind } from '../../src/types/api';
import type { Language, Settings } from '../../src/types/settings';

export const ALL_PERMISSIONS: PermissionState = {
  foregroundLocation: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  isLocationPrecise: true,
};

export interface DriverOptions {
  path?: string;
  /** The phone's language. */
  language?: Language;
  viewport?: { width: number; height: number };
  /** Skips the defaults below: the app and the simulator start as for a newcomer. */
  isFreshInstall?: boolean;
  /** By default onboarding is complete. */
  settings?: Partial<Settings>;
  /** By default every permission is granted, and the car is parked 900 m before a camera. */
  simulator?: Partial<SimulatorState>;
}

/** One driver's phone: a browser context with the dev entry and its simulator. */
export class Driver {
  readonly pageErrors: string[] = [];

  private constructor(
    readonly page: Page,
    readonly email: string,
    readonly texts: Translations,
    private readonly server: DevServerClient,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error.stack || error.message));
  }

  static async create(browser: Browser, server: DevServerClient, options: DriverOptions) {
    const { language = 'en', viewport } = options;
    const origin = process.env.E2E_APP_URL!;
    const email = `${randomUUID().slice(0, 8)}@example.com`;
    const localStorage = createStorageEntries(options, {
      apiUrl: server.apiUrl,
      googleEmail: email,
    });
    const context = await browser.newContext({
      baseURL: origin,
      locale: language,
      storageState: { cookies: [], origins: [{ origin, localStorage }] },
      ...(viewport && { viewport }),
    });
    return new Driver(await context.newPage(), email, TRANSLATIONS[language], server);
  }

  /** Starts the app at `path`. A second call is a restart, which keeps what the phone stores. */
  async openApp(path = '/') {
    await this.page.goto(path);
    await this.page.evaluate(() => window.roadcue.ready);
    await expect(this.page.getByTestId('start-screen')).toBeHidden();
  }

  /** Signs in through the Google stand-in, without the screen. */
  async signIn() {
    await this.page.evaluate(() => window.roadcue.services.account.signInWithGoogle());
  }

  /** Waits for the newest mail to `email` and returns its sign-in code. */
  async readSignInCode() {
    const findCode = async () =>
      (await this.server.fetchMails())
        .find(({ recipient }) => recipient === this.email)
        ?.subject.match(/\d{6}/)?.[0];
    await expect.poll(findCode).toBeDefined();
    return (await findCode())!;
  }

  /** Keeps the requests whose path is `path` waiting until the returned function is called. */
  async holdRequests(path: string) {
    let releaseRequests!: () => void;
    const release = new Promise<void>((resolve) => (releaseRequests = resolve));
    await this.page.route(
      (url) => url.origin === this.server.apiUrl && url.pathname === path,
      (route) => release.then(() => route.fallback()),
    );
    return releaseRequests;
  }

  async setSimulatorState(state: Partial<SimulatorState>) {
    await this.page.evaluate((state) => void window.roadcue.simulatorStore.setState(state), state);
  }

  async setStoreState<Name extends keyof StoreStates>(
    name: Name,
    state: Partial<StoreStates[Name]>,
  ) {
    await this.page.evaluate(
      ([name, state]) => window.roadcue.services.stores[name].setState(state),
      [name, state] as const,
    );
  }

  getPose() {
    return this.page.evaluate(() => window.roadcue.simulatorStore.getState().pose!);
  }

  /** Returns the point `distanceM` farther along the road that the car will take. */
  getPoseAhead(distanceM: number) {
    return this.page.evaluate(
      (distanceM) => window.roadcue.simulator.getPoseAhead(distanceM)!,
      distanceM,
    );
  }

  placeCar(pose: CarPose) {
    return this.page.evaluate((pose) => window.roadcue.simulator.placeCar(pose), pose);
  }

  approachCamera(kind: CameraKind, distanceM?: number) {
    return this.page.evaluate(
      ([kind, distanceM]) => window.roadcue.simulator.approachCamera(kind, distanceM),
      [kind, distanceM] as const,
    );
  }

  leaveRoute() {
    return this.page.evaluate(() => window.roadcue.simulator.leaveRoute());
  }

  /** Drives without waiting for real time, and leaves the phone's clock frozen. */
  driveFor(durationS: number) {
    return this.page.evaluate(
      (durationS) => window.roadcue.simulator.driveFor(durationS),
      durationS,
    );
  }

  /** Drives in steps of `stepS` until `locator` is visible. */
  async driveUntilVisible(locator: Locator, { stepS = 2, maxDurationS = 120 } = {}) {
    for (let timeS = 0; timeS < maxDurationS && !(await locator.isVisible()); timeS += stepS) {
      await this.driveFor(stepS);
    }
    await expect(locator).toBeVisible();
  }

  resumeClock() {
    return this.page.evaluate(() => window.roadcue.simulator.resumeClock());
  }

  /** Waits for the first fix and for the cameras around it. */
  async waitForCameras() {
    await this.page.waitForFunction(
      () => window.roadcue.services.stores.cameras.getState().cameras.length > 0,
    );
  }

  /** Returns what the app has said aloud, oldest first. */
  getSpokenTexts() {
    return this.page.evaluate(() =>
      window.roadcue.systemUiStore
        .getState()
        .activities.filter(({ kind }) => kind === 'speech')
        .map(({ text }) => text)
        .reverse(),
    );
  }
}

function createStorageEntries(options: DriverOptions, identity: Partial<SimulatorState>) {
  const { isFreshInstall, settings, simulator } = options;
  const state = {
    ...identity,
    isSpeakerOn: false,
    isSecondDriverActive: false,
    ...(!isFreshInstall && { isPlaying: false, permissions: ALL_PERMISSIONS }),
    ...simulator,
  };
  const entries = {
    [SIMULATOR_STORAGE_KEY]: { state, version: 0 },
    ...(!isFreshInstall && { 'app/settings:v1': { hasCompletedOnboarding: true, ...settings } }),
  };
  return Object.entries(entries).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
