import {
  KeepType,
  ManeuverType,
  OffRampType,
  TrafficSide,
  TurnType,
  type AutoManeuver,
  type PreferredImageLane,
  type RoutingManeuver,
  type TravelEstimates,
  type TripPoint,
} from '@iternio/react-native-auto-play';

import { MANEUVER_IMAGES } from '../../../theme/carImages';
import { COLORS } from '../../../theme/colors';
import type { Lane, Maneuver } from '../../../types/api';
import type { CarEstimate, CarStep, CarTrip } from '../../carDisplay';
import { createAssetImage } from './autoImages';

const { brandFill, onFill } = COLORS.dark;
const INACTIVE_LANE_COLOR = `${onFill}59`;
const SYMBOL_SIZE = 48;
/** CarPlay's lane strip is this many points high. */
const LANE_SIZE = 18;

/** What the instrument cluster and the head-up display show for each maneuver. */
const MANEUVER_TYPES = {
  depart: { maneuverType: ManeuverType.Depart },
  arrive: { maneuverType: ManeuverType.Arrive },
  straight: { maneuverType: ManeuverType.Straight },
  slight_left: { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightLeft },
  slight_right: { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightRight },
  left: { maneuverType: ManeuverType.Turn, turnType: TurnType.NormalLeft },
  right: { maneuverType: ManeuverType.Turn, turnType: TurnType.NormalRight },
  sharp_left: { maneuverType: ManeuverType.Turn, turnType: TurnType.SharpLeft },
  sharp_right: { maneuverType: ManeuverType.Turn, turnType: TurnType.SharpRight },
  uturn_left: { maneuverType: ManeuverType.Turn, turnType: TurnType.UTurnLeft },
  uturn_right: { maneuverType: ManeuverType.Turn, turnType: TurnType.UTurnRight },
  keep_left: { maneuverType: ManeuverType.Keep, keepType: KeepType.Left },
  keep_right: { maneuverType: ManeuverType.Keep, keepType: KeepType.Right },
  exit_left: { maneuverType: ManeuverType.OffRamp, offRampType: OffRampType.SlightLeft },
  exit_right: { maneuverType: ManeuverType.OffRamp, offRampType: OffRampType.SlightRight },
  merge: { maneuverType: ManeuverType.Keep, keepType: KeepType.FollowRoad },
  roundabout: { maneuverType: ManeuverType.Roundabout },
  roundabout_exit: { maneuverType: ManeuverType.Roundabout },
  ferry: { maneuverType: ManeuverType.EnterFerry },
} as const satisfies Record<Maneuver, object>;

/** Clockwise from straight ahead. Any other direction is 0. */
const LANE_ANGLES_DEG: Partial<Record<Maneuver, number>> = {
  uturn_left: -180,
  sharp_left: -150,
  left: -90,
  slight_left: -30,
  slight_right: 30,
  right: 90,
  sharp_right: 150,
  uturn_right: 180,
};

function convertEstimate({ distanceM, durationS }: CarEstimate): TravelEstimates {
  const roundedM = Math.round(distanceM / 10) * 10;
  return {
    distanceRemaining:
      roundedM < 1000
        ? { unit: 'meters', value: roundedM }
        : { unit: 'kilometers', value: Math.round(distanceM / 100) / 10 },
    timeRemaining: {
      seconds: Math.round(durationS),
      timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}

/** Every lane has the preferred shape, because the Android side drops lanes of the other shape. */
function convertLane({ directions, active_direction }: Lane): PreferredImageLane {
  const shownDirection = active_direction ?? directions[0] ?? 'straight';
  const color = active_direction ? onFill : INACTIVE_LANE_COLOR;
  return {
    isPreferred: active_direction !== null,
    highlightedAngle: LANE_ANGLES_DEG[shownDirection] ?? 0,
    angles: directions
      .filter((direction) => direction !== shownDirection)
      .map((direction) => LANE_ANGLES_DEG[direction] ?? 0),
    image: createAssetImage(MANEUVER_IMAGES[shownDirection], LANE_SIZE, color),
  };
}

function convertStep(step: CarStep, id: string): RoutingManeuver {
  const { maneuver, text, roundaboutExit, lanes } = step;
  return {
    type: 'routing',
    id,
    ...MANEUVER_TYPES[maneuver],
    ...(roundaboutExit !== null && { exitNumber: roundaboutExit }),
    trafficSide: TrafficSide.Right,
    travelEstimates: convertEstimate(step),
    attributedInstructionVariants: [{ text }],
    symbolImage: createAssetImage(MANEUVER_IMAGES[maneuver], SYMBOL_SIZE, onFill),
    cardBackgroundColor: brandFill,
    linkedLaneGuidance:
      lanes.length > 0 ? { instructionVariants: [text], lanes: lanes.map(convertLane) } : undefined,
  };
}

export function convertCard(card: CarTrip['card']): AutoManeuver {
  if (card.kind === 'message') {
    return { type: 'message', title: card.text, cardBackgroundColor: brandFill };
  }
  const [step, followingStep] = card.steps;
  // On iOS a list that mixes known and new ids loses the known ones, so all ids change together.
  const listId = card.steps.map(({ id }) => id).join('|');
  const maneuver = convertStep(step, `${listId}#0`);
  return followingStep ? [maneuver, convertStep(followingStep, `${listId}#1`)] : [maneuver];
}

export function convertDestination(trip: CarTrip): TripPoint {
  const { lat, lon, name } = trip.destination;
  return { latitude: lat, longitude: lon, name, travelEstimates: convertEstimate(trip) };
}
