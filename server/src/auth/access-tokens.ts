import type { AdminRole } from '@rqa/domain/roles';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../core/context.ts';
import { MINUTE } from '../core/durations.ts';
import { signInRequired } from '../core/errors.ts';

const LIFETIME = 10 * MINUTE;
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

export async function signInIdOf({ secret, now }: Context, accessToken: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, secret, {
      algorithms: ['HS256'],
      typ: TOKEN_TYPE,
      currentDate: new Date(now()),
    });
    return payload.sid;
  } catch {
    throw signInRequired();
  }
}
