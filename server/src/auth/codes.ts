import { createHmac, randomInt } from 'node:crypto';
import type { MailDelivery, TokenPair } from '@rqa/domain/schemas/auth';
import { WORDING } from '@rqa/domain/wording';
import { adoptDeviceZone } from '../company/time-zone.ts';
import { callAs, type Context } from '../core/context.ts';
import { DAY, HOUR, MINUTE } from '../core/durations.ts';
import { accessDisabled, invalidFields, Refusal, tooFast } from '../core/errors.ts';
import { newId } from '../core/ids.ts';
import { write, type Writing } from '../core/write.ts';
import { lockRows } from '../db/expressions.ts';
import type { Tables } from '../db/tables/index.ts';
import type { AdminRow } from '../db/tables/people.ts';
import { startSignIn } from './sign-ins.ts';

const CODE_LIFETIME = 10 * MINUTE;
const GUESSES_PER_CODE = 5;

/** Each rate limit is per e-mail and IP address, so that a stranger elsewhere cannot easily use it up. */
const RATE_LIMITS = {
  signInCodes: { each: 10, period: HOUR, message: 'Too many codes were asked for. Try again in an hour.' },
  wrongGuesses: { each: 20, period: DAY, message: 'Too many wrong codes were tried. Try again tomorrow.' },
};
const ALL_ADDRESSES_FACTOR = 5;

/** An HMAC, because a plain hash of six digits is easy to brute-force. */
function hashCode({ secret }: Context, adminId: string, code: string): string {
  return createHmac('sha256', secret).update(`code:${adminId}:${code}`).digest('base64url');
}

/** The row lock serializes concurrent guesses and requests, so each one is counted. */
async function lockAdmin({ db }: Writing<Context>, email: string): Promise<AdminRow> {
  const admin = await db
    .selectFrom('admins')
    .selectAll()
    .where('email', '=', email)
    .$call(lockRows(db))
    .executeTakeFirst();
  if (!admin) throw new Refusal(404, 'unknown', WORDING.unknownAdmin);
  if (!admin.active) throw accessDisabled();
  return admin;
}

async function checkRateLimit(
  { db, now }: Context,
  table: keyof typeof RATE_LIMITS,
  adminId: string,
  address: string,
): Promise<void> {
  const { each, period, message } = RATE_LIMITS[table];
  const recent = await db
    .selectFrom(table)
    .select('address')
    .where('adminId', '=', adminId)
    .where('createdAt', '>', now() - period)
    .execute();
  const fromHere = recent.filter((row) => row.address === address);
  if (fromHere.length >= each || recent.length >= each * ALL_ADDRESSES_FACTOR) throw tooFast(message);
}

function latestCode({ db }: Context, adminId: string): Promise<Tables['signInCodes'] | undefined> {
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('adminId', '=', adminId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function sendSignInCode(
  context: Context,
  email: string,
  address: string,
): Promise<MailDelivery> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const key = await write(context, async (tx) => {
    const { id: adminId } = await lockAdmin(tx, email);
    await checkRateLimit(tx, 'signInCodes', adminId, address);
    const number = ((await latestCode(tx, adminId))?.number ?? 0) + 1;
    const hash = hashCode(tx, adminId, code);
    await tx.db
      .insertInto('signInCodes')
      .values({ adminId, number, hash, address, guessesLeft: GUESSES_PER_CODE, createdAt: tx.now() })
      .execute();
    return { adminId, number };
  });

  try {
    return await context.mailer({
      to: email,
      subject: 'Your sign-in code',
      text: `Your code for Retail Quotation Admin is ${code}\n\nIt works once, within ten minutes. If you did not ask for it, ignore this e-mail.\n`,
      printed: `Sign-in code for ${email}: ${code}`,
    });
  } catch (error) {
    // A code that was never sent neither cancels the one before it nor counts against the rate limit.
    await write(context, ({ db }) =>
      db
        .deleteFrom('signInCodes')
        .where((row) => row.and(key))
        .execute(),
    );
    throw error;
  }
}

export async function signInWithCode(
  context: Context,
  { email, code, timeZone }: { email: string; code: string; timeZone?: string | undefined },
  address: string,
): Promise<TokenPair> {
  const tokens = await write(context, async (tx) => {
    const admin = await lockAdmin(tx, email);
    await checkRateLimit(tx, 'wrongGuesses', admin.id, address);
    const issued = await latestCode(tx, admin.id);
    if (!issued || issued.guessesLeft === 0 || tx.now() >= issued.createdAt + CODE_LIFETIME) {
      throw invalidFields({ code: 'This code is no longer valid. Ask for a new one.' });
    }

    const isRight = issued.hash === hashCode(tx, admin.id, code);
    await tx.db
      .updateTable('signInCodes')
      .set({ guessesLeft: isRight ? 0 : issued.guessesLeft - 1 })
      .where((row) => row.and({ adminId: admin.id, number: issued.number }))
      .execute();
    if (isRight) {
      await adoptDeviceZone({ ...tx, ...callAs(tx, { ...admin, kind: 'admin', signInId: '' }) }, timeZone);
      return startSignIn(tx, admin);
    }

    await tx.db
      .insertInto('wrongGuesses')
      .values({ id: newId(), adminId: admin.id, address, createdAt: tx.now() })
      .execute();
    return null;
  });
  // Refused only after the commit, or the guess would not be counted.
  if (!tokens) throw invalidFields({ code: 'That code is not right' });
  return tokens;
}

export function forgetOldCodes(context: Context): Promise<void> {
  return write(context, async ({ db, now }) => {
    for (const table of ['signInCodes', 'wrongGuesses'] as const) {
      await db
        .deleteFrom(table)
        .where('createdAt', '<=', now() - RATE_LIMITS[table].period)
        .execute();
    }
  });
}
