import type { CompiledQuery, QueryResult } from 'kysely';
import { LruMap } from 'toad-cache';
import { isPostgres, type Db } from './connection.ts';
import { withoutAnswer } from './postgres-driver.ts';

const MOST_SHAPES = 100;

/** Stands for an argument while a query is being built. */
class Slot {
  constructor(readonly name: string) {}
}

type Build<Args, Row> = (db: Db, args: Args) => { compile: (db: Db) => CompiledQuery<Row> };

function binder<Args extends object, Row>(
  build: Build<Args, Row>,
): (db: Db, args: Args) => CompiledQuery<Row> {
  const built = new Map<string, CompiledQuery<Row>>();
  return (db, args) => {
    const values = args as Record<string, unknown>;
    const names = Object.keys(values).filter((name) => values[name] !== undefined);
    const given = `${isPostgres(db)} ${names.join()}`;
    let compiled = built.get(given);
    if (!compiled) {
      const slots = Object.fromEntries(names.map((name) => [name, new Slot(name)]));
      built.set(given, (compiled = build(db, slots as Args).compile(db)));
    }
    const { query, queryId, sql } = compiled;
    const parameters = compiled.parameters.map((each) => (each instanceof Slot ? values[each.name] : each));
    return { query, queryId, sql, parameters };
  };
}

/**
 * For the queries that most requests run. Kysely takes longer to build one than the database takes to answer it, so
 * it is built once for each set of arguments given, undefined counting as not given. `build` gets stand-ins: it may
 * bind an argument or ask whether it is there, but cannot look at its value.
 */
export function prepared<Args extends object, Row>(
  build: Build<Args, Row>,
): (db: Db, args: Args) => Promise<QueryResult<Row>> {
  const bind = binder(build);
  return (db, args) => db.executeQuery(bind(db, args));
}

/** A prepared write that is not waited for inside a transaction: a later statement, or the commit, may report its failure. */
export function preparedWrite<Args extends object>(
  build: Build<Args, unknown>,
): (db: Db, args: Args) => Promise<unknown> {
  const bind = binder(build);
  return (db, args) => db.executeQuery(withoutAnswer(bind(db, args)));
}

/** For a prepared query whose text depends on some values, such as a sort or a limit. `Shape` must be plain JSON. */
export function perShape<Shape, Query>(make: (shape: Shape) => Query): (shape: Shape) => Query {
  const made = new LruMap<Query>(MOST_SHAPES);
  return (shape) => {
    const key = JSON.stringify(shape);
    let query = made.get(key);
    if (!query) made.set(key, (query = make(shape)));
    return query;
  };
}
