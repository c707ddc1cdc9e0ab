import { createPolyline } from '../../engine/geometry/polyline';
import { getNeighborhoodTileKeys, getRouteTileKeys, getTileKey } from './tileGrid';

test.each([
  [55.75, 37.62, '55.5,37.5'],
  [55.5, 37.5, '55.5,37.5'],
  [-23.55, -46.63, '-24,-47'],
  [-0, 0.2, '0,0'],
  [90, 180, '89.5,-180'],
])('the tile of %d, %d is %s', (lat, lon, expectedKey) => {
  expect(getTileKey({ lat, lon })).toBe(expectedKey);
});

test('a neighborhood starts with the own tile and the one whose edge is near', () => {
  const keys = getNeighborhoodTileKeys({ lat: 55.99, lon: 37.75 });

  expect(keys).toHaveLength(9);
  expect(keys.slice(0, 2)).toEqual(['55.5,37.5', '56,37.5']);
});

test('a neighborhood continues across the antimeridian', () => {
  expect(getNeighborhoodTileKeys({ lat: 65.2, lon: 179.8 })).toContain('65,-180');
});

test('a route covers the tiles that a long segment crosses, in driving order', () => {
  const keys = getRouteTileKeys(
    createPolyline([
      [55.25, 37.25],
      [56.75, 37.25],
    ]),
  );

  expect(keys).toEqual(['55,37', '55.5,37', '56,37', '56.5,37']);
});
