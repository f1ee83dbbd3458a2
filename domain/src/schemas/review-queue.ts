import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { id, instant } from './common.ts';
import { listFilters } from './quotations.ts';

export const queueQuery = listFilters.extend({
  /** The quotation on screen, which is neither next nor counted. */
  except: id.optional(),
  /** In the order of skipping. */
  skipped: z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(id).max(LIMITS.skipped, `Name at most ${LIMITS.skipped} skipped quotations`))
    .optional(),
});
export type QueueQuery = z.infer<typeof queueQuery>;

export const reviewQueue = z.object({
  next: z.object({ id: z.string(), ref: z.string() }).nullable(),
  /** Stops at 1,000. */
  waiting: z.int(),
  /** When the longest wait began. */
  waitingSince: instant.nullable(),
});
export type ReviewQueue = z.infer<typeof reviewQueue>;
