import {
  createPolyline,
  findMinimum,
  getPointAt,
  projectOntoSegments,
  type Polyline,
} from '../../src/engine/geometry/polyline';
import { getAngleDifferenceDeg, getDistanceM } from '../../src/engine/geometry/spherical';
import type { Stores } from '../../src/stores';
import type { Camera, CameraKind, Route } from '../../src/types/api';
import type { SimulatedLocationProvider } from '../platform/SimulatedLocationProvider';
import { DevServerClient } from './DevServerClient';
import { PathPlanner } from './PathPlanner';
import type { SimulatedClock } from './SimulatedClock';
import type { CarPose } from './simulatorState';
import { simulatorStore } from './simulatorStore';
import { logError } from './systemUiStore';

const FIX_INTERVAL_MS = 1000;
const KMH_PER_MPS = 3.6;
const DEFAULT_CAMERA_DISTANCE_M = 900;
const CORNER_LOOKAHEAD_M = 35;
const MIN_CORNER_ANGLE_DEG = 45;
const CORNER_SPEED_KMH = 28;
const MAX_ROUTE_DISTANCE_M = 30;
/** A relocation skips the time that it takes at this speed, or the engine rejects it as a jump. */
const RELOCATION_SPEED_MPS = 30;

/** Drives a car along real roads: from camera to camera, or along the route during guidance. */
export class DriveSimulator {
  readonly server = new DevServerClient(simulatorStore.getState().apiUrl);
  private readonly planner = new PathPlanner(this.server);
  private path: Polyline | null = null;
  private offsetM = 0;
  private isOnRoute = false;

  constructor(
    private readonly clock: SimulatedClock,
    private readonly location: SimulatedLocationProvider,
    private readonly stores: Stores,
  ) {}

  start(): void {
    this.followRoute(this.stores.navigation.getState().guidance?.route);
    this.stores.navigation.subscribe(({ guidance }, previous) => {
      if (guidance?.route !== previous.guidance?.route) {
        this.followRoute(guidance?.route);
      }
    });
    void this.runFixLoop();
  }

  /** Puts the car `distanceM` before a camera of `kind`, on the road that leads past it. */
  async approachCamera(kind: CameraKind, distanceM = DEFAULT_CAMERA_DISTANCE_M): Promise<Camera> {
    const { camera, path, cameraOffsetM } = await this.planner.planCameraApproach(kind);
    this.setPath(path, Math.max(0, cameraOffsetM - distanceM));
    this.relocateCar(this.getPoseAhead(0));
    return camera;
  }

  placeCar(pose: CarPose): void {
    this.setPath(null, 0);
    this.relocateCar(pose);
  }

  /** Takes the next turn off the current path. */
  async leaveRoute(): Promise<void> {
    const { pose } = simulatorStore.getState();
    const detour = pose && this.path && (await this.planner.planDetour(pose, this.path));
    if (!detour) {
      throw new Error('No road leaves the current path');
    }
    this.setPath(detour, 0);
  }

  /** Freezes the clock, then drives for `durationS` simulated seconds without waiting. */
  async driveFor(durationS: number): Promise<void> {
    this.clock.setFrozen(true);
    for (let second = 0; second < durationS; second++) {
      this.clock.skipTime(FIX_INTERVAL_MS);
      await this.emitFix(await this.moveCar());
    }
  }

  /** Undoes the freeze of `driveFor`. */
  resumeClock(): void {
    this.clock.setFrozen(false);
  }

  /** Returns the pose `distanceM` farther along the path, or at its end. */
  getPoseAhead(distanceM: number): CarPose | null {
    const { path } = this;
    const point = path && getPointAt(path, Math.min(this.offsetM + distanceM, path.lengthM));
    return point && { lat: point.lat, lon: point.lon, courseDeg: point.headingDeg };
  }

  private async runFixLoop(): Promise<void> {
    const intervalMs = FIX_INTERVAL_MS / simulatorStore.getState().playbackRate;
    const nextFixTimer = new Promise((resolve) => setTimeout(resolve, intervalMs));
    if (!this.clock.isFrozen) {
      this.clock.skipTime(FIX_INTERVAL_MS - intervalMs);
      await this.emitFix(this.isDriving() ? await this.moveCar() : 0);
    }
    await nextFixTimer;
    void this.runFixLoop();
  }

  /** The car waits while the driver is in onboarding or compares routes. */
  private isDriving(): boolean {
    return (
      simulatorStore.getState().isPlaying &&
      this.stores.settings.getState().hasCompletedOnboarding &&
      this.stores.navigation.getState().preview === null
    );
  }

  /** Moves the car by one fix interval and returns its speed in meters per second. */
  private async moveCar(): Promise<number> {
    const speedMps = this.getSpeedKmh() / KMH_PER_MPS;
    const remainingM = (this.path?.lengthM ?? 0) - this.offsetM;
    if (remainingM > speedMps || this.isOnRoute) {
      this.offsetM += Math.min(speedMps, remainingM);
    } else {
      await this.startNextLeg(speedMps - remainingM).catch(logError);
    }
    const pose = this.getPoseAhead(0);
    if (!pose || (this.isOnRoute && remainingM <= 0)) {
      return 0;
    }
    simulatorStore.setState({ pose });
    return speedMps;
  }

  private getSpeedKmh(): number {
    const { speedKmh, pose } = simulatorStore.getState();
    const poseAhead = this.getPoseAhead(CORNER_LOOKAHEAD_M);
    const turnDeg =
      pose && poseAhead ? getAngleDifferenceDeg(pose.courseDeg, poseAhead.courseDeg) : 0;
    return turnDeg > MIN_CORNER_ANGLE_DEG ? Math.min(speedKmh, CORNER_SPEED_KMH) : speedKmh;
  }

  private async startNextLeg(offsetM: number): Promise<void> {
    const finishedPath = this.path;
    const endPose = this.getPoseAhead(Infinity) ?? simulatorStore.getState().pose;
    const nextPath = endPose && (await this.planner.planNextLeg(endPose));
    if (this.path === finishedPath) {
      this.setPath(nextPath, offsetM);
    }
  }

  /** A route that the car is not on leaves it on its own path, so that the app reroutes. */
  private followRoute(route: Route | undefined): void {
    const { pose } = simulatorStore.getState();
    this.isOnRoute = false;
    if (!route || !pose) {
      return;
    }
    const path = createPolyline(route.polyline);
    const projections = projectOntoSegments(path, pose, { maxDistanceM: MAX_ROUTE_DISTANCE_M });
    // The offset makes the earlier pass win where the route doubles back.
    const projection = findMinimum(
      projections,
      ({ distanceM, offsetM }) => distanceM + offsetM / 10,
    );
    if (projection) {
      this.setPath(path, projection.offsetM);
      this.isOnRoute = true;
    }
  }

  private setPath(path: Polyline | null, offsetM: number): void {
    this.path = path;
    this.offsetM = offsetM;
    this.isOnRoute = false;
  }

  private relocateCar(pose: CarPose | null): void {
    const previousPose = simulatorStore.getState().pose;
    if (previousPose && pose) {
      this.clock.skipTime(
        Math.round((getDistanceM(previousPose, pose) / RELOCATION_SPEED_MPS) * 1000),
      );
    }
    simulatorStore.setState({ pose });
  }

  private async emitFix(speedMps: number): Promise<void> {
    const { pose } = simulatorStore.getState();
    if (pose) {
      await this.location.emitFix({ ...pose, speedMps, timestampMs: this.clock.getTimeMs() });
    }
  }
}
