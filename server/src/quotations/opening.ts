import { awaitsDecision } from '@rqa/domain/quotation-flow';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { write } from '../core/write.ts';
import { markSubjectRead } from '../notifications/inbox.ts';
import { ROOMS } from '../realtime/hub.ts';
import { readQuotation } from './detail.ts';
import { lockQuotation, moveQuotation } from './moves.ts';

/** An admin has the quotation on screen. This starts the review of a submitted one, and clears its notifications. */
export function openQuotation(call: Call<AdminCaller>, id: string): Promise<QuotationDetail> {
  return write(call, async (tx) => {
    const adminId = tx.caller.id;
    const locked = await lockQuotation(tx, id);
    await markSubjectRead(tx, id);
    const opened = { openedBy: adminId, openedAt: tx.now() };
    if (locked.status === 'submitted') {
      return moveQuotation(tx, locked, 'open', { changes: { reviewerId: adminId, ...opened } });
    }
    if (awaitsDecision(locked.status)) {
      // For the queue only, so `updatedAt` stays and nobody's decision goes stale.
      await tx.db.updateTable('quotations').set(opened).where('id', '=', id).execute();
      tx.afterCommit(() => tx.hub.to(ROOMS.admins).emit('quotation:viewed', { subjectId: id, adminId }));
    }
    return readQuotation(tx, id);
  });
}
