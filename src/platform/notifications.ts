export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  hasSound: boolean;
}

export interface Notifier {
  /** Sets the channel names that Android's settings show. Precedes `showNotification`. */
  configureChannels: (names: { audible: string; silent: string }) => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
}
