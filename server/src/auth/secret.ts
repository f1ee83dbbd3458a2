import { randomToken } from '../core/ids.ts';
import type { Db } from '../db/connection.ts';

/** Generated on first use and stored in the database, so that all servers share it and there is no default. */
export async function loadSigningSecret(db: Db): Promise<Uint8Array> {
  await db
    .insertInto('secrets')
    .values({ name: 'signing', value: randomToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirstOrThrow();
  return Buffer.from(value, 'base64url');
}
