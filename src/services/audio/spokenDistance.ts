import type { Translations } from '../../i18n';

/** Spells a distance for speech: in steps of 50 m below 300 m, 100 m below 1 km, then 0.1 km. */
export function formatSpokenDistance(distanceM: number, { announcements }: Translations): string {
  const stepM = distanceM < 300 ? 50 : 100;
  const roundedM = Math.max(stepM, Math.round(distanceM / stepM) * stepM);
  return roundedM < 1000
    ? announcements.formatMeters(roundedM)
    : announcements.formatKilometers(roundedM / 1000);
}
