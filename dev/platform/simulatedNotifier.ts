import type { Notifier } from '../../src/platform/notifications';
import { simulatorStore } from '../simulator/simulatorStore';
import { systemUiStore } from '../simulator/systemUiStore';

async function dismissNotification(id: string): Promise<void> {
  systemUiStore.setState(({ notifications }) => ({
    notifications: notifications.filter((notification) => notification.id !== id),
  }));
}

export const simulatedNotifier: Notifier = {
  // Only Android has channels.
  configureChannels: async () => {},
  async showNotification(notification) {
    if (simulatorStore.getState().permissions.notifications === 'granted') {
      await dismissNotification(notification.id);
      systemUiStore.setState(({ notifications }) => ({
        notifications: [notification, ...notifications],
      }));
    }
  },
  dismissNotification,
};
