import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import type { Sheet } from './sheet.ts';

export type SheetLayout = Pick<Sheet, 'name' | 'columns'> & { timeZone: string };

const WRITER = fileURLToPath(new URL('write-workbook.js', import.meta.url));
/** Few enough that reading them holds up no other request. */
const BATCH = 200;
const oneAtATime = pLimit(1);

async function* linesOf(sheet: Sheet): AsyncGenerator<string> {
  for (let start = 0; start < sheet.serials.length; start += BATCH) {
    const rows = await sheet.readCells(sheet.serials.slice(start, start + BATCH));
    yield rows.map((cells) => `${JSON.stringify(cells)}\n`).join('');
    await nextTurn();
  }
}

/** The bytes of an .xlsx file. `signal` stops the work when nobody waits for it any longer. */
export function writeWorkbook(sheet: Sheet, timeZone: string, signal: AbortSignal): Promise<Buffer> {
  return oneAtATime(async () => {
    const layout: SheetLayout = { name: sheet.name, columns: sheet.columns, timeZone };
    const writing = promisify(execFile)(process.execPath, [WRITER, JSON.stringify(layout)], {
      encoding: 'buffer',
      maxBuffer: Infinity,
      signal,
    });
    const [{ stdout }] = await Promise.all([
      writing,
      pipeline(linesOf(sheet), writing.child.stdin as NodeJS.WritableStream),
    ]);
    return stdout;
  });
}
