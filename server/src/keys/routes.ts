import { idParams, pageOf, pageQuery } from '@rqa/domain/schemas/common';
import { issuedKey, newKeyBody, partnerKey } from '@rqa/domain/schemas/directory';
import { partnerProfile } from '@rqa/domain/schemas/partner-profile';
import type { Router } from '../http/router.ts';
import { issueKey, listKeys, readPartnerProfile, revokeKey } from './keys.ts';

export function keyRoutes(router: Router): void {
  for (const kind of ['store', 'unit'] as const) {
    router.get(`/${kind}s/:id/keys`, {
      summary: `List a ${kind}'s keys`,
      access: 'super_admin',
      params: idParams,
      query: pageQuery,
      answer: pageOf(partnerKey),
      handle: (call, { params, query }) => listKeys(call, { kind, id: params.id }, query),
    });

    router.post(`/${kind}s/:id/keys`, {
      summary: `Issue a key to a ${kind}; it is shown only in this answer`,
      access: 'super_admin',
      params: idParams,
      body: newKeyBody,
      answer: issuedKey,
      handle: (call, { params, body }) => issueKey(call, { kind, id: params.id }, body.label),
    });
  }

  router.get('/partner/me', {
    summary: 'Read whose key this is',
    access: 'partner',
    answer: partnerProfile,
    handle: readPartnerProfile,
  });

  router.post('/keys/:id/revoke', {
    summary: 'Revoke a key and close its sockets',
    access: 'super_admin',
    params: idParams,
    answer: partnerKey,
    handle: (call, { params }) => revokeKey(call, params.id),
  });
}
