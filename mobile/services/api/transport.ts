import { create, isCancel, type AxiosRequestConfig } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/config/network';
import { reportReachable } from '@/services/realtime/connectivity';
import { serverAddress } from '@/services/storage/serverAddress';

import { toFailure } from './failure';

/** The one axios instance. It uses XHR, since a phone's `fetch` cannot upload a file by its URI. */
export const http = create({ adapter: 'xhr', timeout: REQUEST_TIMEOUT_MS });

/** One request as given, with no token added. Its outcome also tells whether the server is in reach. */
export async function exchange<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  try {
    const { data } = await http.request<Answer>({ baseURL: serverAddress(), ...request });
    reportReachable(true);
    return data;
  } catch (error) {
    const failure = toFailure(error);
    if (!isCancel(error)) reportReachable(failure.kind !== 'offline');
    throw failure;
  }
}
