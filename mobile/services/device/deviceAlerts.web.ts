import type { InboxEntry } from '@rqa/domain/schemas/overview';

import type { AlertPermission } from './deviceAlerts';
import { createSignal } from '@/utils/signal';

export const MAY_ASK_UNPROMPTED = false;

const taps = createSignal<InboxEntry>();
const shown = new Map<string, Notification>();

export async function readAlertPermission(): Promise<AlertPermission> {
  // Safari on iPhone has no Notification, and Chrome on Android shows one only from a service worker.
  if (typeof Notification === 'undefined' || navigator.userAgent.includes('Android')) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export async function prepareAlerts(): Promise<AlertPermission> {
  if ((await readAlertPermission()) === 'unasked') await Notification.requestPermission();
  return readAlertPermission();
}

export async function raiseAlert(entry: InboxEntry): Promise<void> {
  // The tag makes several open tabs show one alert.
  const alert = new Notification(entry.ref, { body: entry.text, tag: entry.id });
  shown.get(entry.subjectId)?.close();
  shown.set(entry.subjectId, alert);
  alert.onclick = () => {
    window.focus();
    alert.close();
    taps.send(entry);
  };
}

export const onAlertTapped = taps.listen;

export async function withdrawAlerts(): Promise<void> {
  shown.forEach((alert) => alert.close());
  shown.clear();
}
