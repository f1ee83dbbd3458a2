import { z } from 'zod';

import { ALERT_CATEGORIES } from '../alerts.ts';
import { auditEvent } from './audit.ts';
import { id, instant } from './common.ts';
import { orderSummary } from './orders.ts';

export const dashboardQuery = z.object({ storeId: id.optional(), unitId: id.optional() });
export type DashboardQuery = z.infer<typeof dashboardQuery>;

export const dashboard = z.object({
  counts: z.object({
    submitted: z.int(),
    underReview: z.int(),
    awaitingDocuments: z.int(),
    inProduction: z.int(),
    dispatched: z.int(),
  }),
  overdue: z.object({ count: z.int(), items: z.array(orderSummary) }),
  activity: z.array(auditEvent),
});
export type Dashboard = z.infer<typeof dashboard>;

export const inboxEntry = z.object({
  id: z.string(),
  adminId: z.string(),
  category: z.enum(ALERT_CATEGORIES),
  subjectType: z.enum(['quotation', 'order']),
  subjectId: z.string(),
  /** The subject's reference. */
  ref: z.string(),
  text: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type InboxEntry = z.infer<typeof inboxEntry>;

/** Stops at the count cap. */
export const unreadTotal = z.object({ count: z.int() });
export type UnreadTotal = z.infer<typeof unreadTotal>;
