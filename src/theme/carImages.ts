import type { ImageRequireSource } from 'react-native';

import type { CarIcon } from '../platform/carDisplay';
import type { AlertType } from '../types/alerts';
import type { Maneuver } from '../types/api';
import { getMarkerImage } from './images';

const ICON_IMAGES: Record<CarIcon, ImageRequireSource> = {
  home: require('../../assets/images/car/home.png'),
  work: require('../../assets/images/car/work.png'),
  recent: require('../../assets/images/car/recent.png'),
  report: require('../../assets/images/car/report.png'),
  sound: require('../../assets/images/car/sound.png'),
  muted: require('../../assets/images/car/muted.png'),
  recenter: require('../../assets/images/car/recenter.png'),
  zoomIn: require('../../assets/images/car/zoomIn.png'),
  zoomOut: require('../../assets/images/car/zoomOut.png'),
  pan: require('../../assets/images/car/pan.png'),
  info: require('../../assets/images/car/info.png'),
};

/** White shapes, to be tinted. */
export const MANEUVER_IMAGES: Record<Maneuver, ImageRequireSource> = {
  depart: require('../../assets/images/car/depart.png'),
  arrive: require('../../assets/images/car/arrive.png'),
  straight: require('../../assets/images/car/straight.png'),
  slight_left: require('../../assets/images/car/slight_left.png'),
  slight_right: require('../../assets/images/car/slight_right.png'),
  left: require('../../assets/images/car/left.png'),
  right: require('../../assets/images/car/right.png'),
  sharp_left: require('../../assets/images/car/sharp_left.png'),
  sharp_right: require('../../assets/images/car/sharp_right.png'),
  uturn_left: require('../../assets/images/car/uturn_left.png'),
  uturn_right: require('../../assets/images/car/uturn_right.png'),
  keep_left: require('../../assets/images/car/keep_left.png'),
  keep_right: require('../../assets/images/car/keep_right.png'),
  exit_left: require('../../assets/images/car/exit_left.png'),
  exit_right: require('../../assets/images/car/exit_right.png'),
  merge: require('../../assets/images/car/merge.png'),
  roundabout: require('../../assets/images/car/roundabout.png'),
  roundabout_exit: require('../../assets/images/car/roundabout_exit.png'),
  ferry: require('../../assets/images/car/ferry.png'),
};

function isCarIcon(icon: AlertType | CarIcon): icon is CarIcon {
  return icon in ICON_IMAGES;
}

/** An alert keeps the colors of its map marker; any other icon is a white shape to be tinted. */
export function getCarImage(icon: AlertType | CarIcon): {
  source: ImageRequireSource;
  isTinted: boolean;
} {
  return isCarIcon(icon)
    ? { source: ICON_IMAGES[icon], isTinted: true }
    : { source: getMarkerImage({ kind: 'alert', type: icon, isPending: false }), isTinted: false };
}
