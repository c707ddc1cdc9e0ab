import type { Translations } from '.';

const MINUTES_PER_DAY = 24 * 60;

/** Formats a distance in steps of 10 m below 1 km, of 100 m below 10 km, and of 1 km above. */
export function formatDistance(distanceM: number, { common }: Translations): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) {
    return `${roundedM} ${common.units.meters}`;
  }
  const distanceKm = Number((distanceM / 1000).toFixed(distanceM < 10_000 ? 1 : 0));
  return `${String(distanceKm).replace('.', common.decimalSeparator)} ${common.units.kilometers}`;
}

/** Formats a duration in hours and minutes, with 1 min as the minimum. */
export function formatDuration(durationS: number, { common }: Translations): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [
    hours && `${hours} ${common.units.hours}`,
    minutes && `${minutes} ${common.units.minutes}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Formats an age in its largest whole unit, such as "12 min ago". */
export function formatAge(ageMs: number, { common }: Translations): string {
  const minutes = Math.floor(ageMs / 60_000);
  if (minutes < 1) {
    return common.justNow;
  }
  if (minutes < 60) {
    return common.formatAge(`${minutes} ${common.units.minutes}`);
  }
  if (minutes < MINUTES_PER_DAY) {
    return common.formatAge(`${Math.floor(minutes / 60)} ${common.units.hours}`);
  }
  return common.formatAge(`${Math.floor(minutes / MINUTES_PER_DAY)} ${common.units.days}`);
}

export function formatTime(timeMs: number, { common }: Translations): string {
  return new Date(timeMs).toLocaleTimeString(common.locale, { hour: 'numeric', minute: '2-digit' });
}

export function formatDate(timeMs: number, { common }: Translations): string {
  return new Date(timeMs).toLocaleDateString(common.locale, { dateStyle: 'long' });
}
