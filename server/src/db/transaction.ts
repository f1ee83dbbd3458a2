import type { Db } from './connection.ts';

/** Runs `work` atomically, and resolves once it is on disk. */
export function transact<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().execute(work);
}
