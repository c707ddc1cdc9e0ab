import type { Maneuver } from '../types/api';

export const MANEUVER_BOX_SIZE = 48;
export const MANEUVER_STROKE_WIDTH = 6;

/** SVG paths in a square of `MANEUVER_BOX_SIZE`, for the phone and the car alike. */
export interface ManeuverShape {
  /** The road to take, as a stroke with round caps and joins. */
  stroke: string;
  /** The arrowhead, filled. */
  fill: string;
  /** The road not to take, as a faint stroke. */
  mutedStroke?: string;
  /** Whether the shape is drawn flipped from left to right. */
  isMirrored?: boolean;
}

const straight = { stroke: 'M24 43V18', fill: 'M24 3 37 20H11Z' };
const slightRight = { stroke: 'M17 43V32Q17 27 21 23L28 16', fill: 'M39 5 36 26 18 8Z' };
const right = { stroke: 'M10 43V28Q10 17 21 17H30', fill: 'M45 17 28 30V4Z' };
const sharpRight = { stroke: 'M10 43V12Q10 5 15 10L31 26', fill: 'M42 37 21 34 39 16Z' };
const uturnRight = { stroke: 'M9 43V18A12 12 0 0 1 33 18V28', fill: 'M33 44 20 27H46Z' };
const keepRight = {
  stroke: 'M21 43V34Q21 29 25 25L33 17',
  fill: 'M44 6 41 26 24 9Z',
  mutedStroke: 'M21 36Q21 29 17 25L6 14',
};
const exitRight = {
  stroke: 'M13 43V39Q13 34 18 30L31 20',
  fill: 'M44 10 38 30 23 11Z',
  mutedStroke: 'M13 40V6',
};
const roundabout = {
  stroke: 'M19 44V37A11 11 0 0 0 26.8 18.2L33 12',
  fill: 'M43 2 40 21 24 5Z',
  mutedStroke: 'M19 37A11 11 0 1 1 26.8 18.2',
};

export const MANEUVER_SHAPES: Record<Maneuver, ManeuverShape> = {
  depart: straight,
  straight,
  slight_right: slightRight,
  slight_left: { ...slightRight, isMirrored: true },
  right,
  left: { ...right, isMirrored: true },
  sharp_right: sharpRight,
  sharp_left: { ...sharpRight, isMirrored: true },
  uturn_right: uturnRight,
  uturn_left: { ...uturnRight, isMirrored: true },
  keep_right: keepRight,
  keep_left: { ...keepRight, isMirrored: true },
  exit_right: exitRight,
  exit_left: { ...exitRight, isMirrored: true },
  merge: { ...straight, stroke: 'M37 43Q24 34 24 24V18', mutedStroke: 'M11 43Q24 34 24 24' },
  roundabout,
  roundabout_exit: roundabout,
  ferry: {
    stroke: 'M6 42Q12 36 18 42T30 42T42 42',
    fill: 'M5 21H13V11H21V4H27V11H35V21H43L36 33H12Z',
  },
  arrive: { stroke: 'M12 43V7', fill: 'M12 4H42L35 15 42 26H12Z' },
};
