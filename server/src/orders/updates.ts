import type { ProductionUpdate } from '@rqa/domain/schemas/orders';
import { newId } from '../core/ids.ts';
import type { Writing } from '../core/write.ts';
import { toFlag } from '../db/columns.ts';

export async function storeUpdate(
  { db, caller, now }: Writing,
  orderId: string,
  { rework, ...update }: Pick<ProductionUpdate, 'stage' | 'percent' | 'note' | 'rework'>,
): Promise<void> {
  const author = { authorId: caller.id, authorName: caller.name, authorRole: caller.kind };
  await db
    .insertInto('productionUpdates')
    .values({ ...update, ...author, id: newId(), orderId, rework: toFlag(rework), createdAt: now() })
    .execute();
}
