import type { CodeReceipt, Profile, TokenPair } from '@rqa/domain/schemas/auth';
import { localZone } from '@rqa/domain/time-zones';

import { HEALTH_TIMEOUT_MS } from '@/config/network';

import { apiGet, apiPost } from './client';
import { exchange } from './transport';

export function requestCode(email: string): Promise<CodeReceipt> {
  return exchange({ method: 'POST', url: '/auth/request-code', data: { email } });
}

export function verifyCode(email: string, code: string): Promise<TokenPair> {
  return exchange({ method: 'POST', url: '/auth/verify', data: { email, code, timeZone: localZone() } });
}

export function revokeSignIn(refreshToken: string): Promise<unknown> {
  return exchange({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } });
}

export function signOutElsewhere(): Promise<unknown> {
  return apiPost('/me/sign-out-elsewhere', {});
}

export function fetchOwnProfile(): Promise<Profile> {
  return apiGet('/me');
}

export function fetchHealth(): Promise<unknown> {
  return exchange({ url: '/health', timeout: HEALTH_TIMEOUT_MS });
}
