import type { SettleBody, Settlement } from '@rqa/domain/schemas/idempotency';

import { apiPost } from './client';

export function settleKey(body: SettleBody): Promise<Settlement> {
  return apiPost('/idempotency-keys/settle', body);
}
