import { HybridAutoPlay, ListTemplate, MapTemplate } from '@iternio/react-native-auto-play';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { COLORS } from '../../../theme/colors';
import type { CarBanner, CarFrame, CarMenu, CarTrip } from '../../carDisplay';
import {
  createHeaderActions,
  createListConfig,
  createMapButtons,
  type SendAction,
} from './autoControls';
import { createIconImage } from './autoImages';
import { convertCard, convertDestination } from './autoManeuvers';
import { CarMapRoot, type CarMapState } from './CarMapRoot';

const ALERT_ID = 1;
/** The frame decides when a banner ends; this duration only has to be longer. */
const ALERT_DURATION_MS = 600_000;

export interface CarConnection {
  showFrame: (frame: CarFrame) => void;
  close: () => void;
}

function isEqual(value: unknown, otherValue: unknown): boolean {
  return JSON.stringify(value) === JSON.stringify(otherValue);
}

/** A template call fails when the car disconnects during it, which must not interrupt the drive. */
export function logTemplateError(error: unknown): void {
  console.warn('A car template call failed', error);
}

/** Owns the templates of one connection, and sends the car only what differs from the last frame. */
export function createCarConnection(firstFrame: CarFrame, sendAction: SendAction): CarConnection {
  const store = createStore<CarMapState>(() => ({ frame: firstFrame, colorScheme: null }));
  let appliedFrame: CarFrame = { ...firstFrame, banner: null, trip: null, menu: null };
  let list: ListTemplate | null = null;
  let status: 'opening' | 'open' | 'closed' = 'opening';

  const template = new MapTemplate({
    component: ({ colorScheme }) => <CarMapRoot store={store} initialColorScheme={colorScheme} />,
    mapButtons: createMapButtons(sendAction),
    headerActions: createHeaderActions(firstFrame, sendAction),
    defaultGuidanceBackgroundColor: COLORS.dark.brandFill,
    onAppearanceDidChange: (colorScheme) => store.setState({ colorScheme }),
    onDidPan: ({ x, y }) => sendAction({ kind: 'pan', deltaX: x, deltaY: y }),
    onDidUpdateZoomGestureWithCenter: (_center, scale) =>
      scale > 0 && sendAction({ kind: 'zoom', levelDelta: Math.log2(scale) }),
    onStopNavigation() {
      // Android Auto can also stop navigation when it disconnects; the phone then keeps guiding.
      if (HybridAutoPlay.isConnected()) {
        sendAction({ kind: 'endRoute' });
      }
    },
  });

  function applyTrip(trip: CarTrip | null, previousTrip: CarTrip | null): void {
    if (!trip) {
      return template.stopNavigation();
    }
    const steps = [convertDestination(trip)];
    if (trip.id !== previousTrip?.id) {
      const names = [trip.destination.name];
      template.startNavigation({
        id: trip.id,
        routeChoice: {
          id: trip.id,
          summaryVariants: names,
          selectionSummaryVariants: names,
          additionalInformationVariants: names,
          steps,
        },
      });
    }
    template.updateTravelEstimates(steps);
    template.updateManeuvers(convertCard(trip.card));
  }

  function applyBanner(banner: CarBanner | null, previousBanner: CarBanner | null): void {
    if (!banner) {
      return template.dismissAlert(ALERT_ID);
    }
    const title = { text: banner.title };
    const subtitle = banner.subtitle ? { text: banner.subtitle } : undefined;
    if (banner.id === previousBanner?.id) {
      return template.updateAlert(ALERT_ID, title, subtitle);
    }
    template.showAlert({
      id: ALERT_ID,
      title,
      subtitle,
      image: createIconImage(banner.icon),
      primaryAction: {
        title: banner.dismissLabel,
        onPress: () => sendAction({ kind: 'dismissBanner', bannerId: banner.id }),
      },
      durationMs: ALERT_DURATION_MS,
      priority: 'high',
    });
  }

  /** The rows stay as they were at opening, so that none moves under the driver's finger. */
  function applyMenu(menu: CarMenu | null): void {
    if (list) {
      list = null;
      HybridAutoPlay.popToRootTemplate().catch(logTemplateError);
    }
    if (menu) {
      const newList: ListTemplate = new ListTemplate({
        ...createListConfig(menu, sendAction),
        onPopped() {
          if (list === newList) {
            list = null;
            sendAction({ kind: 'closeMenu' });
          }
        },
      });
      list = newList;
      list.push().catch(logTemplateError);
    }
  }

  function applyFrame(frame: CarFrame): void {
    const previousFrame = appliedFrame;
    appliedFrame = frame;
    // Android Auto shows the speed and the banner in `CarMapOverlay`: its alert would hide the turn.
    const isCarPlay = Platform.OS === 'ios';
    const hasSpeedChanged = isCarPlay && frame.speed.summary !== previousFrame.speed.summary;
    if (hasSpeedChanged || !isEqual(frame.buttons, previousFrame.buttons)) {
      template.setHeaderActions(createHeaderActions(frame, sendAction)).catch(logTemplateError);
    }
    if (frame.menu?.id !== previousFrame.menu?.id) {
      applyMenu(frame.menu);
    }
    if (!isEqual(frame.trip, previousFrame.trip)) {
      applyTrip(frame.trip, previousFrame.trip);
    }
    if (isCarPlay && !isEqual(frame.banner, previousFrame.banner)) {
      applyBanner(frame.banner, previousFrame.banner);
    }
  }

  template
    .setRootTemplate()
    .then(() => {
      if (status === 'opening') {
        status = 'open';
        applyFrame(store.getState().frame);
      }
    })
    .catch(logTemplateError);

  return {
    showFrame(frame) {
      store.setState({ frame });
      if (status === 'open') {
        applyFrame(frame);
      }
    },
    close() {
      status = 'closed';
      // Android keeps the trip in static fields, and would show it at the next connection.
      if (appliedFrame.trip && Platform.OS === 'android') {
        template.stopNavigation();
      }
    },
  };
}
