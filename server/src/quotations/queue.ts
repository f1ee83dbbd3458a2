import { awaitsDecision, type QuoteStatus } from '@rqa/domain/quotation-flow';
import type { Context } from '../core/context.ts';
import { DAY } from '../core/durations.ts';
import { write } from '../core/write.ts';
import type { QuotationRow } from '../db/tables/quotations.ts';
import { notifyAdmins } from '../notifications/notify.ts';

const REMIND_AFTER = DAY;
const REMINDERS_PER_ROUND = 500;
/** Later than any real time, so that every decided quotation sorts behind every waiting one. */
const END_OF_QUEUE = 1e15;

type QueueColumns = Pick<QuotationRow, 'waitingSince' | 'queuePosition' | 'remindAt'>;

/** The queue columns of a quotation that has just been submitted or resubmitted. */
export function joinQueue(now: number): QueueColumns {
  return { waitingSince: now, queuePosition: now, remindAt: now + REMIND_AFTER };
}

/** The queue columns to update when a quotation takes this status. Decided ones sort newest first. */
export function queueChange(locked: QueueColumns, status: QuoteStatus, now: number): Partial<QueueColumns> {
  if (status === 'submitted') return joinQueue(now);
  return awaitsDecision(status) ? {} : { queuePosition: END_OF_QUEUE - locked.waitingSince, remindAt: null };
}

/** Tells the admins, once, of each quotation that has waited a day for a decision. */
export async function remindOfWaiting(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom('quotations')
    .select('id')
    .where('remindAt', '<=', context.now())
    .orderBy('remindAt')
    .limit(REMINDERS_PER_ROUND)
    .execute();

  for (const { id } of due) {
    await write(context, async (tx) => {
      // Only one server's update finds the reminder still due. It leaves `updatedAt` alone, so that an admin
      // who has the quotation open meets no conflict.
      const claimed = await tx.db
        .updateTable('quotations')
        .set({ remindAt: null })
        .where('id', '=', id)
        .where('remindAt', '<=', tx.now())
        .returning(['ref', 'customerLabel'])
        .executeTakeFirst();
      if (!claimed) return;
      await notifyAdmins(tx, {
        category: 'pending_approval',
        subjectType: 'quotation',
        subjectId: id,
        ref: claimed.ref,
        text: `The quotation for ${claimed.customerLabel} has waited a day for a decision`,
      });
    });
  }
}
