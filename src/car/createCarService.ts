import type { CarAction, CarBanner } from '../platform/carDisplay';
import type { EventActions } from '../services/events/eventActions';
import type { NavigationService } from '../services/navigation/createNavigationService';
import { createTimer } from '../services/scheduling/timer';
import type { Service, ServiceContext } from '../services/serviceContext';
import type { DriveState } from '../stores/driveStore';
import type { EventState } from '../stores/eventStore';
import type { EventType } from '../types/api';
import type { Unsubscribe } from '../types/common';
import type { Destination } from '../types/navigation';
import { INITIAL_SESSION, PRESENTED_STORES, type AppState, type CarSession } from './carSession';
import { presentFrame } from './presentFrame';
import { panViewpoint } from './presentMap';
import { getReportRefusal } from './reportRules';

const MESSAGE_DURATION_MS = 5000;
const MIN_ZOOM_OFFSET = -4;
const MAX_ZOOM_OFFSET = 2;

export interface CarService extends Service {
  /** Lasts until the car disconnects. */
  setPassenger: (isPassenger: boolean) => void;
}

interface CarDependencies {
  navigation: NavigationService;
  events: Pick<EventActions, 'reportEvent'>;
}

/** Shows the phone's drive in the car and passes taps back. It holds no drive state and plays no sound. */
export function createCarService(
  context: ServiceContext,
  { navigation, events }: CarDependencies,
): CarService {
  const { platform, stores, getTranslations } = context;
  const messageTimer = createTimer(context, () => updateSession({ message: null }));
  let session = INITIAL_SESSION;
  let subscriptions: Unsubscribe[] = [];

  function getAppState(): AppState {
    const entries = PRESENTED_STORES.map((name) => [name, stores[name].getState()]);
    return Object.fromEntries(entries);
  }

  function renderFrame(): void {
    if (stores.car.getState().isConnected) {
      platform.carDisplay.showFrame(presentFrame(getAppState(), session, getTranslations()));
    }
  }

  function updateSession(changes: Partial<CarSession>): void {
    session = { ...session, ...changes };
    renderFrame();
  }

  function showMessage(icon: CarBanner['icon'], title: string, subtitle: string | null): void {
    const id = platform.device.createUuid();
    updateSession({ menuId: null, message: { id, icon, title, subtitle } });
    messageTimer.schedule(MESSAGE_DURATION_MS);
  }

  /** Returns whether a report is allowed now, and shows the reason when it is not. */
  function checkReportAllowed(): boolean {
    const refusal = getReportRefusal(getAppState());
    const { car } = getTranslations();
    if (refusal) {
      showMessage('info', car.reportResults[refusal], refusal === 'moving' ? car.movingHint : null);
    }
    return refusal === null;
  }

  function reportEvent(type: EventType): void {
    if (checkReportAllowed()) {
      const result = events.reportEvent({ type });
      const { car, common } = getTranslations();
      showMessage(type, car.reportResults[result], common.alertTypes[type]);
    }
  }

  async function startRoute(destination: Destination): Promise<void> {
    showMessage('info', getTranslations().car.planning, destination.name);
    await navigation.planRoute(destination);
    const { preview } = stores.navigation.getState();
    const isSuperseded =
      preview?.destination.lat !== destination.lat || preview.destination.lon !== destination.lon;
    if (isSuperseded) {
      return;
    }
    if (preview.status === 'ready') {
      navigation.startGuidance();
      updateSession({ message: null, pannedViewpoint: null });
    } else if (preview.status === 'failed') {
      navigation.cancelPreview();
      showMessage('info', getTranslations().car.planningErrors[preview.error], destination.name);
    }
  }

  function handleAction(action: CarAction): void {
    switch (action.kind) {
      case 'openMenu':
        if (action.menuId !== 'report' || checkReportAllowed()) {
          updateSession({ menuId: action.menuId });
        }
        return;
      case 'closeMenu':
        return updateSession({ menuId: null });
      case 'startRoute':
        return void startRoute(action.destination);
      case 'endRoute':
        return navigation.endGuidance();
      case 'report':
        return reportEvent(action.type);
      case 'toggleMute':
        return stores.settings.setState(({ isMuted }) => ({ isMuted: !isMuted }));
      case 'dismissBanner':
        return updateSession(
          action.bannerId === session.message?.id
            ? { message: null }
            : { dismissedBannerId: action.bannerId },
        );
      case 'recenter':
        return updateSession({ pannedViewpoint: null, zoomOffset: 0 });
      case 'zoom': {
        const zoomOffset = Math.max(MIN_ZOOM_OFFSET, session.zoomOffset + action.levelDelta);
        return updateSession({ zoomOffset: Math.min(MAX_ZOOM_OFFSET, zoomOffset) });
      }
      case 'pan':
        return updateSession({
          pannedViewpoint: panViewpoint(getAppState(), session, action.deltaX, action.deltaY),
        });
    }
  }

  /** A change of the nearest alert replaces any message and undoes a dismissal. */
  function handleDriveChange(drive: DriveState, previousDrive: DriveState): void {
    if (drive.alerts[0]?.targetId !== previousDrive.alerts[0]?.targetId) {
      session = { ...session, message: null, dismissedBannerId: null };
    }
  }

  /** The phone's toast is not visible from the car. An alert has priority over the message. */
  function showRefusedReport({ refusedReport }: EventState, previous: EventState): void {
    const hasAlert = stores.drive.getState().alerts.length > 0;
    if (refusedReport && refusedReport !== previous.refusedReport && !hasAlert) {
      showMessage(
        'info',
        refusedReport.message,
        getTranslations().common.alertTypes[refusedReport.type],
      );
    }
  }

  function handleConnectionChange(isConnected: boolean): void {
    messageTimer.cancel();
    session = INITIAL_SESSION;
    stores.car.setState({ isConnected, isPassenger: false });
  }

  return {
    async start() {
      subscriptions = [
        stores.drive.subscribe(handleDriveChange),
        stores.events.subscribe(showRefusedReport),
        ...PRESENTED_STORES.map((name) => stores[name].subscribe(() => renderFrame())),
        platform.carDisplay.subscribe({
          onConnect: () => handleConnectionChange(true),
          onDisconnect: () => handleConnectionChange(false),
          onAction: handleAction,
        }),
      ];
    },
    stop() {
      messageTimer.cancel();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    setPassenger: (isPassenger) => stores.car.setState({ isPassenger }),
  };
}
