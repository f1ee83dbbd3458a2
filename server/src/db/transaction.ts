import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import { isPostgres, type Db } from './connection.ts';
import { isBusy, writeTimeout } from './faults.ts';
import { POOL_SIZE } from './postgres.ts';

/** How long a write waits for its turn: for SQLite's lock, or for a PostgreSQL connection. */
const TURN_LIMIT_MS = 10_000;
const LOCK_RETRY_MS = 50;
/** Writes that wait for a row lock hold their connections, so some are kept back for reads. */
const CONNECTIONS_FOR_READS = 4;

const MOST_PER_COMMIT = 32;
const SAVEPOINT = CompiledQuery.raw('savepoint one_write');
const ROLL_BACK = CompiledQuery.raw('rollback to one_write');
const RELEASE = CompiledQuery.raw('release one_write');

interface QueuedWrite {
  deadline: number;
  work: (trx: Db) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** A connection has a queue for as long as it is being drained. */
const queues = new WeakMap<Db, QueuedWrite[]>();

/** Runs one write so that its failure undoes only itself. Returns a function that settles its promise. */
async function attempt(trx: Db, { work, resolve, reject }: QueuedWrite): Promise<() => void> {
  const run = (statement: CompiledQuery): Promise<unknown> => trx.executeQuery(statement);
  await run(SAVEPOINT);
  const settle = await work(trx).then(
    (result) => () => resolve(result),
    async (error: unknown) => {
      // After a full disk or an I/O error SQLite has dropped the whole transaction, so all its writes fail.
      await run(ROLL_BACK).catch(() => Promise.reject(error));
      return () => reject(error);
    },
  );
  await run(RELEASE);
  return settle;
}

/** Waits while more writes keep arriving, so that they share the commit. A single write does not wait for a timer. */
async function gather(queue: QueuedWrite[]): Promise<void> {
  for (let waiting = 0; waiting < queue.length && queue.length < MOST_PER_COMMIT;) {
    waiting = queue.length;
    // A request takes two turns of the event loop to get here: one to be read, one to check its caller.
    await nextTurn();
    await nextTurn();
  }
}

async function drain(db: Db, queue: QueuedWrite[]): Promise<void> {
  while (queue.length > 0) {
    await gather(queue);
    const batch = queue.splice(0, MOST_PER_COMMIT);
    const outcomes: (() => void)[] = [];
    let begun = false;
    try {
      await db.transaction().execute(async (trx) => {
        begun = true;
        for (const queued of batch) outcomes.push(await attempt(trx, queued));
      });
      for (const settle of outcomes) settle();
    } catch (error) {
      const lockedOut = !begun && isBusy(error);
      const waiting = batch.filter(({ deadline }) => lockedOut && performance.now() < deadline);
      for (const queued of batch) if (!waiting.includes(queued)) queued.reject(error);
      queue.unshift(...waiting);
      if (lockedOut) await pause(LOCK_RETRY_MS);
    }
  }
  queues.delete(db);
}

const postgresTurns = new WeakMap<Db, LimitFunction>();

function transactInTurn<Result>(
  db: Db,
  work: (trx: Db) => Promise<Result>,
  deadline: number,
): Promise<Result> {
  const inTurn = postgresTurns.get(db) ?? pLimit(POOL_SIZE - CONNECTIONS_FOR_READS);
  postgresTurns.set(db, inTurn);
  return inTurn(() => {
    if (performance.now() > deadline) throw writeTimeout();
    return db.transaction().execute(work);
  });
}

/**
 * Runs `work` atomically, and resolves once it is on disk. SQLite stops the whole process while it waits for
 * the disk, so there writes that arrive together run one after another and share a commit.
 */
export function transact<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + TURN_LIMIT_MS;
  if (isPostgres(db)) return transactInTurn(db, work, deadline);
  return new Promise((resolve, reject) => {
    const queue = queues.get(db) ?? [];
    queue.push({ deadline, work, resolve: (result) => resolve(result as Result), reject });
    if (queues.has(db)) return;
    queues.set(db, queue);
    void drain(db, queue);
  });
}
