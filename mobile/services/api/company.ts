import type { AccessReview, TimeZoneChoices } from '@rqa/domain/schemas/company';

import { apiGet, apiPost } from './client';

export function fetchTimeZones(signal: AbortSignal): Promise<TimeZoneChoices> {
  return apiGet('/company/time-zone', undefined, signal);
}

export function postTimeZone(timeZone: string, key: string): Promise<unknown> {
  return apiPost('/company/time-zone', { timeZone }, key);
}

export function fetchAccessReview(signal: AbortSignal): Promise<AccessReview> {
  return apiGet('/company/access', undefined, signal);
}

export function postAccessConfirmation(restoredAt: number | null, key: string): Promise<unknown> {
  return apiPost('/company/access/confirm', { restoredAt }, key);
}
