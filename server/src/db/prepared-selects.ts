import type { Expression } from 'kysely';
import type { Db } from './connection.ts';
import { jsonText, type Select } from './json.ts';
import { prepared, type Placeholders } from './prepared.ts';

export type RowsOf<Selects> = {
  [Name in keyof Selects]: Selects[Name] extends Expression<infer Row> ? Row[] : never;
};

/**
 * Runs several selects as one prepared statement, so they take one round trip and see the same data. Each select's
 * rows come back as a JSON array.
 */
export function preparedSelects<Args extends object, Selects extends Record<string, Select>>(
  build: (db: Db, args: Placeholders<Args>) => Selects,
): (db: Db, args: Args) => Promise<RowsOf<Selects>> {
  const query = prepared((db, args: Placeholders<Args>) => {
    const columns = Object.entries(build(db, args)).map(([name, select]) => jsonText(db, select).as(name));
    return db.selectNoFrom(columns).$castTo<Record<string, unknown>>();
  });
  return async (db, args) => {
    const [answer = {}] = (await query(db, args)).rows;
    for (const name in answer) answer[name] = JSON.parse(answer[name] as string);
    return answer as RowsOf<Selects>;
  };
}
