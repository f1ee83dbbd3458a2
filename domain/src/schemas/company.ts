import { z } from 'zod';

import { instant } from './common.ts';
import { staffMember } from './directory.ts';

export const timeZoneBody = z.object({ timeZone: z.string('Choose a time zone').max(100) });

export const timeZoneChoices = timeZoneBody.extend({
  /** The server's `TIME_ZONE` setting overrides any choice. */
  fixed: z.boolean(),
  zones: z.array(z.string()),
});
export type TimeZoneChoices = z.infer<typeof timeZoneChoices>;

const liveKey = z.object({
  id: z.string(),
  label: z.string(),
  createdAt: instant,
  partyKind: z.enum(['store', 'unit']),
  partyId: z.string(),
  partyName: z.string(),
});
export type LiveKey = z.infer<typeof liveKey>;

export const accessReview = z.object({
  restoredAt: instant.nullable(),
  /** The time of the last audit event in the backup. What happened between it and the restore is lost. */
  backupEndsAt: instant.nullable(),
  accessUnconfirmed: z.boolean(),
  keys: z.array(liveKey),
  admins: z.array(staffMember),
});
export type AccessReview = z.infer<typeof accessReview>;

export const accessConfirmationBody = accessReview.pick({ restoredAt: true });
