import type { AlertType } from '../types/alerts';
import type { ColorScheme } from '../types/common';
import type { BoundingBox, Coordinates } from '../types/geo';
import type { CursorId } from '../types/settings';

export type MarkerIcon =
  | { kind: 'alert'; type: AlertType; isPending: boolean }
  | { kind: 'cluster'; count: number }
  | { kind: 'destination' };

export interface MapMarker {
  id: string;
  position: Coordinates;
  icon: MarkerIcon;
  accessibilityLabel: string;
}

export interface MapCursor {
  cursorId: CursorId;
  position: Coordinates;
  courseDeg: number;
}

export interface MapRoute {
  id: string;
  /** `[lat, lon]` pairs. */
  polyline: readonly (readonly [number, number])[];
  isSelected: boolean;
}

/** Points at each edge of the view that the app's own controls cover. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** What the map shows. `zoom` is a Web Mercator level with 256-point tiles. */
export type MapViewpoint =
  | {
      kind: 'point';
      target: Coordinates;
      /** Where `target` is drawn inside the insets: 0 is the top edge and 1 the bottom edge. */
      verticalAnchor: number;
      zoom: number;
      bearingDeg: number;
      tiltDeg: number;
      /** `linear` chains the moves between fixes without a visible stop. */
      easing: 'linear' | 'smooth';
      durationMs: number;
    }
  | { kind: 'bounds'; bounds: BoundingBox; durationMs: number };

export interface MapViewport {
  bounds: BoundingBox;
  zoom: number;
}

/** The map SDK's wrapper. It fills its parent and glides the cursor from fix to fix. */
export interface MapViewProps {
  colorScheme: ColorScheme;
  /** The map moves when this object or `insets` changes. `null` leaves it where the user put it. */
  viewpoint: MapViewpoint | null;
  /** The viewpoint and the provider's logo stay inside these. */
  insets: MapInsets;
  cursor: MapCursor | null;
  markers: readonly MapMarker[];
  routes: readonly MapRoute[];
  onLoad?: () => void;
  onError?: () => void;
  /** Called when a gesture, not `viewpoint`, moves the map. */
  onPan?: () => void;
  /** Called when a move ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  onMarkerPress?: (markerId: string) => void;
  onRoutePress?: (routeId: string) => void;
  onLongPress?: (position: Coordinates) => void;
}
