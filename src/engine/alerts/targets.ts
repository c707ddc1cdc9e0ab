import type { AlertType } from '../../types/alerts';
import type { Camera, CameraTile, EventType } from '../../types/api';
import type { BoundingBox, Coordinates } from '../../types/geo';
import { containsPosition, getBounds } from '../geometry/bounds';
import { createGridIndex } from '../geometry/gridIndex';
import { createPolyline, type Polyline } from '../geometry/polyline';
import { getAngleDifferenceDeg } from '../geometry/spherical';
import { createLazyValue } from '../memoize';
import { createRoadNetwork, type ApproachMap, type RoadNetwork } from '../roads/roadNetwork';

/** Covers the alert distance at any speed, and the way through a tunnel before it. */
const RELEVANCE_RANGE_M = 5000;
const HEADING_TOLERANCE_DEG = 45;

/** A camera or a road event. */
export interface Target extends Coordinates {
  id: string;
  type: AlertType;
  isCamera: boolean;
  /** Direction of the affected traffic; `null` for any. */
  headingDeg: number | null;
  limitKmh: number | null;
}

export interface Section {
  id: string;
  limitKmh: number | null;
  polyline: Polyline;
}

/** The targets of one tile or of one event. Indexes are built on first use. */
export interface TargetSet {
  /** Outside this box the set is skipped. */
  bounds: BoundingBox;
  /** Returns at least the targets within `radiusM`, of those that `network` lacks. */
  findUnmappedTargets(position: Coordinates, radiusM: number): readonly Target[];
  /** Returns at least the targets within `radiusM`. */
  findTargets(position: Coordinates, radiusM: number): readonly Target[];
  sections: readonly Section[];
  network: RoadNetwork | null;
}

/** Whether the target concerns traffic that moves in the direction `headingDeg`. */
export function affectsHeading(
  target: Pick<Target, 'headingDeg'>,
  headingDeg: number,
  toleranceDeg = HEADING_TOLERANCE_DEG,
): boolean {
  return getAngleDifferenceDeg(target.headingDeg ?? headingDeg, headingDeg) <= toleranceDeg;
}

export function selectNearbySets(sets: readonly TargetSet[], position: Coordinates): TargetSet[] {
  return sets.filter(({ bounds }) => containsPosition(bounds, position));
}

function createTargetSet(
  points: readonly Coordinates[],
  getTargets: () => readonly Target[],
  sections: readonly Section[],
  approaches: ApproachMap | null,
): TargetSet {
  const getTargetsById = createLazyValue(() => {
    const targetsById = new Map<string, Target>();
    for (const target of getTargets()) targetsById.set(target.id, target);
    return targetsById;
  });
  const network = approaches && createRoadNetwork(approaches, (id) => getTargetsById().get(id));
  const getIndex = createLazyValue(() => createGridIndex(getTargets()));
  const getUnmappedIndex = createLazyValue(() =>
    network ? createGridIndex(getTargets().filter(({ id }) => !network.hasTarget(id))) : getIndex(),
  );
  return {
    bounds: getBounds(points, RELEVANCE_RANGE_M),
    findUnmappedTargets: (position, radiusM) => getUnmappedIndex().findNear(position, radiusM),
    findTargets: (position, radiusM) => getIndex().findNear(position, radiusM),
    sections,
    network,
  };
}

function createCameraTarget(camera: Camera): Target {
  return {
    id: camera.id,
    type: camera.kind,
    isCamera: true,
    lat: camera.lat,
    lon: camera.lon,
    headingDeg: camera.heading_deg,
    limitKmh: camera.speed_limit_kmh,
  };
}

export function createCameraTargetSet(
  tile: Pick<CameraTile, 'cameras' | 'sections' | 'approaches'>,
): TargetSet {
  const getTargets = createLazyValue(() => tile.cameras.map(createCameraTarget));
  const sections = tile.sections.map((section) => ({
    id: section.id,
    limitKmh: section.speed_limit_kmh,
    polyline: createPolyline(section.polyline),
  }));
  const points = [...tile.cameras, ...sections.flatMap(({ polyline }) => polyline.vertices)];
  return createTargetSet(points, getTargets, sections, tile.approaches);
}

interface TargetEvent extends Coordinates {
  id: string;
  type: EventType;
  traffic_heading_deg: number | null;
  approaches: ApproachMap | null;
}

export function createEventTargetSet(event: TargetEvent): TargetSet {
  const { id, type, lat, lon, traffic_heading_deg: headingDeg } = event;
  const targets = [{ id, type, isCamera: false, lat, lon, headingDeg, limitKmh: null }];
  return createTargetSet(targets, () => targets, [], event.approaches);
}
