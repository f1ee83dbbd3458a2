import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { instant, person, requiredText } from './common.ts';

export const officeNoteBody = z.object({ text: requiredText(LIMITS.note, 'Write a note') });
export type OfficeNoteBody = z.infer<typeof officeNoteBody>;

export const officeNote = z.object({
  id: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  /** The colleagues who were notified, joined by commas; empty if none. */
  notifiedNames: z.string(),
  createdAt: instant,
});
export type OfficeNote = z.infer<typeof officeNote>;

export const colleague = person;
export type Colleague = z.infer<typeof colleague>;
