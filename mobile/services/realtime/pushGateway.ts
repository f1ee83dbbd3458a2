import { ALERT_CATEGORIES, type AlertCategory } from '@rqa/domain/alerts';
import type { InboxEntry } from '@rqa/domain/schemas/overview';

import {
  prepareAlerts,
  raiseAlert,
  readAlertPermission,
  type AlertPermission,
  type DeviceAlert,
} from '@/services/device/deviceAlerts';
import type { Unsubscribe } from '@/utils/signal';
import { onServerEvent } from './socket';

export interface PushGateway {
  /** Asks for the permission to show alerts. Without it, notifications are still received. */
  register(): Promise<AlertPermission>;
  /** The handler gets every notification, whether or not it raises an alert. */
  onReceive(handler: (entry: InboxEntry) => void): Unsubscribe;
  /** The categories that raise an alert. */
  setCategories(categories: readonly AlertCategory[]): void;
}

/** The inbox or the list of chats has the news too, so an alert that the device refuses loses nothing. */
export function raiseAlertIfAllowed(alert: DeviceAlert): void {
  readAlertPermission()
    .then((permission) => (permission === 'granted' ? raiseAlert(alert) : undefined))
    .catch(() => undefined);
}

/** Fed by the app's own socket, with no vendor, so it receives nothing while the app is closed. */
export function createLocalPushGateway(): PushGateway {
  let alerting: readonly AlertCategory[] = ALERT_CATEGORIES;
  const handlers = new Set<(entry: InboxEntry) => void>();
  let stopListening: Unsubscribe | null = null;

  const receive = (entry: InboxEntry): void => {
    handlers.forEach((handler) => handler(entry));
    if (alerting.includes(entry.category)) raiseAlertIfAllowed(entry);
  };

  return {
    register: prepareAlerts,
    onReceive(handler) {
      handlers.add(handler);
      stopListening ??= onServerEvent('notification:new', receive);
      return () => {
        handlers.delete(handler);
        if (handlers.size > 0) return;
        stopListening?.();
        stopListening = null;
      };
    },
    setCategories(categories) {
      alerting = categories;
    },
  };
}

export const pushGateway: PushGateway = createLocalPushGateway();
