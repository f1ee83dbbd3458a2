import { idParams, loadedVersion, reasonBody } from '@rqa/domain/schemas/common';
import { quoteDocument } from '@rqa/domain/schemas/files';
import type { Router } from '../http/router.ts';
import { rejectDocument, verifyDocument } from './judge.ts';

export function documentRoutes(router: Router): void {
  const oneDocument = { access: 'admin', params: idParams, answer: quoteDocument } as const;

  router.post('/documents/:id/verify', {
    ...oneDocument,
    summary: 'Mark a document verified',
    body: loadedVersion,
    handle: (call, { params, body }) => verifyDocument(call, params.id, body),
  });

  router.post('/documents/:id/reject', {
    ...oneDocument,
    summary: 'Reject a document, so that its store uploads another',
    body: reasonBody,
    handle: (call, { params, body }) => rejectDocument(call, params.id, body),
  });
}
