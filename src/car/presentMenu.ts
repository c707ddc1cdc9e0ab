import type { Translations } from '../i18n';
import type { CarIcon, CarMenu, CarMenuRow } from '../platform/carDisplay';
import type { DestinationState } from '../stores/destinationStore';
import type { Destination } from '../types/navigation';
import { PRESET_TYPES } from './reportRules';

/** The fewest rows that a car is required to show while moving. */
const MAX_ROW_COUNT = 6;

function createDestinationRow(icon: CarIcon, title: string, destination: Destination): CarMenuRow {
  const subtitle = (icon === 'recent' ? destination.address : destination.name) || null;
  return { icon, title, subtitle, action: { kind: 'startRoute', destination } };
}

function presentDestinationRows(
  { home, work, recents }: DestinationState,
  { car }: Translations,
): CarMenuRow[] {
  const isSaved = ({ lat, lon }: Destination): boolean =>
    [home, work].some((saved) => saved?.lat === lat && saved.lon === lon);
  const rows = [
    ...(home ? [createDestinationRow('home', car.home, home)] : []),
    ...(work ? [createDestinationRow('work', car.work, work)] : []),
    ...recents
      .filter((recent) => !isSaved(recent))
      .map((recent) => createDestinationRow('recent', recent.name, recent)),
  ];
  return rows.length > 0
    ? rows.slice(0, MAX_ROW_COUNT)
    : [{ icon: 'info', title: car.noDestinations, subtitle: car.noDestinationsHint, action: null }];
}

export function presentMenu(
  id: CarMenu['id'],
  destinations: DestinationState,
  translations: Translations,
): CarMenu {
  const { car, common } = translations;
  if (id === 'destinations') {
    return { id, title: car.goTo, rows: presentDestinationRows(destinations, translations) };
  }
  return {
    id,
    title: car.reportTitle,
    rows: PRESET_TYPES.map((type) => ({
      icon: type,
      title: common.alertTypes[type],
      subtitle: null,
      action: { kind: 'report', type },
    })),
  };
}
