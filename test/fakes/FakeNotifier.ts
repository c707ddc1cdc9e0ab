import type { LocalNotification, Notifier } from '../../src/platform/notifications';

export class FakeNotifier implements Notifier {
  notifications: LocalNotification[] = [];
  dismissedIds: string[] = [];

  async configureChannels() {}

  async showNotification(notification: LocalNotification) {
    this.notifications.push(notification);
  }

  async dismissNotification(id: string) {
    this.dismissedIds.push(id);
  }
}
