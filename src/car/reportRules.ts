import type { EventType } from '../types/api';
import type { AppState } from './carSession';

export const PRESET_TYPES: EventType[] = ['mobile_radar', 'police_check', 'closure'];

/** Returns why a report from the car is refused now, or `null`. An unknown speed counts as moving. */
export function getReportRefusal({
  session,
  car,
  drive,
}: AppState): 'signed_out' | 'moving' | null {
  if (!session.user) {
    return 'signed_out';
  }
  return drive.speedKmh === 0 || car.isPassenger ? null : 'moving';
}
