import type { InboxEntry } from '@rqa/domain/schemas/overview';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/utils/signal';

// Local notifications only. Asking for a push token would register the phone with a vendor.

/** `unsupported`: a browser with no notifications of its own. */
export type AlertPermission = 'granted' | 'unasked' | 'denied' | 'unsupported';

/** A phone may ask for the permission unprompted; a browser only after a tap. */
export const MAY_ASK_UNPROMPTED: boolean = true;

export interface MessageAlert {
  id: string;
  adminId: string;
  threadId: string;
  title: string;
  text: string;
}

export type DeviceAlert = InboxEntry | MessageAlert;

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
    handleNotification: async ({ request }) => {
      // This runs only while the app is in front, where a message has the app's own banner.
      const shouldShowBanner = !request.content.data?.threadId;
      // Android shows no banner for a silent notification.
      return {
        shouldShowBanner,
        shouldShowList: true,
        shouldPlaySound: shouldShowBanner,
        shouldSetBadge: false,
      };
    },
  });
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Quotations and orders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  const permission = await readAlertPermission();
  return permission === 'unasked' ? toPermission(await Notifications.requestPermissionsAsync()) : permission;
}

export async function raiseAlert(alert: DeviceAlert): Promise<void> {
  const [identifier, title] =
    'threadId' in alert ? [alert.threadId, alert.title] : [alert.subjectId, alert.ref];
  await Notifications.scheduleNotificationAsync({
    // A later alert about the same record or chat takes the earlier one's place.
    identifier,
    content: { title, body: alert.text, data: { ...alert } },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Includes the tap that started the app. */
export function onAlertTapped(listener: (alert: DeviceAlert) => void): Unsubscribe {
  const deliver = (tap: Notifications.NotificationResponse | null): void => {
    if (!tap) return;
    Notifications.clearLastNotificationResponse();
    listener(tap.notification.request.content.data as unknown as DeviceAlert);
  };
  deliver(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  return () => subscription.remove();
}

export async function withdrawAlerts(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
}
