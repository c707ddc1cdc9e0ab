import { createTestContext } from '../../../test/createTestContext';
import { createCameras, createTile } from '../../../test/driving/fixtures';
import { createTileStorage, MAX_STORED_CHARACTERS } from './tileStorage';

function createCachedTile(cameraCount: number, checkedAtMs = 0) {
  return { tile: createTile('0,0', createCameras(cameraCount)), etag: '"1"', checkedAtMs };
}

/** Three of these fit within the storage limit, and four do not. */
function createHugeTile(checkedAtMs: number) {
  const cached = createCachedTile(0, checkedAtMs);
  cached.tile.version = 'v'.repeat(MAX_STORED_CHARACTERS * 0.3);
  return cached;
}

async function createStorage() {
  const context = await createTestContext();
  const tiles = createTileStorage(context);
  const hasTile = async (key: string) => (await tiles.readTile(key)) !== null;
  return { tiles, storage: context.platform.storage, hasTile };
}

test('a tile of several megabytes is stored in rows under 1 MB and reads back', async () => {
  const { tiles, storage } = await createStorage();
  const cached = createCachedTile(15_000);

  await tiles.writeTile('a', cached, []);

  const rowSizes = [...storage.items.values()].map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(1_000_000);
  expect(JSON.stringify(await tiles.readTile('a'))).toBe(JSON.stringify(cached));
});

test('replacing a tile leaves no row of the old version', async () => {
  const { tiles, storage } = await createStorage();
  await tiles.writeTile('a', createCachedTile(5000), []);

  await tiles.writeTile('a', createCachedTile(1), []);

  expect(storage.items.size).toBe(2);
});

test.each([
  ['missing', () => undefined],
  ['truncated', (text: string) => text.slice(0, -10)],
  ['overwritten', (text: string) => '#'.repeat(text.length)],
  ['of another shape', (text: string) => text.replace('"lat"', '"lax"').replace('Keys', 'Kays')],
])('a tile with an entry that is %s reads as absent', async (_, damageText) => {
  for (const prefix of ['camera-tile:', 'camera-rows:']) {
    const { tiles, storage } = await createStorage();
    await tiles.writeTile('a', createCachedTile(3), []);
    const [key, text] = [...storage.items].find(([key]) => key.startsWith(prefix))!;

    const damagedText = damageText(text);
    storage.items.delete(key);
    if (damagedText) storage.items.set(key, damagedText);

    expect(await tiles.readTile('a')).toBeNull();
  }
});

test('the least recently checked tile is evicted first', async () => {
  const { tiles, hasTile } = await createStorage();
  for (const [key, checkedAtMs] of Object.entries({ a: 2, b: 1, c: 3, d: 4 })) {
    await tiles.writeTile(key, createHugeTile(checkedAtMs), [key]);
  }

  expect(await Promise.all([...'abcd'].map(hasTile))).toEqual([true, false, true, true]);
});

test('a tile never evicts one of higher priority', async () => {
  const { tiles, hasTile } = await createStorage();
  const priorityKeys = [...'abcd'];
  for (const key of 'abc') {
    await tiles.writeTile(key, createHugeTile(0), priorityKeys);
  }

  await expect(tiles.writeTile('d', createHugeTile(1), priorityKeys)).rejects.toThrow('exceeds');

  expect(await Promise.all([...'abc'].map(hasTile))).toEqual([true, true, true]);
});

test('a failed write evicts the tiles that are not in use', async () => {
  const { tiles, storage, hasTile } = await createStorage();
  await tiles.writeTile('a', createCachedTile(1), []);
  await tiles.writeTile('b', createCachedTile(1), []);
  storage.writeError = new Error('Disk full');

  await expect(tiles.writeTile('c', createCachedTile(1), ['b', 'c'])).rejects.toThrow('Disk full');

  expect(await Promise.all([...'ab'].map(hasTile))).toEqual([false, true]);
});

test('clean-up leaves the entries of other services', async () => {
  const { tiles, storage } = await createStorage();
  storage.items.set('settings:v1', '{}');

  await tiles.writeTile('a', createCachedTile(1), []);

  expect(storage.items.get('settings:v1')).toBe('{}');
});
