import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoPush } from './expoPush';

// An automatic mock would import the package, which throws on Android without its native module.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Dublin' }] }));

const notifications = jest.mocked(Notifications);

beforeEach(() => jest.resetAllMocks());

test('each message is scheduled once, at the local time of its own date', async () => {
  await createExpoPush().scheduleDaily('09:30', [
    { date: '2027-01-15', text: 'First' },
    { date: '2027-01-16', text: 'Second' },
  ]);

  const trigger = { type: 'date', channelId: 'daily-message' };
  expect(notifications.scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
    { content: { body: 'First' }, trigger: { ...trigger, date: new Date(2027, 0, 15, 9, 30) } },
    { content: { body: 'Second' }, trigger: { ...trigger, date: new Date(2027, 0, 16, 9, 30) } },
  ]);
});

test('scheduling cancels the previous schedule', async () => {
  await createExpoPush().scheduleDaily('09:30', []);

  expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a permission request creates the channel on Android only', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({
    granted: true,
  } as Notifications.NotificationPermissionsStatus);

  await createExpoPush().requestPermission();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['daily-message'] : []);
});

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'requestable' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'granted=$granted and canAskAgain=$canAskAgain is $expected',
  async ({ expected, ...status }) => {
    notifications.getPermissionsAsync.mockResolvedValue(
      status as Notifications.NotificationPermissionsStatus,
    );

    expect(await createExpoPush().getPermission()).toBe(expected);
  },
);

test('a registration holds the device token, the platform and the time zone', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });

  expect(await createExpoPush().register()).toEqual({
    token: 'token-1',
    platform: Platform.OS,
    timeZone: 'Europe/Dublin',
  });
});

test('a phone that cannot get a token has no registration', async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await createExpoPush().register()).toBeNull();
});
