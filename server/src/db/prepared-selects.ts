import type { Expression } from 'kysely';
import type { Db } from './connection.ts';
import { jsonText, type Select } from './json.ts';
import { prepared } from './prepared.ts';

export type RowsOf<Selects> = {
  [Name in keyof Selects]: Selects[Name] extends Expression<infer Row> ? Row[] : never;
};

/**
 * Prepared selects that are answered by one statement, so in one round trip and as of one moment. The rows travel
 * as JSON, which is also quicker to read than a driver's cells.
 */
export function preparedSelects<Args extends object, Selects extends Record<string, Select>>(
  build: (db: Db, args: Args) => Selects,
): (db: Db, args: Args) => Promise<RowsOf<Selects>> {
  const query = prepared((db, args: Args) => {
    const columns = Object.entries(build(db, args)).map(([name, select]) => jsonText(db, select).as(name));
    return db.selectNoFrom(columns).$castTo<Record<string, unknown>>();
  });
  return async (db, args) => {
    const [answer = {}] = (await query(db, args)).rows;
    for (const name in answer) answer[name] = JSON.parse(answer[name] as string);
    return answer as RowsOf<Selects>;
  };
}
