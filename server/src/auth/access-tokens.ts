import type { AdminRole } from '@rqa/domain/roles';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { signInRequired } from '../core/errors.ts';

const LIFETIME = 10 * MINUTE;
const CACHE_SIZE = 2000;
// Sets these tokens apart from anything else signed with the same secret.
const TOKEN_TYPE = 'at+jwt';

/** The role is there for the app to show or hide screens; the server reads it from the database. */
export function signAccessToken(
  { secret, now }: Context,
  admin: { id: string; role: AdminRole },
  signInId: string,
): Promise<string> {
  return new SignJWT({ role: admin.role, sid: signInId })
    .setProtectedHeader({ alg: 'HS256', typ: TOKEN_TYPE })
    .setSubject(admin.id)
    .setIssuedAt(new Date(now()))
    .setExpirationTime(new Date(now() + LIFETIME))
    .sign(secret);
}

interface Claims {
  sid: string;
  exp: number;
}

/** Caches verified tokens, since each signature check costs a trip to the thread pool. */
const verifiedBySecret = new WeakMap<Uint8Array, Map<string, Claims>>();

async function verifiedClaims({ secret, now }: Context, accessToken: string): Promise<Claims> {
  const verified = verifiedBySecret.get(secret) ?? new Map<string, Claims>();
  const known = verified.get(accessToken);
  if (known) return known;

  const rules = { algorithms: ['HS256'], typ: TOKEN_TYPE, currentDate: new Date(now()) };
  const { payload } = await jwtVerify<Claims>(accessToken, secret, rules).catch(() =>
    Promise.reject(signInRequired()),
  );
  if (verified.size >= CACHE_SIZE) verified.clear();
  verifiedBySecret.set(secret, verified.set(accessToken, payload));
  return payload;
}

export async function signInIdOf(context: Context, accessToken: string): Promise<string> {
  const { sid, exp } = await verifiedClaims(context, accessToken);
  if (context.now() >= exp * 1000) throw signInRequired();
  return sid;
}
