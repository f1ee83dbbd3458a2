import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteDialectConfig,
} from 'kysely';
import { LruMap } from 'toad-cache';
import { createPrivately } from '../data-folder.ts';
import type { Waits } from './connection.ts';

const CACHED_STATEMENTS = 500;

/** A deferred transaction that later writes fails at once when another process holds the lock. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Makes the migrator use one transaction, which is also its lock against other processes. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class ImmediateDialect extends SqliteDialect {
  constructor(private readonly config: SqliteDialectConfig) {
    super(config);
  }

  override createDriver(): ImmediateDriver {
    return new ImmediateDriver(this.config);
  }

  override createAdapter(): TransactionalAdapter {
    return new TransactionalAdapter();
  }
}

/** Kysely prepares every statement anew, which costs more than running most of them. */
function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new LruMap<Sqlite.Statement>(CACHED_STATEMENTS);
  return {
    prepare(text) {
      let statement = statements.get(text);
      if (!statement) statements.set(text, (statement = file.prepare(text)));
      return statement;
    },
    get inTransaction() {
      return file.inTransaction;
    },
    close: () => file.close(),
  };
}

export function sqliteDialect(path: string, waits: Waits): Dialect {
  if (path !== ':memory:') createPrivately(path);
  const database = new Sqlite(path, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Savepoints would otherwise spill their undo pages into temporary files.
  database.pragma('temp_store = MEMORY');
  // Decisions keep changing the same index pages, and a longer log copies each back fewer times.
  database.pragma('wal_autocheckpoint = 8000');
  // SQLite waits for a lock by stopping the whole process, so a server's writes do their waiting in `transact`.
  if (waits === 'limited') database.pragma('busy_timeout = 5');
  return new ImmediateDialect({ database: withStatementCache(database) });
}
