import { SHORT_FORM } from '@rqa/domain/short-form';
import type { AxiosRequestConfig } from 'axios';

import { toFailure } from './failure';
import { currentAccessToken, renewAccessToken, reportLostAccess } from './renewal';
import { exchange } from './transport';

/** A request as the signed-in admin. A 401 gets one refresh and one more try. Rejects with `ApiFailure`. */
export async function callApi<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  const send = (token: string): Promise<Answer> =>
    exchange({
      ...request,
      headers: { Prefer: SHORT_FORM, ...request.headers, Authorization: `Bearer ${token}` },
    });
  const giveUp = (error: unknown): never => {
    reportLostAccess(toFailure(error));
    throw error;
  };

  const token = await currentAccessToken();
  try {
    return await send(token);
  } catch (error) {
    if (toFailure(error).status !== 401) giveUp(error);
    return send(await renewAccessToken(token)).catch(giveUp);
  }
}

/** Parameters that are null or undefined are left out of the query. */
export function apiGet<Answer>(url: string, params?: object, signal?: AbortSignal): Promise<Answer> {
  return callApi({ url, params, signal });
}

/** `key` is the idempotency key that `useWrite` hands out. */
export function apiPost<Answer>(url: string, data: object, key?: string): Promise<Answer> {
  return callApi({ method: 'POST', url, data, headers: { 'Idempotency-Key': key } });
}

export function apiPatch<Answer>(url: string, data: object, key?: string): Promise<Answer> {
  return callApi({ method: 'PATCH', url, data, headers: { 'Idempotency-Key': key } });
}

/** A path whose inserted parts stay single segments, whatever a deep link put in them. */
export function apiPath(parts: TemplateStringsArray, ...segments: string[]): string {
  return String.raw(parts, ...segments.map(encodeURIComponent));
}
