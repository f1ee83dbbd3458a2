import { readFileSync } from 'node:fs';
import ts from 'typescript';

const FILE = new URL('../../navigation/screens.ts', import.meta.url);

/** The rows of a table in navigation/screens.ts. It is parsed, since importing it would need React Native. */
export function screensIn(table: 'TAB_SCREENS' | 'STACK_SCREENS'): { name: string; path: string }[] {
  const source = ts.createSourceFile('screens.ts', readFileSync(FILE, 'utf8'), ts.ScriptTarget.Latest, true);
  const rows = source.statements
    .filter(ts.isVariableStatement)
    .flatMap(({ declarationList }) => [...declarationList.declarations])
    .find(({ name }) => name.getText() === table)?.initializer;
  if (!rows || !ts.isObjectLiteralExpression(rows)) throw new Error(`${table} is not a plain table`);

  return rows.properties.map((row) => {
    const path = ts.isPropertyAssignment(row) && /\bpath: '([^']*)'/.exec(row.initializer.getText())?.[1];
    if (typeof path !== 'string') throw new Error(`No path can be read from ${row.getText()}`);
    return { name: row.name!.getText(), path };
  });
}
