import { RADIANS_PER_DEGREE } from '../../../engine/geometry/spherical';
import type { Coordinates } from '../../../types/geo';
import { projectPosition, shiftPosition, unprojectPosition } from '../../../utils/mercator';
import type { MapInsets, MapViewpoint } from '../../mapView';

/** MapKit's default vertical field of view. */
const FIELD_OF_VIEW_DEG = 30;
const MAX_BOUNDS_ZOOM = 16;
/** Keeps the markers at the edge of the bounds whole, in points. */
const BOUNDS_MARGIN = 28;

export interface ViewSize {
  width: number;
  height: number;
}

/** MapKit has no focus offset: it always draws `center` in the middle of the view. */
export interface CameraPosition {
  center: Coordinates;
  zoom: number;
  bearingDeg: number;
  tiltDeg: number;
}

/** Returns the camera that draws `camera.center` at `verticalAnchor` inside `insets`. */
function applyAnchor(
  camera: CameraPosition,
  verticalAnchor: number,
  { height }: ViewSize,
  { top, right, bottom, left }: MapInsets,
): CameraPosition {
  const screenX = (left - right) / 2;
  const screenY = top + verticalAnchor * (height - top - bottom) - height / 2;
  const tiltRad = camera.tiltDeg * RADIANS_PER_DEGREE;
  const eyeDistance = height / 2 / Math.tan((FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
  // Intersects the ray through the screen point with the tilted ground plane.
  const groundY =
    (screenY * eyeDistance) / (eyeDistance * Math.cos(tiltRad) + screenY * Math.sin(tiltRad));
  const groundX = screenX * (1 - (groundY * Math.sin(tiltRad)) / eyeDistance);
  return {
    ...camera,
    center: shiftPosition(camera.center, -groundX, -groundY, camera.zoom, camera.bearingDeg),
  };
}

export function computeCameraPosition(
  viewpoint: MapViewpoint,
  size: ViewSize,
  insets: MapInsets,
): CameraPosition {
  if (viewpoint.kind === 'point') {
    const { target, zoom, bearingDeg, tiltDeg, verticalAnchor } = viewpoint;
    return applyAnchor({ center: target, zoom, bearingDeg, tiltDeg }, verticalAnchor, size, insets);
  }
  const { south, west, north, east } = viewpoint.bounds;
  const topLeft = projectPosition({ lat: north, lon: west });
  const bottomRight = projectPosition({ lat: south, lon: east });
  const freeWidth = Math.max(1, size.width - insets.left - insets.right - 2 * BOUNDS_MARGIN);
  const freeHeight = Math.max(1, size.height - insets.top - insets.bottom - 2 * BOUNDS_MARGIN);
  const zoom = Math.min(
    MAX_BOUNDS_ZOOM,
    Math.log2(freeWidth / (bottomRight.x - topLeft.x)),
    Math.log2(freeHeight / (bottomRight.y - topLeft.y)),
  );
  const center = unprojectPosition({
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  });
  return applyAnchor({ center, zoom, bearingDeg: 0, tiltDeg: 0 }, 0.5, size, insets);
}
