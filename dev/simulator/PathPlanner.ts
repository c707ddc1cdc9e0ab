import {
  createPolyline,
  findMinimum,
  projectOntoSegments,
  type Polyline,
} from '../../src/engine/geometry/polyline';
import {
  getAngleDifferenceDeg,
  getBearingDeg,
  getDistanceM,
  movePosition,
} from '../../src/engine/geometry/spherical';
import type { Camera, CameraKind } from '../../src/types/api';
import type { Coordinates } from '../../src/types/geo';
import type { DevServerClient } from './DevServerClient';
import type { CarPose } from './simulatorState';

/** Longer than the alert distance at motorway speed. */
const APPROACH_LENGTH_M = 1300;
const DISTANCE_PAST_CAMERA_M = 150;
const COMPASS_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const MAX_APPROACH_CANDIDATES = 5;
const MIN_LEG_LENGTH_M = 400;
/** A target at this angle from the course counts as twice as far. */
const DOUBLING_ANGLE_DEG = 45;
const DETOUR_BEARINGS_DEG = [-90, -50, 50, 90];
const DETOUR_DISTANCE_M = 700;
const OFF_PATH_DISTANCE_M = 25;

export interface CameraApproach {
  camera: Camera;
  path: Polyline;
  cameraOffsetM: number;
}

/** Chooses the roads that the simulated car takes, with the server's own routing. */
export class PathPlanner {
  private readonly visitedCameraIds = new Set<string>();

  constructor(private readonly server: DevServerClient) {}

  /** Plans a path past the most central camera of `kind`, preferring one with a limit. */
  async planCameraApproach(kind: CameraKind): Promise<CameraApproach> {
    const [center] = (await this.server.fetchLoadedMap()).main_road_positions;
    const cameras = (await this.server.fetchCameras(center))
      .filter((camera) => camera.kind === kind)
      .sort(
        (camera, other) =>
          Number(camera.speed_limit_kmh === null) - Number(other.speed_limit_kmh === null) ||
          getDistanceM(center, camera) - getDistanceM(center, other),
      );
    for (const camera of cameras.slice(0, MAX_APPROACH_CANDIDATES)) {
      const approach = await this.findApproach(camera);
      if (approach) {
        this.visitedCameraIds.add(camera.id);
        return approach;
      }
    }
    throw new Error(`The map has no reachable camera of kind ${kind}`);
  }

  /** Plans a path to a camera ahead that the car has not passed lately, else to a main road. */
  async planNextLeg(pose: CarPose): Promise<Polyline | null> {
    const isFarEnough = (target: Coordinates): boolean =>
      getDistanceM(pose, target) > MIN_LEG_LENGTH_M;
    const getCost = (target: Coordinates): number =>
      getDistanceM(pose, target) *
      (1 + getAngleDifferenceDeg(pose.courseDeg, getBearingDeg(pose, target)) / DOUBLING_ANGLE_DEG);

    const cameras = (await this.server.fetchCameras(pose)).filter(
      (camera) => isFarEnough(camera) && !this.visitedCameraIds.has(camera.id),
    );
    const camera = findMinimum(cameras, getCost);
    if (camera) {
      this.visitedCameraIds.add(camera.id);
      return this.planPath(pose, camera);
    }
    this.visitedCameraIds.clear();
    const { main_road_positions: positions } = await this.server.fetchLoadedMap();
    const position = findMinimum(positions.filter(isFarEnough), getCost);
    return position && this.planPath(pose, position);
  }

  /** Plans a path that turns off `currentPath` as early as the roads allow. */
  async planDetour(pose: CarPose, currentPath: Polyline): Promise<Polyline | null> {
    const detours = await Promise.all(
      DETOUR_BEARINGS_DEG.map((bearingDeg) =>
        this.planPath(pose, movePosition(pose, pose.courseDeg + bearingDeg, DETOUR_DISTANCE_M)),
      ),
    );
    const isOffPath = (position: Coordinates): boolean =>
      projectOntoSegments(currentPath, position, { maxDistanceM: OFF_PATH_DISTANCE_M }).length ===
      0;
    return findMinimum(detours, (detour) => detour?.vertices.find(isOffPath)?.offsetM ?? Infinity);
  }

  private async planPath(pose: CarPose, destination: Coordinates): Promise<Polyline | null> {
    const route = await this.server.fetchRoute(pose, destination);
    return route && createPolyline(route.polyline);
  }

  private async findApproach(camera: Camera): Promise<CameraApproach | null> {
    const bearingsDeg = camera.heading_deg === null ? COMPASS_BEARINGS_DEG : [camera.heading_deg];
    const routes = await Promise.all(
      bearingsDeg.map((bearingDeg) =>
        this.server.fetchRoute(
          movePosition(camera, bearingDeg, -APPROACH_LENGTH_M),
          movePosition(camera, bearingDeg, DISTANCE_PAST_CAMERA_M),
        ),
      ),
    );
    const route = findMinimum(routes, (candidate) =>
      candidate?.camera_ids.includes(camera.id) ? candidate.duration_s : Infinity,
    );
    const cameraOffsetM = route?.camera_distances_m[route.camera_ids.indexOf(camera.id)];
    return route && cameraOffsetM !== undefined
      ? { camera, path: createPolyline(route.polyline), cameraOffsetM }
      : null;
  }
}
