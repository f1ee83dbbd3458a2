import { settleBody, settlement } from '@rqa/domain/schemas/idempotency';
import type { Router } from '../http/router.ts';
import { settleKey } from './keys.ts';

export function idempotencyRoutes(router: Router): void {
  router.post('/idempotency-keys/settle', {
    summary: 'Learn whether a write with no reply was done; if it was not, it never will be',
    access: 'admin_or_partner',
    body: settleBody,
    answer: settlement,
    handle: (call, { body }) => settleKey(call, body),
  });
}
