import type { Flag } from '../columns.ts';

export interface CompanyRow {
  /** The subject of the company's audit events. */
  id: string;
  timeZone: string | null;
  /** While there is no zone, it is to be taken from a super admin's device, and not from the machine. */
  zoneFromDevice: Flag;
  /** When the database was last restored from a backup. */
  restoredAt: number | null;
  /** The time of the last audit event in that backup. */
  backupEndsAt: number | null;
  /** No super admin has confirmed the keys and admins since that restore. */
  accessUnconfirmed: Flag;
  /** On PostgreSQL, this table's own OID. `pg_restore` makes a new table, so a restored copy holds the wrong one. */
  tableOid: number | null;
}

export interface CompanyTables {
  company: CompanyRow;
}
