import type { AlertPermission, DeviceAlert } from './deviceAlerts';
import { createSignal } from '@/utils/signal';

export const MAY_ASK_UNPROMPTED = false;

const taps = createSignal<DeviceAlert>();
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

export async function raiseAlert(entry: DeviceAlert): Promise<void> {
  const [subject, title] = 'threadId' in entry ? [entry.threadId, entry.title] : [entry.subjectId, entry.ref];
  // The tag makes several open tabs show one alert.
  const alert = new Notification(title, { body: entry.text, tag: entry.id });
  shown.get(subject)?.close();
  shown.set(subject, alert);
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
