import type { Translations } from '../i18n';
import type { CarStep, CarTrip } from '../platform/carDisplay';
import type { RouteStep } from '../types/api';
import type { Guidance } from '../types/navigation';

function presentStep(step: RouteStep, distanceM: number, guidance: Guidance): CarStep {
  const { route, remainingDistanceM, remainingDurationS } = guidance;
  return {
    // An index alone would repeat after a reroute.
    id: `${step.maneuver}@${route.polyline[step.polyline_index]}`,
    maneuver: step.maneuver,
    text: step.street_name ?? step.instruction,
    roundaboutExit: step.roundabout_exit,
    lanes: step.lanes,
    distanceM,
    durationS: (remainingDurationS * distanceM) / Math.max(1, remainingDistanceM),
  };
}

function presentCard(guidance: Guidance, { car }: Translations): CarTrip['card'] {
  const { status, nextStep, followingStep, distanceToNextStepM } = guidance;
  if (status !== 'on_route') {
    return { kind: 'message', text: car.guidanceStatuses[status] };
  }
  const step = presentStep(nextStep, distanceToNextStepM, guidance);
  return {
    kind: 'steps',
    steps: followingStep
      ? [step, presentStep(followingStep, nextStep.distance_m, guidance)]
      : [step],
  };
}

export function presentTrip(guidance: Guidance, translations: Translations): CarTrip {
  const { destination, remainingDistanceM, remainingDurationS } = guidance;
  return {
    id: `${destination.lat},${destination.lon}`,
    destination,
    distanceM: remainingDistanceM,
    durationS: remainingDurationS,
    card: presentCard(guidance, translations),
  };
}
