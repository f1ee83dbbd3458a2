import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import { LruMap } from 'toad-cache';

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

/** Has `all` build its rows from arrays, which takes half the time of better-sqlite3's own objects. */
function withQuickRows(statement: Sqlite.Statement): Sqlite.Statement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  const arrays = statement.raw().all.bind(statement) as (...values: unknown[]) => unknown[][];
  statement.all = (...values) =>
    arrays(...values).map((cells) => {
      const row = { ...blank };
      for (let index = 0; index < names.length; index++) row[names[index] as string] = cells[index];
      return row;
    });
  return statement;
}

/** Kysely prepares every statement anew, which costs more than running most of them. */
function cacheStatements(file: Sqlite.Database): void {
  const prepare = file.prepare.bind(file);
  const statements = new LruMap<Sqlite.Statement>(CACHED_STATEMENTS);
  file.prepare = ((text: string) => {
    let statement = statements.get(text);
    if (!statement) statements.set(text, (statement = withQuickRows(prepare(text))));
    return statement;
  }) as typeof file.prepare;
}

export function sqliteDialect(path: string): Dialect {
  const database = new Sqlite(path, { timeout: 10_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Savepoints would otherwise spill their undo pages into temporary files.
  database.pragma('temp_store = MEMORY');
  // Decisions keep changing the same index pages, and a longer log copies each back fewer times.
  database.pragma('wal_autocheckpoint = 8000');
  cacheStatements(database);

  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
  });
}
