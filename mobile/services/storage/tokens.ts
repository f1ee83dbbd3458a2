import type { AdminRole } from '@rqa/domain/roles';
import type { AccessClaims, TokenPair } from '@rqa/domain/schemas/auth';
import { jwtDecode } from 'jwt-decode';

import { onStoredByOtherTab } from './otherTabs';
import { readSecret, writeSecret } from './secrets';
import type { Unsubscribe } from '@/utils/signal';

// Both tokens are one secret, so that a kill between two writes cannot leave half a pair.
const TOKENS_SECRET = 'rqa.tokens';

export interface Claims {
  adminId: string;
  signInId: string;
  role: AdminRole;
  expiresAt: number;
}

export function claimsOf(accessToken: string): Claims {
  const { sub, sid, role, exp } = jwtDecode<AccessClaims>(accessToken);
  return { adminId: sub, signInId: sid, role, expiresAt: exp * 1000 };
}

export async function readTokens(): Promise<TokenPair | null> {
  const text = await readSecret(TOKENS_SECRET);
  return text === null ? null : (JSON.parse(text) as TokenPair);
}

export function writeTokens(tokens: TokenPair | null): Promise<void> {
  return writeSecret(TOKENS_SECRET, tokens && JSON.stringify(tokens));
}

export function onTokensChangedElsewhere(listener: () => void): Unsubscribe {
  return onStoredByOtherTab((key) => {
    if (key === TOKENS_SECRET) listener();
  });
}
