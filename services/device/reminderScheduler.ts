import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import keyValue from '@/services/device/keyValue';
import { type ReminderPermission, reminderTargetSchema } from '@/types/reminder';

import type { DeviceReminders } from './reminderScheduler.types';

const CHANNEL_ID = 'reminders';
const ASKED_KEY = 'reminders/asked';

const isAndroid = Platform.OS === 'android';

/** Makes the channel, or renames it. What the user has chosen for it stays. */
async function nameChannel(name: string): Promise<void> {
  if (!isAndroid) return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

async function isChannelOff(): Promise<boolean> {
  if (!isAndroid) return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permissionStatus(): Promise<ReminderPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return (await isChannelOff()) ? 'denied' : 'granted';
  if (status === 'undetermined') return 'unasked';
  // From version 13, Android answers alike before it has asked and after the first refusal.
  return canAskAgain && (await keyValue.read(ASKED_KEY)) === null ? 'unasked' : 'denied';
}

const reminderScheduler: DeviceReminders = {
  firesWhileClosed: true,
  permissionStatus,

  schedule: async ({ id, title, body, target, channelName }, fireAt) => {
    if ((await permissionStatus()) !== 'granted') return 'off';
    await nameChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: target, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
    return 'scheduled';
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  askPermission: async (channelName) => {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted' || !canAskAgain) return;
    // Android asks only on behalf of an app that has a channel.
    await nameChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    await keyValue.write(ASKED_KEY, 'true');
  },

  followTaps: (listener) => {
    const report = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const target = reminderTargetSchema.safeParse(response.notification.request.content.data);
      if (target.success) listener(target.data);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

export default reminderScheduler;
