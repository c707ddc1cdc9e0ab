import type { ReactElement } from 'react';
import { Image } from 'react-native';

import type { Translations } from '../../src/i18n';
import { formatDistance, formatDuration, formatTime } from '../../src/i18n/formatters';
import type { CarStep, CarTrip } from '../../src/platform/carDisplay';
import { MANEUVER_IMAGES } from '../../src/theme/carImages';
import type { Maneuver } from '../../src/types/api';

interface CarTripCardsProps {
  trip: CarTrip;
  timeMs: number;
  translations: Translations;
}

function renderManeuver(maneuver: Maneuver, size: number): ReactElement {
  return <Image source={MANEUVER_IMAGES[maneuver]} alt="" style={{ width: size, height: size }} />;
}

function renderSteps(
  [step, followingStep]: [CarStep] | [CarStep, CarStep],
  translations: Translations,
): ReactElement {
  return (
    <>
      <div className="car-step">
        {renderManeuver(step.maneuver, 56)}
        <span>
          <strong>{formatDistance(step.distanceM, translations)}</strong>
          {step.text}
        </span>
      </div>
      {step.lanes.length > 0 && (
        <div className="car-lanes">
          {step.lanes.map(({ directions, active_direction }, index) => (
            <div key={index} style={{ opacity: active_direction ? 1 : 0.35 }}>
              {renderManeuver(active_direction ?? directions[0] ?? 'straight', 26)}
            </div>
          ))}
        </div>
      )}
      {followingStep && (
        <div className="car-following-step">
          {renderManeuver(followingStep.maneuver, 24)}
          <span>{followingStep.text}</span>
        </div>
      )}
    </>
  );
}

export function CarTripCards({ trip, timeMs, translations }: CarTripCardsProps): ReactElement {
  const { card, distanceM, durationS } = trip;
  return (
    <>
      <div className="car-maneuver">
        {card.kind === 'steps' ? (
          renderSteps(card.steps, translations)
        ) : (
          <div className="car-step">{card.text}</div>
        )}
      </div>
      <div className="car-estimate">
        <strong>{formatTime(timeMs + durationS * 1000, translations)}</strong>
        {formatDuration(durationS, translations)} · {formatDistance(distanceM, translations)}
      </div>
    </>
  );
}
