import type { TokenPair } from '@rqa/domain/schemas/auth';
import type { Context } from '../core/context.ts';
import { DAY } from '../core/durations.ts';
import { accessDisabled, Refusal, signInRequired } from '../core/errors.ts';
import { newId, randomToken, sha256 } from '../core/ids.ts';
import { write, type Writing } from '../core/write.ts';
import { lockRows } from '../db/expressions.ts';
import type { Tables } from '../db/tables/index.ts';
import type { AdminRow } from '../db/tables/people.ts';
import { cutSockets, ROOMS } from '../realtime/hub.ts';
import { signAccessToken } from './access-tokens.ts';

const REFRESH_LIFETIME = 30 * DAY;

async function issueTokens(
  tx: Writing<Context>,
  admin: Pick<AdminRow, 'id' | 'role'>,
  signInId: string,
  parentHash: string | null,
): Promise<TokenPair> {
  const refreshToken = randomToken();
  await tx.db
    .insertInto('refreshTokens')
    .values({ hash: sha256(refreshToken), signInId, parentHash, expiresAt: tx.now() + REFRESH_LIFETIME })
    .execute();
  return { accessToken: await signAccessToken(tx, admin, signInId), refreshToken };
}

export async function startSignIn(
  tx: Writing<Context>,
  admin: Pick<AdminRow, 'id' | 'role'>,
): Promise<TokenPair> {
  const id = newId();
  await tx.db
    .insertInto('signIns')
    .values({ id, adminId: admin.id, lastUsedHash: null, expiresAt: tx.now() + REFRESH_LIFETIME })
    .execute();
  return issueTokens(tx, admin, id, null);
}

/** Ends one device's sign-in, or all of an admin's, with their tokens and sockets. */
async function endSignIns(
  tx: Writing<Context>,
  which: { id: string } | { adminId: string },
  exceptId = '',
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('signIns')
    .where((row) => row.and(which))
    .where('id', '!=', exceptId)
    .returning('id')
    .execute();
  tx.afterCommit(() => ended.forEach(({ id }) => cutSockets(tx.hub, ROOMS.signIn(id))));
}

/** A code that is still in the mailbox would let a lost phone straight back in, so it is spent too. */
export async function endAllSignIns(tx: Writing<Context>, adminId: string, exceptId = ''): Promise<void> {
  await endSignIns(tx, { adminId }, exceptId);
  await tx.db.updateTable('signInCodes').set({ guessesLeft: 0 }).where('adminId', '=', adminId).execute();
}

/**
 * A deactivated admin's sign-ins open nothing. Their rows stay only so that her devices are told "Access disabled",
 * and must go before the account works again.
 */
export async function endSignInsOnReactivation(
  tx: Writing<Context>,
  before: AdminRow,
  after: AdminRow,
): Promise<void> {
  if (!before.active && after.active) await endAllSignIns(tx, after.id);
}

function findToken({ db, now }: Context, refreshToken: string): Promise<Tables['refreshTokens'] | undefined> {
  return db
    .selectFrom('refreshTokens')
    .selectAll()
    .where('hash', '=', sha256(refreshToken))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
}

/** A restore removes every token, so it is the reason for as long as one from before it could have lasted. */
function unknownTokenRefusal({ company: { restoredAt }, now }: Context): Refusal {
  const restored = restoredAt !== null && now() < restoredAt + REFRESH_LIFETIME;
  return restored
    ? new Refusal(401, 'restored', 'The server was restored from a backup. Sign in again.')
    : signInRequired();
}

/**
 * Two kinds of token are valid: the one used last, whose reply may have been lost, and its successors.
 * Any other means that two parties hold this sign-in's tokens, so it is ended.
 */
export async function rotateTokens(context: Context, refreshToken: string): Promise<TokenPair> {
  const tokens = await write(context, async (tx) => {
    const token = await findToken(tx, refreshToken);
    if (!token) throw unknownTokenRefusal(tx);
    const signIn = await tx.db
      .selectFrom('signIns')
      .selectAll()
      .where('id', '=', token.signInId)
      .$call(lockRows(tx.db))
      .executeTakeFirst();
    if (!signIn) return null;
    if (signIn.lastUsedHash !== token.hash && signIn.lastUsedHash !== token.parentHash) {
      await endSignIns(tx, { id: signIn.id });
      return null;
    }

    const admin = await tx.db
      .selectFrom('admins')
      .select(['id', 'role', 'active'])
      .where('id', '=', signIn.adminId)
      .executeTakeFirstOrThrow();
    if (!admin.active) throw accessDisabled();
    await tx.db
      .updateTable('signIns')
      .set({ lastUsedHash: token.hash, expiresAt: tx.now() + REFRESH_LIFETIME })
      .where('id', '=', signIn.id)
      .execute();
    return issueTokens(tx, admin, signIn.id, token.hash);
  });
  if (!tokens) throw signInRequired();
  return tokens;
}

export function signOutDevice(context: Context, refreshToken: string): Promise<void> {
  return write(context, async (tx) => {
    const token = await findToken(tx, refreshToken);
    if (token) await endSignIns(tx, { id: token.signInId });
  });
}

export function forgetOldSignIns(context: Context): Promise<void> {
  return write(context, async (tx) => {
    await tx.db.deleteFrom('refreshTokens').where('expiresAt', '<=', tx.now()).execute();
    const lapsed = await tx.db
      .selectFrom('signIns')
      .select('id')
      .where('expiresAt', '<=', tx.now())
      .execute();
    for (const signIn of lapsed) await endSignIns(tx, signIn);
  });
}
