import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, Permission, Reminder } from '@/types/notifier';

const CHANNEL_ID = 'reminders';

// Android 13 says "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
function permissionOf({ granted, canAskAgain }: NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'notAsked' : 'denied';
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

/** Scheduling an id again replaces it. */
const scheduleWeekly = ({ id, title, body, weekday, time }: Reminder) =>
  scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: {
      type: SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      // The trigger counts from Sunday.
      weekday: (weekday % 7) + 1,
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
    },
  });

export const notifier: Notifier = {
  permission: async () => permissionOf(await getPermissionsAsync()),

  async askPermission() {
    // Android shows no prompt until a channel exists.
    await createChannel();
    return permissionOf(await requestPermissionsAsync({ ios: { allowAlert: true } }));
  },

  async schedule(reminders) {
    for (const { identifier } of await getAllScheduledNotificationsAsync()) {
      const isWanted = reminders.some(({ id }) => id === identifier);
      if (!isWanted) await cancelScheduledNotificationAsync(identifier);
    }
    await (reminders.length > 0 ? createChannel() : dismissAllNotificationsAsync());
    for (const reminder of reminders) await scheduleWeekly(reminder);
  },

  watchTaps(onTap) {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    const handle = (response: NotificationResponse | null) => {
      if (!response) return;
      clearLastNotificationResponse();
      onTap(response.notification.request.identifier);
    };
    handle(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
