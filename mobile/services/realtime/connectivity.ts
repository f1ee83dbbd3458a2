import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { backoffMs } from '@/config/network';

import { createSignal, type Unsubscribe } from '@/utils/signal';

/**
 * "Online" means that our server answers. The radio, the socket and failed requests are only hints:
 * while it is away, a health check repeats until it is back.
 */
let reachable = true;
let attempt = 0;
let nextCheck: ReturnType<typeof setTimeout> | undefined;
let askServer: (() => Promise<unknown>) | null = null;
const changes = createSignal<boolean>();

export const onReachabilityChange = changes.listen;

export function isServerReachable(): boolean {
  return reachable;
}

export function reportReachable(answered: boolean): void {
  if (answered) {
    attempt = 0;
    cancelCheck();
  } else if (askServer) {
    nextCheck ??= setTimeout(checkServer, backoffMs(attempt++));
  }
  if (answered === reachable) return;
  reachable = answered;
  changes.send(answered);
}

export function checkServer(): void {
  cancelCheck();
  askServer?.().then(
    () => reportReachable(true),
    () => reportReachable(false),
  );
}

function cancelCheck(): void {
  clearTimeout(nextCheck);
  nextCheck = undefined;
}

export function watchConnectivity(healthCheck: () => Promise<unknown>): Unsubscribe {
  askServer = healthCheck;
  if (!reachable) checkServer();
  // NetInfo's own probe would call a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopRadio = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) reportReachable(false);
    else if (!reachable) checkServer();
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') checkServer();
  });
  return () => {
    stopRadio();
    foreground.remove();
    cancelCheck();
    askServer = null;
  };
}
