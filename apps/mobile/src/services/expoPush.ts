import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { combineDateAndTime } from '@/domain/dates';
import type { NotificationPermission, Push } from './push';

/** The server's push names the same Android channel. */
const CHANNEL_ID = 'daily-message';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily message',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** `status` is not used, because Android reports `denied` before its first prompt. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export function createExpoPush(): Push {
  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await createAndroidChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),

    async register() {
      // Rejects without Google Play services or push credentials, and in Expo Go on Android.
      const deviceToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
      const { timeZone } = getCalendars()[0];
      if (!deviceToken || !timeZone) return null;
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      return { token: deviceToken.data, platform, timeZone };
    },

    async scheduleDaily(time, messages) {
      await createAndroidChannel();
      await Notifications.cancelAllScheduledNotificationsAsync();
      // A DAILY trigger repeats one text, so each date gets a notification of its own.
      for (const { date, text } of messages) {
        await Notifications.scheduleNotificationAsync({
          identifier: `${CHANNEL_ID}-${date}`,
          content: { title: 'Evenstep', body: text },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: combineDateAndTime(date, time),
            channelId: CHANNEL_ID,
          },
        });
      }
    },

    async cancelDaily() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
