import { formatDistance } from '../../i18n/formatters';
import type { DriveAlert } from '../../types/alerts';
import type { AudioQueue, Sound } from '../audio/audioQueue';
import { formatSpokenDistance } from '../audio/spokenDistance';
import type { ServiceContext } from '../serviceContext';
import { isAppVisible } from './visibility';

/** Turns the engine's effects into tones, speech and notifications. */
export interface AlertAnnouncer {
  /** Does nothing when the alert has already left the drive store. */
  announceAlert: (targetId: string) => Promise<void>;
  announceOverspeed: () => void;
  /** Dismisses the notifications of alerts that have left the drive store. */
  dismissEndedAlerts: () => void;
}

export function createAlertAnnouncer(
  { platform: { notifier }, stores, getTranslations }: ServiceContext,
  audioQueue: AudioQueue,
): AlertAnnouncer {
  const notifiedTargetIds = new Set<string>();

  function findAlert(targetId: string): DriveAlert | undefined {
    return stores.drive.getState().alerts.find((alert) => alert.targetId === targetId);
  }

  function formatLimit({ limitKmh }: DriveAlert): string | null {
    return limitKmh === null ? null : getTranslations().announcements.formatLimit(limitKmh);
  }

  function createAlertSound(targetId: string): Sound | null {
    const alert = findAlert(targetId);
    if (!alert) {
      return null;
    }
    const translations = getTranslations();
    const { isSoundEnabled, isAlertVoiceEnabled } = stores.settings.getState();
    const warning = translations.announcements.formatAlert(
      translations.common.alertTypes[alert.type],
      formatSpokenDistance(alert.distanceM, translations),
    );
    const text = `${[warning, formatLimit(alert)].filter(Boolean).join('. ')}.`;
    return {
      tone: isSoundEnabled ? 'alert' : undefined,
      text: isAlertVoiceEnabled ? text : undefined,
    };
  }

  /** Resolves with whether the notification has sounded. */
  async function showNotification(alert: DriveAlert): Promise<boolean> {
    const translations = getTranslations();
    const { isMuted, isSoundEnabled } = stores.settings.getState();
    const hasSound = isSoundEnabled && !isMuted;
    notifiedTargetIds.add(alert.targetId);
    try {
      await notifier.showNotification({
        id: alert.targetId,
        title: translations.common.alertTypes[alert.type],
        body: [formatDistance(alert.distanceM, translations), formatLimit(alert)]
          .filter(Boolean)
          .join(' · '),
        hasSound,
      });
      return hasSound;
    } catch {
      return false;
    }
  }

  return {
    async announceAlert(targetId) {
      const alert = findAlert(targetId);
      if (!alert) {
        return;
      }
      const canNotify = stores.device.getState().permissions?.notifications === 'granted';
      const hasSounded = canNotify && !isAppVisible(stores) && (await showNotification(alert));
      if (!hasSounded) {
        audioQueue.enqueueSound('alert', () => createAlertSound(targetId));
      }
    },
    announceOverspeed() {
      audioQueue.enqueueSound('overspeed', () =>
        stores.settings.getState().isSoundEnabled && stores.drive.getState().isOverspeed
          ? { tone: 'overspeed' }
          : null,
      );
    },
    dismissEndedAlerts() {
      for (const targetId of notifiedTargetIds) {
        if (!findAlert(targetId)) {
          notifiedTargetIds.delete(targetId);
          notifier.dismissNotification(targetId).catch(() => undefined);
        }
      }
    },
  };
}
