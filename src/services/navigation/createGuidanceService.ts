import { createAlertRoute, type AlertRoute } from '../../engine';
import { isClosureAhead } from '../../engine/guidance/closures';
import { createGuidanceRoute, describeProgress } from '../../engine/guidance/guidanceRoute';
import {
  createGuidanceState,
  updateGuidance,
  type GuidanceState,
} from '../../engine/guidance/guidanceState';
import type { RerouteReason } from '../../engine/guidance/reroutePolicy';
import { hasDeviated, isMoving } from '../../engine/guidance/routeTracking';
import type { NearbyEvent } from '../../stores/eventStore';
import type { Route } from '../../types/api';
import type { Unsubscribe } from '../../types/common';
import type { Destination, Guidance } from '../../types/navigation';
import type { AudioQueue } from '../audio/audioQueue';
import type { CameraCache } from '../cameras/createCameraCache';
import type { Service, ServiceContext } from '../serviceContext';
import { createPromptSpeaker } from './createPromptSpeaker';
import { createRerouter } from './createRerouter';
import { createGuidanceStorage, type Progress, type TripPlan } from './guidanceStorage';
import type { PlanningResult } from './routeRequests';

/** Follows the drive store along a route: progress, prompts, rerouting and arrival. */
export interface GuidanceService extends Service {
  startGuidance: (destination: Destination, route: Route) => void;
  endGuidance: () => void;
  /** The route along which the engine measures alerts. */
  getAlertRoute: () => AlertRoute | null;
}

interface Trip {
  plan: TripPlan;
  alertRoute: AlertRoute;
  state: GuidanceState;
}

export function createGuidanceService(
  context: ServiceContext,
  audioQueue: AudioQueue,
  cameraCache: CameraCache,
): GuidanceService {
  const { stores, getLanguage, getTranslations } = context;
  const storage = createGuidanceStorage(context);
  const speaker = createPromptSpeaker(context, audioQueue, () => trip);
  const rerouter = createRerouter(context, {
    onAnnounce: () => speaker.speakText(getTranslations().announcements.rerouting),
    onResult: handleRerouteResult,
  });
  /** Closures that the server has already been asked to avoid. Some have no detour. */
  const handledClosureIds = new Set<string>();
  let closuresAhead: NearbyEvent[] = [];
  let trip: Trip | null = null;
  let subscriptions: Unsubscribe[] = [];

  function getStatus({ hasArrived, tracking }: GuidanceState): Guidance['status'] {
    if (hasArrived) {
      return 'arrived';
    }
    if (!hasDeviated(tracking)) {
      return 'on_route';
    }
    return rerouter.hasFailed() ? 'off_route' : 'rerouting';
  }

  function publishGuidance({ plan, state }: Trip): void {
    const guidance = {
      destination: plan.destination,
      route: plan.route,
      status: getStatus(state),
      segmentIndex: state.tracking.segmentIndex,
      ...describeProgress(state.route, state.tracking.offsetM),
    };
    stores.navigation.setState({ guidance });
  }

  function blocksRoute(event: NearbyEvent): boolean {
    return (
      trip !== null && isClosureAhead(trip.state.route.polyline, trip.state.tracking.offsetM, event)
    );
  }

  function findClosuresAhead(): void {
    closuresAhead = stores.events
      .getState()
      .events.filter((event) => !handledClosureIds.has(event.id) && blocksRoute(event));
  }

  function followRoute(plan: TripPlan, progress: Progress): void {
    const alertRoute = createAlertRoute(plan.route, progress.offsetM, plan.addedCameraIds);
    const { polyline } = alertRoute;
    const state = createGuidanceState(createGuidanceRoute(plan.route, polyline), progress);
    trip = { plan, alertRoute, state };
    cameraCache.setRoute({ polyline, onCamerasAdded: addCameras });
    findClosuresAhead();
    publishGuidance(trip);
  }

  function followNewRoute(destination: Destination, route: Route): void {
    const plan = { destination, route, language: getLanguage(), addedCameraIds: [] };
    const progress = { position: route.origin, offsetM: 0 };
    storage.saveTrip(plan, progress);
    followRoute(plan, progress);
  }

  function addCameras(cameraIds: string[]): void {
    if (trip && cameraIds.length > 0) {
      const { route, addedCameraIds } = trip.plan;
      trip.plan = { ...trip.plan, addedCameraIds: [...addedCameraIds, ...cameraIds] };
      trip.alertRoute = createAlertRoute(
        route,
        trip.state.tracking.offsetM,
        trip.plan.addedCameraIds,
      );
      storage.saveTrip(trip.plan, trip.state.tracking);
    }
  }

  function advanceTrip(): void {
    const { position, courseDeg, speedKmh } = stores.drive.getState();
    if (!trip || !position || trip.state.hasArrived) {
      return;
    }
    const sample = { position, courseDeg, speedKmh };
    const { state, effect } = updateGuidance(trip.state, sample);
    trip.state = state;
    if (effect) {
      speaker.speakEffect(effect);
    }
    closuresAhead = closuresAhead.filter(blocksRoute);
    if (state.hasArrived) {
      releaseRoute();
    } else if (hasDeviated(state.tracking)) {
      rerouter.requestIfDue('deviation', position, trip.plan.destination);
    } else if (closuresAhead.length > 0) {
      rerouter.requestIfDue('closure', position, trip.plan.destination);
    } else if (state.tracking.lateralDistanceM !== null && isMoving(sample)) {
      rerouter.resetAttempts();
    }
    if (!state.hasArrived) {
      storage.saveProgress(state.tracking);
    }
    publishGuidance(trip);
  }

  function handleRerouteResult(result: PlanningResult, reason: RerouteReason): void {
    if (!trip) {
      return;
    }
    const closures = reason === 'closure' ? closuresAhead : [];
    if ('routes' in result || result.error === 'no_route') {
      closures.forEach(({ id }) => handledClosureIds.add(id));
      findClosuresAhead();
    }
    if ('error' in result) {
      publishGuidance(trip);
      return;
    }
    followNewRoute(trip.plan.destination, result.routes[0]);
    if (!closures.every(blocksRoute)) {
      speaker.speakText(getTranslations().announcements.closureAvoided);
    }
    advanceTrip();
  }

  function releaseRoute(): void {
    rerouter.resetAttempts();
    handledClosureIds.clear();
    cameraCache.setRoute(null);
    storage.removeTrip();
  }

  return {
    async start() {
      const stored = await storage.readTrip();
      if (stored) {
        followRoute(stored.plan, stored.progress);
      }
      subscriptions = [
        stores.drive.subscribe((drive, previous) => {
          if (drive.position !== previous.position) {
            advanceTrip();
          }
        }),
        stores.events.subscribe(findClosuresAhead),
        stores.device.subscribe((device, previous) => {
          if (device.isOnline && !previous.isOnline) {
            rerouter.resetAttempts();
          }
        }),
      ];
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      rerouter.resetAttempts();
    },
    startGuidance(destination, route) {
      rerouter.resetAttempts();
      handledClosureIds.clear();
      followNewRoute(destination, route);
      speaker.speakDeparture();
      advanceTrip();
    },
    endGuidance() {
      trip = null;
      releaseRoute();
      audioQueue.clearQueue();
      stores.navigation.setState({ guidance: null });
    },
    getAlertRoute: () => (trip && !trip.state.hasArrived ? trip.alertRoute : null),
  };
}
