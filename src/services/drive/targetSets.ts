import { createCameraTargetSet, createEventTargetSet, type TargetSet } from '../../engine';
import type { EventState, NearbyEvent } from '../../stores/eventStore';
import type { CameraTile } from '../../types/api';

/** A driver who has just reported an event knows of it; on a later trip it alerts them too. */
const OWN_REPORT_SILENCE_MS = 15 * 60_000;

type TargetSetSelector = (
  tiles: readonly CameraTile[],
  eventState: EventState,
  nowMs: number,
) => TargetSet[];

/** Returns a function that lists what can alert. It reuses the sets, which hold lazy indexes. */
export function createTargetSetSelector(): TargetSetSelector {
  const targetSets = new WeakMap<CameraTile | NearbyEvent, TargetSet>();

  function getTargetSet(source: CameraTile | NearbyEvent): TargetSet {
    const targetSet =
      targetSets.get(source) ??
      ('cameras' in source ? createCameraTargetSet(source) : createEventTargetSet(source));
    targetSets.set(source, targetSet);
    return targetSet;
  }

  return (tiles, { events, clockOffsetMs }, nowMs) => {
    const isOwnFreshReport = ({ isOwn, isPending, created_at }: NearbyEvent): boolean =>
      isOwn &&
      (isPending || nowMs + clockOffsetMs - Date.parse(created_at) < OWN_REPORT_SILENCE_MS);
    return [...tiles, ...events.filter((event) => !isOwnFreshReport(event))].map(getTargetSet);
  };
}
