import { z } from 'zod';

export const settleBody = z.object({
  key: z.string('Give the Idempotency-Key that was sent').min(1).max(500),
  /** How long ago the write was sent. A duration, since the caller's clock may be wrong. */
  ageMs: z.int('Give the milliseconds since the write was sent').min(0),
});
export type SettleBody = z.infer<typeof settleBody>;

export const settlement = z.object({
  /** `never`: it was not done, and now cannot be. `unknown`: too old to tell, or from before a restore. */
  outcome: z.enum(['done', 'never', 'unknown']),
  /** The record that the write answered with, if it was done. */
  recordId: z.string().nullable(),
});
export type Settlement = z.infer<typeof settlement>;
