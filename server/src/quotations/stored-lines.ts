import type { Basis } from '@rqa/domain/basis';
import { quoteLine, type QuoteLine } from '@rqa/domain/schemas/quotations';

/** A line as its table holds it, with the basis as JSON text. */
export type StoredLine = Omit<QuoteLine, 'basis'> & { basis: string | null };

export const LINE_COLUMNS = quoteLine.keyof().options;

export function toStoredLine(line: QuoteLine): StoredLine {
  return { ...line, basis: line.basis && JSON.stringify(line.basis) };
}

export function toLine<Row extends { basis: string | null }>(
  row: Row,
): Omit<Row, 'basis'> & { basis: Basis | null } {
  return { ...row, basis: row.basis === null ? null : (JSON.parse(row.basis) as Basis) };
}
