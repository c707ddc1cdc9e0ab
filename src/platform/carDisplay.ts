import type { AlertType } from '../types/alerts';
import type { EventType, Lane, Maneuver } from '../types/api';
import type { Unsubscribe } from '../types/common';
import type { Destination } from '../types/navigation';
import type { MapViewProps } from './mapView';

export type CarIcon =
  | 'home'
  | 'work'
  | 'recent'
  | 'report'
  | 'sound'
  | 'muted'
  | 'recenter'
  | 'zoomIn'
  | 'zoomOut'
  | 'pan'
  | 'info';

/** One input from the driver. */
export type CarAction =
  | { kind: 'openMenu'; menuId: CarMenu['id'] }
  | { kind: 'closeMenu' }
  | { kind: 'startRoute'; destination: Destination }
  | { kind: 'endRoute' }
  | { kind: 'report'; type: EventType }
  | { kind: 'toggleMute' }
  | { kind: 'dismissBanner'; bannerId: string }
  | { kind: 'recenter' }
  | { kind: 'zoom'; levelDelta: number }
  /** The map follows the finger by this many points to the right and down. */
  | { kind: 'pan'; deltaX: number; deltaY: number };

export interface CarButton {
  label: string;
  /** `null` for a button that shows its label. */
  icon: CarIcon | null;
  action: CarAction;
}

export interface CarSpeed {
  valueText: string;
  unitText: string;
  limitKmh: number | null;
  isOverspeed: boolean;
  /** Speed and limit in one line, for CarPlay, which allows no drawing over the map. */
  summary: string;
}

/** A camera alert or a message over the map. A new `id` replaces the banner on screen. */
export interface CarBanner {
  id: string;
  icon: AlertType | 'info';
  title: string;
  subtitle: string | null;
  dismissLabel: string;
}

export interface CarEstimate {
  distanceM: number;
  durationS: number;
}

export interface CarStep extends CarEstimate {
  id: string;
  maneuver: Maneuver;
  text: string;
  roundaboutExit: number | null;
  lanes: Lane[];
}

export interface CarTrip extends CarEstimate {
  /** Changes with the destination, and not with a reroute. */
  id: string;
  destination: Destination;
  card:
    { kind: 'steps'; steps: [CarStep] | [CarStep, CarStep] } | { kind: 'message'; text: string };
}

export interface CarMenuRow {
  icon: AlertType | CarIcon;
  title: string;
  subtitle: string | null;
  /** `null` for a row that only informs. */
  action: CarAction | null;
}

export interface CarMenu {
  id: 'destinations' | 'report';
  title: string;
  rows: CarMenuRow[];
}

/** Everything on the car's screen. Day and night colors follow the car, not the phone. */
export interface CarFrame {
  map: Pick<MapViewProps, 'viewpoint' | 'cursor' | 'markers' | 'routes'>;
  speed: CarSpeed;
  buttons: { route: CarButton; report: CarButton; mute: CarButton };
  banner: CarBanner | null;
  trip: CarTrip | null;
  menu: CarMenu | null;
}

export interface CarListener {
  /** Also called on `subscribe` when a car is already connected. */
  onConnect: () => void;
  onDisconnect: () => void;
  onAction: (action: CarAction) => void;
}

/** CarPlay or Android Auto. */
export interface CarDisplay {
  subscribe: (listener: CarListener) => Unsubscribe;
  /** Brings the screen to `frame`. Valid only between `onConnect` and `onDisconnect`. */
  showFrame: (frame: CarFrame) => void;
}
