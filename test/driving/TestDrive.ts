import { getBearingDeg, getDistanceM, movePosition } from '../../src/engine/geometry/spherical';
import { createDeviceService } from '../../src/services/device/createDeviceService';
import { createDrivingServices } from '../../src/services/drive/createDrivingServices';
import { createServiceContext } from '../../src/services/serviceContext';
import type { Camera, Route } from '../../src/types/api';
import type { Coordinates, LocationFix } from '../../src/types/geo';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { FakeCameraServer } from './FakeCameraServer';
import { getPosition, ORIGIN, type Offset } from './fixtures';

/** The driving services on a fake phone in a car that the test steers. Needs fake timers. */
export class TestDrive {
  platform = createFakePlatform();
  cameraServer: FakeCameraServer;
  context = createServiceContext(this.platform);
  services = createDrivingServices(this.context);
  position: Coordinates = ORIGIN;
  courseDeg = 0;
  /** How much older than the clock each fix is. */
  fixDelayMs = 0;
  private device = createDeviceService(this.context);

  constructor(cameras: Camera[] = []) {
    this.cameraServer = new FakeCameraServer(cameras);
    this.platform.network.setHandler('GET /cameras', this.cameraServer.handleRequest);
  }

  get stores() {
    return this.context.stores;
  }

  get driveState() {
    return this.stores.drive.getState();
  }

  get guidance() {
    return this.stores.navigation.getState().guidance;
  }

  get spokenTexts() {
    return this.platform.audio.spokenTexts;
  }

  get routeRequests() {
    return this.platform.network.requests.filter(({ url }) => url.endsWith('/routes'));
  }

  async start() {
    await this.device.start();
    await this.services.start();
    await this.wait(0);
  }

  /** Ends the process and creates the next one, without starting it. Storage survives. */
  killProcess() {
    this.services.stop();
    this.device.stop();
    this.context = createServiceContext(this.platform);
    this.services = createDrivingServices(this.context);
    this.device = createDeviceService(this.context);
  }

  async restart() {
    this.killProcess();
    await this.start();
  }

  /** Lets time pass with timers running and no fixes. */
  async wait(durationS: number) {
    await jest.advanceTimersByTimeAsync(durationS * 1000);
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Lets time pass with timers suspended, as on Android in the background. */
  skipTime(durationS: number) {
    jest.setSystemTime(Date.now() + durationS * 1000);
  }

  createFix(speedKmh: number): LocationFix {
    return {
      ...this.position,
      timestampMs: Date.now() - this.fixDelayMs,
      speedMps: speedKmh / 3.6,
      courseDeg: this.courseDeg,
      accuracyM: 5,
    };
  }

  async emitFix(speedKmh: number) {
    await this.platform.location.emitFixes(this.createFix(speedKmh));
    await this.wait(0);
  }

  async park(durationS: number) {
    for (let second = 0; second < durationS; second++) {
      await this.wait(1);
      await this.emitFix(0);
    }
  }

  /** Drives in a straight line, with one fix a second. */
  async driveTo(destination: Offset | Coordinates, speedKmh = 72) {
    const target = Array.isArray(destination) ? getPosition(destination) : destination;
    this.courseDeg = getBearingDeg(this.position, target);
    while (getDistanceM(this.position, target) > 0.5) {
      const stepM = Math.min(speedKmh / 3.6, getDistanceM(this.position, target));
      this.position = movePosition(this.position, getBearingDeg(this.position, target), stepM);
      await this.wait(1);
      await this.emitFix(speedKmh);
    }
  }

  serveRoutes(...routes: Route[]) {
    this.platform.network.setHandler('POST /routes', () => Response.json({ routes }));
  }

  /** Plans `route` and presses Go. The recorded requests and speech then start afresh. */
  async startGuidance(route: Route) {
    this.serveRoutes(route);
    await this.services.navigation.planRoute({ ...route.destination, name: 'Park', address: '' });
    this.services.navigation.startGuidance();
    await this.wait(0);
    this.platform.network.requests = [];
    this.platform.audio.spokenTexts = [];
  }
}

/** Starts the services and delivers one fix, so that the tiles around the car are downloaded. */
export async function startTestDrive(cameras: Camera[] = [], position = ORIGIN) {
  const drive = new TestDrive(cameras);
  drive.position = position;
  await drive.start();
  await drive.emitFix(0);
  return drive;
}

/** Installs fake timers for each test of the file. `Response` needs the real microtask functions. */
export function installFakeTimers() {
  beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => void jest.useRealTimers());
}
