import type { TokenPair } from '@rqa/domain/schemas/auth';

import { TOKEN_MARGIN_MS } from '@/config/network';
import { oneTabAtATime } from '@/services/storage/otherTabs';
import { createSignal } from '@/utils/signal';
import { claimsOf, readTokens, writeTokens, type Claims } from '@/services/storage/tokens';

import { ApiFailure, toFailure } from './failure';
import { exchange } from './transport';

export type AccessLoss = 'expired' | 'disabled' | 'restored';

export const accessLost = createSignal<AccessLoss>();
export const accessRenewed = createSignal<Claims>();

let renewal: Promise<string> | null = null;

function signedOutFailure(): ApiFailure {
  return new ApiFailure({ kind: 'refused', status: 401, code: 'signed_out', message: 'Sign in again.' });
}

export async function currentAccessToken(): Promise<string> {
  const tokens = await readTokens();
  if (!tokens) throw signedOutFailure();
  return tokens.accessToken;
}

/** For the socket, whose handshake cannot be repeated as cheaply as a request. */
export async function freshAccessToken(): Promise<string> {
  const token = await currentAccessToken();
  return claimsOf(token).expiresAt - Date.now() > TOKEN_MARGIN_MS ? token : renewAccessToken(token);
}

/** A token in place of `spent`. Callers that ask together, in any tab, share one refresh. */
export function renewAccessToken(spent: string): Promise<string> {
  renewal ??= oneTabAtATime('rqa-refresh', () => rotate(spent)).finally(() => {
    renewal = null;
  });
  return renewal;
}

async function rotate(spent: string): Promise<string> {
  const held = await readTokens();
  if (!held) throw signedOutFailure();
  if (held.accessToken !== spent) return held.accessToken;

  const { refreshToken } = held;
  const outcome = await exchange<TokenPair>({
    method: 'POST',
    url: '/auth/refresh',
    data: { refreshToken },
  }).catch(toFailure);
  // A sign-out, or another tab's refresh, during the wait makes this answer out of date.
  if ((await readTokens())?.refreshToken !== refreshToken) return currentAccessToken();

  if (outcome instanceof ApiFailure) {
    reportLostAccess(outcome);
    throw outcome;
  }
  await writeTokens(outcome);
  accessRenewed.send(claimsOf(outcome.accessToken));
  return outcome.accessToken;
}

/** Only the server's own refusal ends a sign-in; a network failure or a 5xx never does. */
export function reportLostAccess({ kind, status, code }: ApiFailure): void {
  if (kind !== 'refused') return;
  if (code === 'disabled' || code === 'restored') accessLost.send(code);
  else if (status === 401) accessLost.send('expired');
}
