import type { Unsubscribe } from '@/utils/signal';

import type { TabChannel } from './otherTabs';

export function onStoredByOtherTab(listener: (key: string, text: string | null) => void): Unsubscribe {
  const relay = ({ key, newValue }: StorageEvent): void => {
    if (key !== null) listener(key, newValue);
  };
  window.addEventListener('storage', relay);
  return () => window.removeEventListener('storage', relay);
}

export async function oneTabAtATime<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  // Browsers offer locks to HTTPS and localhost only, and the app is also tried over a plain local network.
  return window.isSecureContext ? await navigator.locks.request(name, work) : work();
}

export function openTabChannel<Message>(name: string): TabChannel<Message> {
  const channel = new BroadcastChannel(name);
  return {
    send: (message) => channel.postMessage(message),
    listen(listener) {
      const relay = ({ data }: MessageEvent<Message>): void => listener(data);
      channel.addEventListener('message', relay);
      return () => channel.removeEventListener('message', relay);
    },
  };
}
