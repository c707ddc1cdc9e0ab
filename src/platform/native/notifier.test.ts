import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'alert', title: 'Speed camera', body: '400 m' };

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('createNotifier', () => {
  it('neither shows nor sounds a notification in the foreground', async () => {
    createNotifier();
    const [[handler]] = Notifications.setNotificationHandler.mock.calls;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  it.each([
    [true, 'alert.wav'],
    [false, null],
  ])('on Android sends hasSound=%s to a channel with sound %s', async (hasSound, expectedSound) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const notifier = createNotifier();

    await notifier.configureChannels({ audible: 'Alerts', silent: 'Silent alerts' });
    await notifier.showNotification({ ...NOTIFICATION, hasSound });

    const channels = Object.fromEntries(Notifications.setNotificationChannelAsync.mock.calls);
    const [[{ trigger }]] = Notifications.scheduleNotificationAsync.mock.calls;
    expect(channels[trigger.channelId].sound).toBe(expectedSound);
  });

  it.each([
    [true, 'alert.wav'],
    [false, false],
  ])('on iOS delivers hasSound=%s at once, through Focus modes', async (hasSound, sound) => {
    await createNotifier().showNotification({ ...NOTIFICATION, hasSound });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'alert',
      content: { title: 'Speed camera', body: '400 m', sound, interruptionLevel: 'timeSensitive' },
      trigger: null,
    });
  });
});
