/** How a column's values are stored in the sheet. Text is never read as a formula or a number. */
export type CellKind = 'text' | 'count' | 'amount' | 'date' | 'time';

/** A decimal string for an amount, `YYYY-MM-DD` for a date, and milliseconds since 1970 for a time. */
type CellValue = string | number | null;

/** The width is in characters. */
export type Column<Row> = [title: string, kind: CellKind, value: (row: Row) => CellValue, width?: number];

export interface Sheet {
  name: string;
  columns: { title: string; kind: CellKind; width: number }[];
  /** The records to write, in order. */
  serials: number[];
  readCells(serials: number[]): Promise<CellValue[][]>;
}

const WIDTHS: Record<CellKind, number> = { text: 18, count: 10, amount: 18, date: 14, time: 19 };

export function sheetOf<Row extends { serial: number }>(
  name: string,
  serials: number[],
  readRows: (serials: number[]) => Promise<Row[]>,
  columns: Column<NoInfer<Row>>[],
): Sheet {
  return {
    name,
    serials,
    columns: columns.map(([title, kind, , width = WIDTHS[kind]]) => ({ title, kind, width })),
    async readCells(batch) {
      const rows = new Map((await readRows(batch)).map((row) => [row.serial, row]));
      return batch.map((serial) => columns.map(([, , value]) => value(rows.get(serial) as Row)));
    },
  };
}
