import * as fc from 'fast-check';

import type { Coordinates } from '../../types/geo';
import { containsPosition, getBounds } from './bounds';
import { createGridIndex } from './gridIndex';
import { createPolyline, getPointAt, trackProgress } from './polyline';
import { getAngleDifferenceDeg, getBearingDeg, getDistanceM, movePosition } from './spherical';

const SEEDED = { seed: 20_270_111, numRuns: 100 };

/** Positions in every hemisphere, and next to the antimeridian. */
const positions = fc.record({
  lat: fc.integer({ min: -70_000, max: 70_000 }).map((value) => value / 1000),
  lon: fc.oneof(fc.integer({ min: -179, max: 179 }), fc.constantFrom(179.999, -179.999)),
});
const bearingsDeg = fc.integer({ min: 0, max: 359 });
const distancesM = fc.integer({ min: 10, max: 2000 });

function assertForEachMove(
  check: (from: Coordinates, bearingDeg: number, distanceM: number) => void,
) {
  fc.assert(fc.property(positions, bearingsDeg, distancesM, check), SEEDED);
}

test('distance and bearing invert a move', () => {
  assertForEachMove((from, bearingDeg, distanceM) => {
    const to = movePosition(from, bearingDeg, distanceM);

    expect(getDistanceM(from, to)).toBeCloseTo(distanceM, 0);
    expect(getAngleDifferenceDeg(getBearingDeg(from, to), bearingDeg)).toBeLessThan(0.1);
  });
});

test('the grid index finds an item within the radius', () => {
  assertForEachMove((from, bearingDeg, distanceM) => {
    const item = movePosition(from, bearingDeg, distanceM);
    const farItems = Array.from({ length: 10 }, (_, lon) => ({ lat: 80, lon }));

    expect(createGridIndex([item, ...farItems]).findNear(from, distanceM + 1)).toEqual([item]);
  });
});

test('bounds contain a position within their margin', () => {
  assertForEachMove((from, bearingDeg, distanceM) => {
    const position = movePosition(from, bearingDeg, distanceM);

    expect(containsPosition(getBounds([from], distanceM + 1), position)).toBe(true);
  });
});

test('the bounds of no points contain nothing', () => {
  expect(containsPosition(getBounds([], 1000), { lat: 0, lon: 0 })).toBe(false);
});

test('progress on a polyline that doubles back stays on the current leg', () => {
  assertForEachMove((start, bearingDeg, distanceM) => {
    const turn = movePosition(start, bearingDeg, 2100);
    const polyline = createPolyline([start, turn, start].map(({ lat, lon }) => [lat, lon]));

    const progress = trackProgress(polyline, {
      position: getPointAt(polyline, distanceM)!,
      courseDeg: null,
      previousOffsetM: distanceM - 10,
      drivenM: 10,
      maxDistanceM: 30,
    });

    expect(Math.abs(progress!.offsetM - distanceM)).toBeLessThan(2);
  });
});
