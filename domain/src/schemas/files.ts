import { z } from 'zod';

import { DOCUMENT_KINDS, DOCUMENT_STATES } from '../documents.ts';
import { instant } from './common.ts';

export const fileUrl = z
  .string()
  .regex(/^\/files\/[0-9a-f-]{36}$/, 'Use the url that POST /files answered with');
export const fileFacts = z.object({ name: z.string(), mime: z.string(), sizeBytes: z.int() });
export type FileFacts = z.infer<typeof fileFacts>;

export const storedFile = fileFacts.extend({ url: z.string() });
export type StoredFile = z.infer<typeof storedFile>;

export const signedLink = z.object({ url: z.string(), expiresAt: instant });
export type SignedLink = z.infer<typeof signedLink>;

export const quoteDocument = fileFacts.extend({
  id: z.string(),
  quotationId: z.string(),
  kind: z.enum(DOCUMENT_KINDS),
  fileUrl: z.string(),
  state: z.enum(DOCUMENT_STATES),
  rejectReason: z.string().nullable(),
  uploadedAt: instant,
  updatedAt: instant,
});
export type QuoteDocument = z.infer<typeof quoteDocument>;

export const newDocumentBody = z.object({ kind: z.enum(DOCUMENT_KINDS), fileUrl });
export type NewDocumentBody = z.infer<typeof newDocumentBody>;
