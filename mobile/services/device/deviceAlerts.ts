import type { InboxEntry } from '@rqa/domain/schemas/overview';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/utils/signal';

// Local notifications only. Asking for a push token would register the phone with a vendor.

/** `unsupported`: a browser with no notifications of its own. */
export type AlertPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

/** A phone may ask for the permission unprompted; a browser only after a tap. */
export const MAY_ASK_UNPROMPTED: boolean = true;

const CHANNEL_ID = 'office';
const ANDROID_13 = 33;

function toPermission({
  granted,
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (granted) return 'granted';
  // From version 13, Android reports a permission that was never asked for as denied.
  const androidMayAsk = Platform.OS === 'android' && Platform.Version >= ANDROID_13 && canAskAgain;
  return status === 'undetermined' || androidMayAsk ? 'unasked' : 'denied';
}

export async function readAlertPermission(): Promise<AlertPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** Sets up notifications, and asks for the permission unless the admin has already answered. */
export async function prepareAlerts(): Promise<AlertPermission> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Quotations and orders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const permission = await readAlertPermission();
  return permission === 'unasked' ? toPermission(await Notifications.requestPermissionsAsync()) : permission;
}

export async function raiseAlert(entry: InboxEntry): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    // A later alert about the same record takes the earlier one's place.
    identifier: entry.subjectId,
    content: { title: entry.ref, body: entry.text, data: entry },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Includes the tap that started the app. */
export function onAlertTapped(listener: (entry: InboxEntry) => void): Unsubscribe {
  const deliver = (tap: Notifications.NotificationResponse | null): void => {
    if (!tap) return;
    Notifications.clearLastNotificationResponse();
    listener(tap.notification.request.content.data as InboxEntry);
  };
  deliver(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  return () => subscription.remove();
}

export async function withdrawAlerts(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
}
