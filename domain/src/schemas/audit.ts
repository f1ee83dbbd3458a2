import { z } from 'zod';

import { AUDIT_PHRASES, type AuditAction } from '../audit.ts';
import { AUTHOR_ROLES } from '../roles.ts';
import { id, instant, pageQuery } from './common.ts';

export const auditEvent = z.object({
  id: z.string(),
  actorId: z.string(),
  actorName: z.string(),
  actorRole: z.enum(AUTHOR_ROLES),
  action: z.enum(Object.keys(AUDIT_PHRASES) as AuditAction[]),
  /** A document's events belong to its quotation, and a key's to its store or unit. */
  subjectType: z.enum(['quotation', 'order', 'store', 'unit', 'admin', 'company']),
  subjectId: z.string(),
  /** The subject's reference, code or e-mail. */
  subjectRef: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
  /** The quotation's revision once this event had happened. */
  revision: z.int().nullable(),
  /** The reason or note given, or a few words on what changed. */
  note: z.string().nullable(),
  at: instant,
});
export type AuditEvent = z.infer<typeof auditEvent>;

export const auditQuery = pageQuery.extend({ subjectId: id.optional() });
