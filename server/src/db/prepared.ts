import { sql, type CompiledQuery, type Expression, type OperationNode, type QueryResult } from 'kysely';
import { LruMap } from 'toad-cache';
import { isPostgres, type Db } from './connection.ts';

const MOST_SHAPES = 100;

/** Stands for an argument while a prepared query is built. It can be bound, and throws if read as text or a number. */
export class Placeholder<Value> implements Expression<Value> {
  declare readonly expressionType: Value | undefined;

  constructor(readonly name: string) {}

  toOperationNode(): OperationNode {
    return sql.val(this).toOperationNode();
  }

  [Symbol.toPrimitive](): never {
    return this.toJSON();
  }

  toJSON(): never {
    throw new TypeError(`"${this.name}" is a placeholder: bind it, or pass its value through perShape`);
  }
}

/** A parameter of a helper that serves both prepared and plain queries. */
export type Bindable<Value> = Value | Placeholder<NonNullable<Value>>;

type FalsyIn<Value> = Extract<false | 0 | '' | null | undefined, Value>;

/** A falsy argument is passed as itself, so that `only ? a : b` takes the right branch. */
export type Placeholders<Args> = {
  [Name in keyof Args]: Placeholder<NonNullable<Args[Name]>> | FalsyIn<Args[Name]>;
};

/**
 * A query that is compiled once and bound on each call. Use it only on hot routes, where Kysely takes longer to build
 * a query than the database takes to answer it. `build` runs once for each combination of truthy and falsy arguments.
 */
export function prepared<Args extends object, Row>(
  build: (db: Db, args: Placeholders<Args>) => { compile: (db: Db) => CompiledQuery<Row> },
): (db: Db, args: Args) => Promise<QueryResult<Row>> {
  const variants = new Map<string, CompiledQuery<Row>>();
  return async (db, args) => {
    const given = Object.entries(args).filter(([, value]) => value !== undefined);
    const variant = `${isPostgres(db)} ${given.map(([name, value]) => (value ? name : `${name}=${value}`))}`;
    let compiled = variants.get(variant);
    if (!compiled) {
      const placeholders = given.map(([name, value]) => [name, value && new Placeholder(name)]);
      compiled = build(db, Object.fromEntries(placeholders)).compile(db);
      variants.set(variant, compiled);
    }
    const parameters = compiled.parameters.map((each) =>
      each instanceof Placeholder ? args[each.name as keyof Args] : each,
    );
    return db.executeQuery({ ...compiled, parameters });
  };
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
