import type { DriveAlert } from '../../types/alerts';
import type { Unsubscribe } from '../../types/common';
import type { LocationFix } from '../../types/geo';
import { createAudioQueue } from '../audio/audioQueue';
import { createCameraCache, type CameraCache } from '../cameras/createCameraCache';
import {
  createDestinationService,
  type DestinationService,
} from '../navigation/createDestinationService';
import { createGuidanceService } from '../navigation/createGuidanceService';
import {
  createNavigationService,
  type NavigationService,
} from '../navigation/createNavigationService';
import type { Service, ServiceContext } from '../serviceContext';
import { createAlertAnnouncer } from './createAlertAnnouncer';
import { createDriveController } from './createDriveController';
import { createTrackingService, type TrackingService } from './createTrackingService';

const TICK_INTERVAL_MS = 1000;

export interface DrivingServices extends Service {
  cameras: Pick<CameraCache, 'refreshTiles'>;
  destinations: Pick<DestinationService, 'savePlace' | 'clearRecents'>;
  drive: Pick<TrackingService, 'resumeTracking'>;
  navigation: NavigationService;
}

/**
 * Wires location, cameras, alerts, guidance and sound. It subscribes to location at once, because
 * a headless launch delivers fixes before `start` has finished; they wait for it. `onAlert` receives
 * every alert that starts, including those that share an announcement.
 */
export function createDrivingServices(
  context: ServiceContext,
  onAlert?: (alert: DriveAlert) => void,
): DrivingServices {
  const { platform, stores, getTranslations } = context;
  const audioQueue = createAudioQueue(context);
  const cameraCache = createCameraCache(context);
  const destinations = createDestinationService(context);
  const guidance = createGuidanceService(context, audioQueue, cameraCache);
  const tracking = createTrackingService(context);
  const controller = createDriveController(context, {
    announcer: createAlertAnnouncer(context, audioQueue),
    cameraCache,
    getRoute: guidance.getAlertRoute,
    onAlert,
  });
  let markStarted: () => void;
  const startup = new Promise<void>((resolve) => (markStarted = resolve));
  let lastTask: Promise<unknown> = startup;
  let tickInterval: ReturnType<typeof setInterval> | undefined;

  /** Runs `task` after `start` and after every earlier task, even one that has failed. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  /**
   * Runs for each delivery, and each second with no fixes wherever the system runs timers. Only the
   * engine step is queued, so a slow write or notification does not delay the next fix.
   */
  async function advanceDrive(fixes: LocationFix[]): Promise<void> {
    const effects = await enqueueTask(() => {
      if (fixes.length > 0) {
        tracking.recordFixDelivery();
      }
      return controller.processFixes(fixes);
    });
    await controller.applyResults(effects);
    audioQueue.stopStalledPlayback();
    await tracking.checkTimeouts();
  }

  function configureChannels(): Promise<void> {
    const { channels } = getTranslations().announcements;
    return platform.notifier.configureChannels(channels).catch(() => undefined);
  }

  const subscriptions: Unsubscribe[] = [
    platform.location.subscribe({
      onFixes: advanceDrive,
      onGeofenceExit: () => startup.then(tracking.resumeTracking),
    }),
  ];

  return {
    async start() {
      await Promise.all([
        cameraCache.start(),
        configureChannels(),
        controller.loadMemory(),
        destinations.loadDestinations(),
        guidance.start(),
      ]);
      subscriptions.push(
        stores.settings.subscribe((settings, previous) => {
          if (settings.isMuted) {
            audioQueue.clearQueue();
          }
          if (settings.language !== previous.language) {
            void configureChannels();
          }
        }),
      );
      tickInterval = setInterval(() => advanceDrive([]), TICK_INTERVAL_MS);
      tracking.start();
      markStarted();
    },
    stop() {
      clearInterval(tickInterval);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      tracking.stop();
      guidance.stop();
      cameraCache.stop();
      audioQueue.clearQueue();
    },
    cameras: cameraCache,
    destinations,
    drive: tracking,
    navigation: createNavigationService(context, guidance, destinations),
  };
}
