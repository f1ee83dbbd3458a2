import type { CompiledQuery, QueryResult } from 'kysely';
import { isPostgres, type Db } from './connection.ts';

/** Stands for an argument while a query is being built. */
class Slot {
  constructor(readonly name: string) {}
}

/**
 * For the queries that most requests run. Kysely takes longer to build one than the database takes to answer it, so
 * it is built once for each set of arguments given, undefined counting as not given. `build` gets stand-ins: it may
 * bind an argument or ask whether it is there, but cannot look at its value.
 */
export function reusable<Args extends object, Row>(
  build: (db: Db, args: Args) => { compile: (db: Db) => CompiledQuery<Row> },
): (db: Db, args: Args) => Promise<QueryResult<Row>> {
  const built = new Map<string, CompiledQuery<Row>>();
  return (db, args) => {
    const values = args as Record<string, unknown>;
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const shape = `${isPostgres(db)} ${names.join()}`;
    let query = built.get(shape);
    if (!query) {
      query = build(db, Object.fromEntries(names.map((name) => [name, new Slot(name)])) as Args).compile(db);
      built.set(shape, query);
    }
    const parameters = query.parameters.map((each) => (each instanceof Slot ? values[each.name] : each));
    return db.executeQuery({ ...query, parameters });
  };
}
