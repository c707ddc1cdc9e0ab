import type { Translations } from '../i18n';
import { formatDistance } from '../i18n/formatters';
import type { CarFrame, CarSpeed } from '../platform/carDisplay';
import type { DriveState } from '../stores/driveStore';
import type { AppState, CarSession } from './carSession';
import { presentMap } from './presentMap';
import { presentMenu } from './presentMenu';
import { presentTrip } from './presentTrip';

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function formatLimit(limitKmh: number | null, { car }: Translations): string | null {
  return limitKmh === null ? null : car.formatLimit(limitKmh);
}

function presentSpeed(drive: DriveState, translations: Translations): CarSpeed {
  const { speedKmh, limitKmh, isOverspeed } = drive;
  const valueText = speedKmh === null ? '—' : String(speedKmh);
  const unitText = translations.common.units.kmh;
  const speed = limitKmh === null ? valueText : `${valueText} / ${limitKmh}`;
  const summary = `${isOverspeed ? '⚠️ ' : ''}${speed} ${unitText}`;
  return { valueText, unitText, limitKmh, isOverspeed, summary };
}

/** Returns the most urgent fact about the drive. */
function presentDriveBanner(
  { drive, device }: AppState,
  translations: Translations,
): CarSession['message'] {
  const { car, common } = translations;
  const [alert] = drive.alerts;
  if (alert) {
    return {
      id: `alert/${alert.targetId}`,
      icon: alert.type,
      title: formatDistance(alert.distanceM, translations),
      subtitle: joinParts(common.alertTypes[alert.type], formatLimit(alert.limitKmh, translations)),
    };
  }
  if (drive.section) {
    const { averageKmh, remainingDistanceM, limitKmh } = drive.section;
    return {
      id: 'section',
      icon: 'average_speed',
      title:
        averageKmh === null
          ? car.averageSection
          : car.formatAverage(`${Math.round(averageKmh)} ${common.units.kmh}`),
      subtitle: joinParts(
        car.formatRemaining(formatDistance(remainingDistanceM, translations)),
        formatLimit(limitKmh, translations),
      ),
    };
  }
  if (device.permissions && device.permissions.foregroundLocation !== 'granted') {
    return { id: 'noLocation', icon: 'info', title: car.noLocation, subtitle: car.noLocationHint };
  }
  return null;
}

function presentButtons(
  { navigation, settings }: AppState,
  { car }: Translations,
): CarFrame['buttons'] {
  return {
    route: navigation.guidance
      ? { label: car.end, icon: null, action: { kind: 'endRoute' } }
      : { label: car.goTo, icon: null, action: { kind: 'openMenu', menuId: 'destinations' } },
    report: { label: car.report, icon: 'report', action: { kind: 'openMenu', menuId: 'report' } },
    mute: {
      label: settings.isMuted ? car.unmute : car.mute,
      icon: settings.isMuted ? 'muted' : 'sound',
      action: { kind: 'toggleMute' },
    },
  };
}

/** Maps the state of the app to the content of the car's screen. */
export function presentFrame(
  state: AppState,
  session: CarSession,
  translations: Translations,
): CarFrame {
  const { guidance } = state.navigation;
  const banner = session.message ?? presentDriveBanner(state, translations);
  return {
    map: presentMap(state, session, translations),
    speed: presentSpeed(state.drive, translations),
    buttons: presentButtons(state, translations),
    banner:
      banner && banner.id !== session.dismissedBannerId
        ? { ...banner, dismissLabel: translations.car.dismiss }
        : null,
    trip: guidance && presentTrip(guidance, translations),
    menu: session.menuId && presentMenu(session.menuId, state.destinations, translations),
  };
}
