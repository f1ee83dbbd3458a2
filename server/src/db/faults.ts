const UNIQUE_VIOLATION = /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/;
const DISK_FULL = /^(53100|SQLITE_FULL|ENOSPC|EDQUOT)$/;
const BUSY = /^SQLITE_BUSY/;
// 55P03, 57014 and 25P03 are PostgreSQL's time-outs for a lock, a statement and an idle transaction.
const UNAVAILABLE = /^(53300|55P03|57014|SQLITE_(BUSY|IOERR).*|WRITE_TIMEOUT)$/;
const LOST_CODE = /^(08...|57P0.|25P03|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH)$/;
// pg reports a lost or silent connection with no code.
const LOST_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout/;

export const writeTimeout = (): Error =>
  Object.assign(new Error('A write waited too long for its turn'), { code: 'WRITE_TIMEOUT' });

function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isUniqueViolation(error: unknown): boolean {
  return UNIQUE_VIOLATION.test(codeOf(error));
}

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(codeOf(error));
}

/** Another process holds SQLite's lock. */
export function isBusy(error: unknown): boolean {
  return BUSY.test(codeOf(error));
}

export function isConnectionLost(error: unknown): boolean {
  return LOST_CODE.test(codeOf(error)) || (error instanceof Error && LOST_MESSAGE.test(error.message));
}

export function isUnavailable(error: unknown): boolean {
  return UNAVAILABLE.test(codeOf(error)) || isConnectionLost(error);
}
