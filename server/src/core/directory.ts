import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { DirectoryChange } from '@rqa/domain/schemas/events';
import type { Flag } from '../db/columns.ts';
import { isUniqueViolation } from '../db/faults.ts';
import { ROOMS } from '../realtime/hub.ts';
import { invalidFields } from './errors.ts';
import type { Writing } from './write.ts';

// What stores, units and staff have in common.

/** Lets the unique index judge a code or e-mail, which is right even when two requests race. */
export async function refusingDuplicate<Result>(
  saving: Promise<Result>,
  fields: Record<string, string>,
): Promise<Result> {
  try {
    return await saving;
  } catch (error) {
    throw isUniqueViolation(error) ? invalidFields(fields) : error;
  }
}

/** For the audit event: whether the record was and is active, and each other value that changed. */
export function describeEdit<Row extends { active: Flag }>(
  before: Row,
  after: Row,
): Pick<AuditEvent, 'from' | 'to' | 'note'> {
  const stateOf = (row: Row): string => (row.active ? 'active' : 'inactive');
  const changes = (Object.keys(after) as (keyof Row & string)[])
    .filter((field) => field !== 'updatedAt' && field !== 'active' && before[field] !== after[field])
    .map((field) => `${field}: ${String(before[field])} → ${String(after[field])}`);
  return { from: stateOf(before), to: stateOf(after), note: changes.join('; ') || null };
}

export function announceEntry(tx: Writing, change: DirectoryChange): void {
  tx.afterCommit(() => tx.hub.to(ROOMS.admins).emit('directory:changed', change));
}
