const UNIQUE_VIOLATION = /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/;
const DISK_FULL = /^(53100|SQLITE_FULL|ENOSPC|EDQUOT)$/;
const UNAVAILABLE = /^(08...|57P0.|53300|SQLITE_(BUSY|IOERR).*|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg reports a lost or slow connection with no code.
const CONNECTION_LOST = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isUniqueViolation(error: unknown): boolean {
  return UNIQUE_VIOLATION.test(codeOf(error));
}

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(codeOf(error));
}

export function isUnavailable(error: unknown): boolean {
  return UNAVAILABLE.test(codeOf(error)) || (error instanceof Error && CONNECTION_LOST.test(error.message));
}
