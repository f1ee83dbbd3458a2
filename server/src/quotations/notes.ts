import { namedIn } from '@rqa/domain/mentions';
import type { Colleague, OfficeNoteBody } from '@rqa/domain/schemas/office-notes';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { newId } from '../core/ids.ts';
import { write } from '../core/write.ts';
import { insertRows } from '../db/inserts.ts';
import { notifyAdmins } from '../notifications/notify.ts';
import { lockQuotation, reportQuotation } from './moves.ts';

/** As much of a note as a notification quotes. */
const QUOTED = /^(.{140}).+/su;

/** The other active admins, by name. */
export function listColleagues({ db, caller }: Call<AdminCaller>): Promise<Colleague[]> {
  return db
    .selectFrom('admins')
    .select(['id', 'name'])
    .where('active', '=', 1)
    .where('id', '<>', caller.id)
    .orderBy('name')
    .execute();
}

/** Leaves `updatedAt` alone, so that a note never spoils a colleague's decision. */
export function addOfficeNote(
  call: Call<AdminCaller>,
  quotationId: string,
  { text }: OfficeNoteBody,
): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const { status, ref } = await lockQuotation(tx, quotationId);
    const named = namedIn(text, await listColleagues(tx), tx.caller);
    await insertRows(tx.db, 'officeNotes', [
      {
        id: newId(),
        quotationId,
        authorId: tx.caller.id,
        authorName: tx.caller.name,
        text,
        notifiedNames: named.map(({ name }) => name).join(', '),
        createdAt: tx.now(),
      },
    ]);
    await notifyAdmins(
      tx,
      {
        category: 'pending_approval',
        subjectType: 'quotation',
        subjectId: quotationId,
        ref,
        text: `${tx.caller.name} named you in a note: ${text.replace(QUOTED, '$1…')}`,
      },
      named,
    );
    return reportQuotation(tx, quotationId, { action: 'quotation.note', from: status });
  });
}
