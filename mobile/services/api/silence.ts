import { isAxiosError } from 'axios';

import { SILENCE_AFTER_CHECK_MS, SILENCE_BEFORE_CHECK_MS } from '@/config/network';
import { checkServer, isServerReachable, reportReachable } from '@/services/realtime/connectivity';
import type { Unsubscribe } from '@/utils/signal';

import { http } from './transport';

/**
 * Reports a link that takes requests and answers none, long before they time out. The health check tells such a
 * link from one slow request, which is left to finish.
 */
export function watchForSilence(): Unsubscribe {
  let waiting = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const giveUp = (): void => {
    timer = undefined;
    reportReachable(false);
  };
  const check = (): void => {
    timer = isServerReachable() ? setTimeout(giveUp, SILENCE_AFTER_CHECK_MS) : undefined;
    if (timer) checkServer();
  };
  const heard = (): void => {
    clearTimeout(timer);
    timer = waiting > 0 ? setTimeout(check, SILENCE_BEFORE_CHECK_MS) : undefined;
  };

  const onRequest = http.interceptors.request.use((request) => {
    waiting += 1;
    timer ??= setTimeout(check, SILENCE_BEFORE_CHECK_MS);
    // A file can fill the link for a long time, so its progress counts as an answer.
    for (const direction of ['onUploadProgress', 'onDownloadProgress'] as const) {
      const onProgress = request[direction];
      if (!onProgress) continue;
      request[direction] = (progress) => {
        heard();
        onProgress(progress);
      };
    }
    return request;
  });
  const onResponse = http.interceptors.response.use(
    (response) => {
      waiting -= 1;
      heard();
      return response;
    },
    (error: unknown) => {
      waiting -= 1;
      if (isAxiosError(error) && error.response) heard();
      throw error;
    },
  );

  return () => {
    http.interceptors.request.eject(onRequest);
    http.interceptors.response.eject(onResponse);
    clearTimeout(timer);
  };
}
