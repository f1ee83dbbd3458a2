import { create, isCancel, type AxiosRequestConfig } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/config/network';
import { reportReachable } from '@/services/realtime/connectivity';
import { serverAddress } from '@/services/storage/serverAddress';

import { offlineFailure, toFailure } from './failure';

/** The one axios instance. It uses XHR, since a phone's `fetch` cannot upload a file by its URI. */
export const http = create({ adapter: 'xhr', timeout: REQUEST_TIMEOUT_MS });

/** One request as given, with no token added. Its outcome also tells whether the server is in reach. */
export async function exchange<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  try {
    const { data, headers } = await http.request<Answer>({ baseURL: serverAddress(), ...request });
    // A Wi-Fi sign-in page answers any request with 200 and its own HTML.
    const type = String(headers['content-type']);
    if (request.responseType ? type.includes('text/html') : !type.includes('json')) throw offlineFailure();
    reportReachable(true);
    return data;
  } catch (error) {
    const failure = toFailure(error);
    if (!isCancel(error)) reportReachable(failure.kind !== 'offline');
    throw failure;
  }
}
