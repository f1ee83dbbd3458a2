import { thread } from '@rqa/domain/schemas/chat';
import { accessReview, timeZoneBody } from '@rqa/domain/schemas/company';
import { invitedMember, partnerKey, staffMember, store, unit } from '@rqa/domain/schemas/directory';
import { quoteDocument } from '@rqa/domain/schemas/files';
import { orderDetail } from '@rqa/domain/schemas/orders';
import { unreadTotal } from '@rqa/domain/schemas/overview';
import { partnerOrder } from '@rqa/domain/schemas/partner-orders';
import { partnerQuotation, quotationDetail } from '@rqa/domain/schemas/quotations';
import type { z } from 'zod';
import { readThread } from '../chat/read-thread.ts';
import { readAccessReview } from '../company/access-review.ts';
import { readTimeZones } from '../company/time-zone.ts';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { Refusal } from '../core/errors.ts';
import { readDocument } from '../documents/read.ts';
import { readKey } from '../keys/keys.ts';
import { countUnread } from '../notifications/inbox.ts';
import { readOrder } from '../orders/detail.ts';
import { readPartnerOrder } from '../orders/partner-view.ts';
import { readQuotation } from '../quotations/detail.ts';
import { readMember } from '../staff/staff.ts';
import { readStore } from '../stores/stores.ts';
import { readUnit } from '../units/units.ts';

type Reread = (call: Call, id: string) => Promise<unknown>;

/** A key stores only its record's id. The schema of the route's answer says what kind of record that is. */
const REREADS = new Map<z.ZodType | undefined, Reread>([
  [quotationDetail, readQuotation],
  [partnerQuotation, readQuotation],
  [orderDetail, readOrder],
  [partnerOrder, readPartnerOrder],
  [quoteDocument, readDocument],
  [store, readStore],
  [unit, readUnit],
  [staffMember, readMember],
  [invitedMember, readMember],
  [partnerKey, readKey],
  [thread, readThread],
  [timeZoneBody, async (call) => readTimeZones(call)],
  [accessReview, readAccessReview],
  [unreadTotal, (call) => countUnread(call as Call<AdminCaller>)],
]);

const refuseRepeat: Reread = () => Promise.reject(new Refusal(422, 'repeated', 'This was already done'));

export function rereadFor(answer: z.ZodType | undefined): Reread {
  return REREADS.get(answer) ?? refuseRepeat;
}
