import type { ImageRequireSource } from 'react-native';

import type { MarkerIcon } from '../platform/mapView';
import type { AlertType } from '../types/alerts';
import type { CursorId } from '../types/settings';
import { CLUSTER_THRESHOLDS } from './imageMetrics';

/** Every cursor points up. */
export const CURSOR_IMAGES: Record<CursorId, ImageRequireSource> = {
  arrow: require('../../assets/images/cursors/arrow.png'),
  car: require('../../assets/images/cursors/car.png'),
  racer: require('../../assets/images/cursors/racer.png'),
  truck: require('../../assets/images/cursors/truck.png'),
  rocket: require('../../assets/images/cursors/rocket.png'),
  plane: require('../../assets/images/cursors/plane.png'),
  boat: require('../../assets/images/cursors/boat.png'),
  duck: require('../../assets/images/cursors/duck.png'),
};

/** The cursors as the map draws them, on a translucent halo. */
export const MAP_CURSOR_IMAGES: Record<CursorId, ImageRequireSource> = {
  arrow: require('../../assets/images/cursors/arrow-halo.png'),
  car: require('../../assets/images/cursors/car-halo.png'),
  racer: require('../../assets/images/cursors/racer-halo.png'),
  truck: require('../../assets/images/cursors/truck-halo.png'),
  rocket: require('../../assets/images/cursors/rocket-halo.png'),
  plane: require('../../assets/images/cursors/plane-halo.png'),
  boat: require('../../assets/images/cursors/boat-halo.png'),
  duck: require('../../assets/images/cursors/duck-halo.png'),
};

const ALERT_IMAGES: Record<AlertType, ImageRequireSource> = {
  fixed: require('../../assets/images/markers/fixed.png'),
  mobile_fixed_spot: require('../../assets/images/markers/mobile_fixed_spot.png'),
  average_speed: require('../../assets/images/markers/average_speed.png'),
  red_light: require('../../assets/images/markers/red_light.png'),
  fixed_camera: require('../../assets/images/markers/fixed_camera.png'),
  mobile_radar: require('../../assets/images/markers/mobile_radar.png'),
  police_check: require('../../assets/images/markers/police_check.png'),
  closure: require('../../assets/images/markers/closure.png'),
  road_works: require('../../assets/images/markers/road_works.png'),
  accident: require('../../assets/images/markers/accident.png'),
  hazard: require('../../assets/images/markers/hazard.png'),
};

/** Only road events can be pending. */
const PENDING_IMAGES: Partial<Record<AlertType, ImageRequireSource>> = {
  fixed_camera: require('../../assets/images/markers/fixed_camera-pending.png'),
  mobile_radar: require('../../assets/images/markers/mobile_radar-pending.png'),
  police_check: require('../../assets/images/markers/police_check-pending.png'),
  closure: require('../../assets/images/markers/closure-pending.png'),
  road_works: require('../../assets/images/markers/road_works-pending.png'),
  accident: require('../../assets/images/markers/accident-pending.png'),
  hazard: require('../../assets/images/markers/hazard-pending.png'),
};

const CLUSTER_IMAGES: Record<(typeof CLUSTER_THRESHOLDS)[number], ImageRequireSource> = {
  2: require('../../assets/images/markers/cluster-2.png'),
  3: require('../../assets/images/markers/cluster-3.png'),
  4: require('../../assets/images/markers/cluster-4.png'),
  5: require('../../assets/images/markers/cluster-5.png'),
  6: require('../../assets/images/markers/cluster-6.png'),
  7: require('../../assets/images/markers/cluster-7.png'),
  8: require('../../assets/images/markers/cluster-8.png'),
  9: require('../../assets/images/markers/cluster-9.png'),
  10: require('../../assets/images/markers/cluster-10.png'),
  20: require('../../assets/images/markers/cluster-20.png'),
  50: require('../../assets/images/markers/cluster-50.png'),
  100: require('../../assets/images/markers/cluster-100.png'),
};

const DESTINATION_IMAGE: ImageRequireSource = require('../../assets/images/markers/destination.png');

export function getMarkerImage(icon: MarkerIcon): ImageRequireSource {
  switch (icon.kind) {
    case 'alert':
      return (icon.isPending ? PENDING_IMAGES[icon.type] : undefined) ?? ALERT_IMAGES[icon.type];
    case 'cluster':
      return CLUSTER_IMAGES[CLUSTER_THRESHOLDS.findLast((count) => count <= icon.count) ?? 2];
    case 'destination':
      return DESTINATION_IMAGE;
  }
}
