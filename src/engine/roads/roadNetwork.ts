import polylineCodec from '@mapbox/polyline';
import { z } from 'zod';

import type { ApiSchemas } from '../../types/api';
import type { Coordinates } from '../../types/geo';
import type { Target } from '../alerts/targets';
import { createPolyline } from '../geometry/polyline';
import { createLazyValue, memoize } from '../memoize';
import type { Road, RoadMark } from './road';

export type ApproachMap = ApiSchemas['ApproachMap'];

const CELLS_PER_DEGREE = 200;
const ONEWAY_FLAG = 1;
const TUNNEL_FLAG = 2;
const MARK_FIELD_COUNT = 4;

function createArraySchema<Item>(): z.ZodType<Item[]> {
  return z.custom<Item[]>(Array.isArray);
}

/** Shallow, because a check of every element would delay the first alert after a cold start. */
export const approachMapSchema: z.ZodType<ApproachMap> = z.object({
  origin: z.array(z.number()),
  shapes: createArraySchema<string>(),
  flags: createArraySchema<number>(),
  continuations: createArraySchema<number[]>(),
  marks: createArraySchema<number[]>(),
  cells: z.custom<ApproachMap['cells']>((value) => typeof value === 'object' && value !== null),
  target_ids: createArraySchema<string>(),
});

export function getCellKey({ lat, lon }: Coordinates): string {
  return `${Math.floor(lat * CELLS_PER_DEGREE)},${Math.floor(lon * CELLS_PER_DEGREE)}`;
}

/** The roads of one approach map. Each is decoded when the car first comes near it. */
export interface RoadNetwork {
  findRoadsNear(position: Coordinates): readonly Road[];
  hasTarget(targetId: string): boolean;
}

export function createRoadNetwork(
  map: ApproachMap,
  getTarget: (targetId: string) => Target | undefined,
): RoadNetwork {
  const [originLat = 0, originLon = 0] = map.origin;

  function decodeMarks(roadId: number): RoadMark[] {
    const fields = map.marks[roadId] ?? [];
    const marks: RoadMark[] = [];
    for (let index = 0; index < fields.length; index += MARK_FIELD_COUNT) {
      const [targetIndex = 0, offsetM = 0, angleDeg, targetDistanceM = 0] = fields.slice(
        index,
        index + MARK_FIELD_COUNT,
      );
      const turn = angleDeg ? { angleDeg, targetDistanceM } : null;
      const target = getTarget(map.target_ids[targetIndex] ?? '');
      if (target) marks.push({ target, offsetM, turn });
    }
    return marks;
  }

  const getPoints = memoize((shapeIndex: number) =>
    polylineCodec
      .decode(map.shapes[shapeIndex] ?? '')
      .map((point) => [originLat + point[0], originLon + point[1]]),
  );

  function hasFlag(shapeIndex: number, flag: number): boolean {
    return ((map.flags[shapeIndex] ?? 0) & flag) !== 0;
  }

  const getRoad = memoize((roadId: number): Road => {
    const shapeIndex = Math.floor(roadId / 2);
    const points = getPoints(shapeIndex);
    return {
      polyline: createPolyline(roadId % 2 === 0 ? points : [...points].reverse()),
      isTunnel: hasFlag(shapeIndex, TUNNEL_FLAG),
      getMarks: createLazyValue(() => decodeMarks(roadId)),
      getContinuation() {
        const [idDifference, offsetM = 0] = map.continuations[roadId] ?? [];
        return idDifference === undefined
          ? null
          : { road: getRoad(roadId + idDifference), offsetM };
      },
    };
  });

  const getCellRoads = memoize((cellKey: string) => {
    let shapeIndex = 0;
    return (map.cells[cellKey] ?? []).flatMap((indexDifference) => {
      shapeIndex += indexDifference;
      const forwardRoad = getRoad(2 * shapeIndex);
      if (hasFlag(shapeIndex, ONEWAY_FLAG)) return [forwardRoad];
      return [forwardRoad, getRoad(2 * shapeIndex + 1)];
    });
  });
  const getTargetIds = createLazyValue(() => new Set(map.target_ids));

  return {
    findRoadsNear(position) {
      const cellKey = getCellKey(position);
      return cellKey in map.cells ? getCellRoads(cellKey) : [];
    },
    hasTarget: (targetId) => getTargetIds().has(targetId),
  };
}
