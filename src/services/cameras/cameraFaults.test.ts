import type { RequestListener } from 'node:http';

import { createTestContext } from '../../../test/createTestContext';
import { FakeCameraServer } from '../../../test/driving/FakeCameraServer';
import { createCamera, createCameras, getPosition, ORIGIN } from '../../../test/driving/fixtures';
import { createListener, startLoopbackServer } from '../../../test/driving/startLoopbackServer';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { createCameraCache } from './createCameraCache';

const DAY_MS = 24 * 3_600_000;
const oldCameras = [createCamera(getPosition([0, 1000]))];
/** Enough for a tile of several storage rows. */
const newCameras = createCameras(4000);

let server: Awaited<ReturnType<typeof startLoopbackServer>>;
let listener: RequestListener;

beforeAll(async () => void (server = await startLoopbackServer((...args) => listener(...args))));
afterAll(() => server.stop());

function serveCameras(cameras: typeof oldCameras) {
  listener = createListener(new FakeCameraServer(cameras).handleRequest);
}

/** Runs the cache for one app launch, and returns the stores at its end. */
async function launchApp(storage: FakeStorage, { isOnline = true, clockOffsetMs = 0 } = {}) {
  const platform = { ...createFakePlatform(), storage };
  platform.config.apiUrl = server.url;
  platform.device.clockOffsetMs = clockOffsetMs;
  platform.network.sendRequest = (request) => fetch(request);
  platform.network.setOnline(isOnline);
  const context = await createTestContext(platform);
  const cache = createCameraCache(context);
  await cache.start();
  await cache.loadTilesAround(ORIGIN);
  await cache.refreshTiles();
  cache.stop();
  return { ...context.stores.cameras.getState(), toasts: context.stores.toasts.getState().toasts };
}

async function createFilledStorage() {
  const storage = new FakeStorage();
  serveCameras(oldCameras);
  await launchApp(storage);
  return storage;
}

function createStorageCopy(items: Map<string, string>) {
  return Object.assign(new FakeStorage(), { items: new Map(items) });
}

describe('the app is killed during a tile write', () => {
  /** Returns the storage as a kill would leave it before each operation of a refresh. */
  async function recordInterruptedStorages() {
    const storage = await createFilledStorage();
    const copies: FakeStorage[] = [];
    const { setItem, removeItem } = FakeStorage.prototype;
    storage.setItem = (key, value) => {
      copies.push(createStorageCopy(storage.items));
      return setItem.call(storage, key, value);
    };
    storage.removeItem = (key) => {
      copies.push(createStorageCopy(storage.items));
      return removeItem.call(storage, key);
    };
    serveCameras(newCameras);
    await launchApp(storage, { clockOffsetMs: DAY_MS });
    return { copies, finalItemCount: storage.items.size };
  }

  test('at any point, the next launch has the whole old tile or the whole new one', async () => {
    const cameraCounts = new Set<number>();

    for (const storage of (await recordInterruptedStorages()).copies) {
      cameraCounts.add((await launchApp(storage, { isOnline: false })).cameras.length);
    }

    expect([...cameraCounts]).toEqual([oldCameras.length, newCameras.length]);
  });

  test('the next refresh removes the rows that it left', async () => {
    const { copies, finalItemCount } = await recordInterruptedStorages();

    await launchApp(copies[2], { clockOffsetMs: DAY_MS });

    expect(copies[2].items.size).toBe(finalItemCount);
  });
});

describe('storage is full', () => {
  async function refreshWithFullStorage() {
    const storage = await createFilledStorage();
    storage.writeError = new Error('database or disk is full');
    serveCameras(newCameras);
    return { storage, state: await launchApp(storage, { clockOffsetMs: DAY_MS }) };
  }

  test('the downloaded cameras are used, and the driver is told once', async () => {
    const { state } = await refreshWithFullStorage();

    expect(state.cameras).toHaveLength(newCameras.length);
    expect(state.toasts).toMatchObject([{ message: expect.stringContaining('storage') }]);
  });

  test('the stored tile stays whole', async () => {
    const { storage } = await refreshWithFullStorage();

    expect((await launchApp(storage, { isOnline: false })).cameras).toEqual(oldCameras);
  });
});

describe.each<[string, RequestListener]>([
  [
    'a captive portal answers HTML with status 200',
    (_, response) => response.writeHead(200, { ETag: '"portal"' }).end('<html>Sign in</html>'),
  ],
  ['a proxy answers other JSON with status 200', (_, response) => response.end('{"ok":true}')],
  ['a proxy answers an empty body', (_, response) => response.end()],
  [
    'the connection breaks within the body',
    (_, response) => response.write('{"tile":"55.5,37.5","cam', () => response.destroy()),
  ],
])('%s', (_, faultyListener) => {
  test('the cache stays whole and is not taken for refreshed', async () => {
    const storage = await createFilledStorage();
    const itemsBefore = new Map(storage.items);
    listener = faultyListener;

    const state = await launchApp(storage, { clockOffsetMs: 8 * DAY_MS });

    expect(state).toMatchObject({ cameras: oldCameras, coverage: 'outdated' });
    expect(storage.items).toEqual(itemsBefore);
  });
});

test('a tile that was saved while the clock was a year ahead is refreshed', async () => {
  const storage = new FakeStorage();
  serveCameras([]);
  await launchApp(storage, { clockOffsetMs: 365 * DAY_MS });
  serveCameras(oldCameras);

  expect((await launchApp(storage)).cameras).toEqual(oldCameras);
});
