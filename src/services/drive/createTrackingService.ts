import { getDistanceM } from '../../engine/geometry/spherical';
import type { DriveState } from '../../stores/driveStore';
import type { Unsubscribe } from '../../types/common';
import type { Coordinates } from '../../types/geo';
import type { ServiceContext } from '../serviceContext';
import { isAppVisible } from './visibility';

const INTERRUPTION_TIMEOUT_MS = 20_000;
const STATIONARY_TIMEOUT_MS = 10 * 60_000;
/** Exceeds the drift of a parked car's fixes. */
const STATIONARY_RADIUS_M = 75;
const NOTIFICATION_ID = 'tracking';

/** Runs location updates as permissions, visibility and movement require; keeps the screen awake. */
export interface TrackingService {
  start: () => void;
  stop: () => void;
  /** Starts or restarts updates, if permissions allow them. */
  resumeTracking: () => Promise<void>;
  recordFixDelivery: () => void;
  /** Applies the interruption and stationary timeouts. */
  checkTimeouts: () => Promise<void>;
}

export function createTrackingService(context: ServiceContext): TrackingService {
  const { platform, stores, getTranslations } = context;
  const { device, location, notifier } = platform;
  let subscriptions: Unsubscribe[] = [];
  /** Concatenation of the inputs that decide how updates run. */
  let appliedMode = '';
  let lastDeliveryAtMs = 0;
  let lastMovementAtMs = 0;
  let anchor: Coordinates | null = null;
  let hasReportedInterruption = false;
  let isKeptAwake = false;

  const getStatus = (): DriveState['trackingStatus'] => stores.drive.getState().trackingStatus;
  /** An app on the car's display counts as in use, also while the phone is locked. */
  const isBackgroundAllowed = (): boolean =>
    stores.device.getState().permissions?.backgroundLocation === 'granted' ||
    stores.car.getState().isConnected;

  function setStatus(trackingStatus: DriveState['trackingStatus']): void {
    if (trackingStatus !== getStatus()) {
      stores.drive.setState({ trackingStatus });
    }
    updateKeepAwake();
  }

  function areUpdatesAllowed(): boolean {
    const { permissions } = stores.device.getState();
    return (
      permissions?.foregroundLocation === 'granted' &&
      (isAppVisible(stores) || isBackgroundAllowed())
    );
  }

  function isParked(): boolean {
    const { guidance } = stores.navigation.getState();
    const isRouting = guidance !== null && guidance.status !== 'arrived';
    return !isRouting && device.getTimeMs() - lastMovementAtMs >= STATIONARY_TIMEOUT_MS;
  }

  function updateKeepAwake(): void {
    const shouldKeepAwake = getStatus() !== 'stopped' && !isParked();
    if (shouldKeepAwake !== isKeptAwake) {
      isKeptAwake = shouldKeepAwake;
      device.setKeepAwake(shouldKeepAwake);
    }
  }

  async function showNotification(text: { title: string; body: string }): Promise<void> {
    const { isMuted, isSoundEnabled } = stores.settings.getState();
    await notifier
      .showNotification({ id: NOTIFICATION_ID, ...text, hasSound: isSoundEnabled && !isMuted })
      .catch(() => undefined);
  }

  function dismissNotification(): void {
    notifier.dismissNotification(NOTIFICATION_ID).catch(() => undefined);
  }

  async function resumeTracking(): Promise<void> {
    if (!areUpdatesAllowed()) {
      setStatus('stopped');
      await location.stopUpdates().catch(() => undefined);
      return;
    }
    lastDeliveryAtMs = lastMovementAtMs = device.getTimeMs();
    setStatus('active');
    dismissNotification();
    try {
      await location.startUpdates({
        isBackgroundEnabled: isBackgroundAllowed(),
        serviceNotification: getTranslations().announcements.trackingActive,
      });
    } catch {
      setStatus('interrupted');
      if (!isAppVisible(stores)) {
        await showNotification(getTranslations().announcements.trackingPaused);
      }
    }
  }

  async function applyMode(): Promise<void> {
    const { isInForeground, permissions } = stores.device.getState();
    const { isConnected } = stores.car.getState();
    const mode = [areUpdatesAllowed(), isBackgroundAllowed(), isInForeground, isConnected].join();
    // Unknown permissions must not stop the updates that have launched the app headless.
    if (mode === appliedMode || !permissions) {
      return;
    }
    appliedMode = mode;
    // Off screen, running updates continue by themselves, and Android refuses to start them.
    if (isAppVisible(stores) || !areUpdatesAllowed()) {
      await resumeTracking();
    }
  }

  function recordMovement(): void {
    const { position } = stores.drive.getState();
    if (position && (!anchor || getDistanceM(anchor, position) > STATIONARY_RADIUS_M)) {
      anchor = position;
      lastMovementAtMs = device.getTimeMs();
      if (getStatus() === 'active') {
        hasReportedInterruption = false;
      }
    }
  }

  async function pauseTracking(center: Coordinates): Promise<void> {
    setStatus('paused');
    dismissNotification();
    await location.pauseUpdates(center).catch(() => {
      // Without the geofence nothing would resume updates, so they run for another period.
      lastMovementAtMs = device.getTimeMs();
      setStatus('active');
    });
  }

  async function reportInterruption(): Promise<void> {
    setStatus('interrupted');
    // On screen a banner tells the driver. A car parked under a roof is reported only once.
    if (!isAppVisible(stores) && !hasReportedInterruption) {
      hasReportedInterruption = true;
      await showNotification(getTranslations().announcements.trackingInterrupted);
    }
  }

  return {
    start() {
      lastMovementAtMs = device.getTimeMs();
      subscriptions = [stores.device.subscribe(applyMode), stores.car.subscribe(applyMode)];
      void applyMode();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      device.setKeepAwake(false);
    },
    resumeTracking,
    recordFixDelivery() {
      lastDeliveryAtMs = device.getTimeMs();
      if (getStatus() === 'interrupted') {
        dismissNotification();
      }
      if (getStatus() !== 'paused' && areUpdatesAllowed()) {
        setStatus('active');
      }
    },
    async checkTimeouts() {
      const status = getStatus();
      if (status === 'stopped' || status === 'paused') {
        return;
      }
      recordMovement();
      updateKeepAwake();
      if (anchor && isParked() && !isAppVisible(stores)) {
        await pauseTracking(anchor);
      } else if (
        status === 'active' &&
        device.getTimeMs() - lastDeliveryAtMs >= INTERRUPTION_TIMEOUT_MS
      ) {
        await reportInterruption();
      }
    },
  };
}
