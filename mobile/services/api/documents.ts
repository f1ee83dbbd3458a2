import type { LoadedVersion, ReasonBody } from '@rqa/domain/schemas/common';
import type { QuoteDocument } from '@rqa/domain/schemas/files';

import { apiPath, apiPost } from './client';

export function verifyDocument(id: string, body: LoadedVersion, key: string): Promise<QuoteDocument> {
  return apiPost(apiPath`/documents/${id}/verify`, body, key);
}

export function rejectDocument(id: string, body: ReasonBody, key: string): Promise<QuoteDocument> {
  return apiPost(apiPath`/documents/${id}/reject`, body, key);
}
