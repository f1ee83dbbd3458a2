// Reads a sheet from standard input, as lines of JSON, and writes it to standard output as an .xlsx file.
// It runs as a process of its own, since the library builds the whole file in memory and in one go.
// It is JavaScript because Node also runs it from the sources, unbundled.
import { createInterface } from 'node:readline';
import { TZDate } from '@date-fns/tz';
import writeExcelFile from 'write-excel-file/node';

/** @type {import('./workbook.ts').SheetLayout} */
const { name, columns, timeZone } = JSON.parse(process.argv[2] ?? '');

/**
 * A spreadsheet's times have no zone, so they are written as the company's clocks showed them.
 * @param {number} instant
 * @returns {Date}
 */
function onTheWall(instant) {
  return new Date(instant - new TZDate(instant, timeZone).getTimezoneOffset() * 60_000);
}

/** @type {Record<import('./sheet.ts').CellKind, (value: string | number) => import('write-excel-file/node').Cell>} */
const CELLS = {
  text: (value) => String(value),
  count: (value) => Number(value),
  amount: (value) => ({ value: Number(value), format: '#,##0.00' }),
  date: (value) => ({ value: new Date(value), format: 'd mmm yyyy' }),
  time: (value) => ({ value: onTheWall(Number(value)), format: 'd mmm yyyy hh:mm' }),
};

/** @type {import('write-excel-file/node').SheetData} */
const rows = [columns.map(({ title }) => ({ value: title, fontWeight: 'bold' }))];
for await (const line of createInterface({ input: process.stdin })) {
  const values = JSON.parse(line);
  rows.push(columns.map(({ kind }, index) => (values[index] === null ? null : CELLS[kind](values[index]))));
}

const options = { sheet: name, columns: columns.map(({ width }) => ({ width })), stickyRowsCount: 1 };
process.stdout.write(await writeExcelFile(rows, options).toBuffer());
