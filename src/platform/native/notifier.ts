import {
  AndroidImportance,
  AndroidNotificationVisibility,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier } from '../notifications';

/** A channel's sound and importance freeze at creation, so a change needs a new id. */
const AUDIBLE_CHANNEL_ID = 'alerts-audible-v1';
const SILENT_CHANNEL_ID = 'alerts-silent-v1';
/** Bundled by the expo-notifications config plugin. */
const SOUND_FILE = 'alert.wav';

export function createNotifier(): Notifier {
  // In the foreground the alert card and the audio queue have already given the alert.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(names) {
      if (Platform.OS !== 'android') {
        return;
      }
      const sharedOptions = {
        importance: AndroidImportance.HIGH,
        lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
        showBadge: false,
      };
      await setNotificationChannelAsync(AUDIBLE_CHANNEL_ID, {
        ...sharedOptions,
        name: names.audible,
        sound: SOUND_FILE,
      });
      await setNotificationChannelAsync(SILENT_CHANNEL_ID, {
        ...sharedOptions,
        name: names.silent,
        sound: null,
        enableVibrate: false,
      });
    },
    async showNotification({ id, title, body, hasSound }) {
      const channelId = hasSound ? AUDIBLE_CHANNEL_ID : SILENT_CHANNEL_ID;
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: hasSound && SOUND_FILE, interruptionLevel: 'timeSensitive' },
        // Both triggers deliver at once.
        trigger: Platform.OS === 'android' ? { channelId } : null,
      });
    },
    dismissNotification: (id) => dismissNotificationAsync(id),
  };
}
