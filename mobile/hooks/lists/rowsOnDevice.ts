import type { Page } from '@rqa/domain/schemas/common';
import type { InfiniteData } from '@tanstack/react-query';

import { queryClient } from '@/config/queryClient';
import { keysOfSubject, type SubjectType } from '@/hooks/cache/cacheKeys';
import type { ListedRecord } from '@/utils/listMatch';

/** The matching quotations or orders among all cached lists and details, each in its newest version. */
export function rowsOnDevice<Row extends ListedRecord>(
  type: SubjectType,
  matches: (record: ListedRecord) => boolean,
): Row[] {
  const keys = keysOfSubject[type];
  const rows = queryClient
    .getQueriesData<InfiniteData<Page<Row>>>({ queryKey: keys.lists })
    .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? []);
  const details = queryClient
    .getQueriesData<Row>({ queryKey: keys.details })
    .flatMap(([, detail]) => detail ?? []);

  const detailOf = new Map(details.map((detail) => [detail.id, detail]));
  const newest = new Map<string, Row>();
  for (const record of [...rows, ...details]) {
    if (record.updatedAt > (newest.get(record.id)?.updatedAt ?? -1)) newest.set(record.id, record);
  }
  // The detail adds the requirements and lines to search in. The row itself is given, so that it need not re-render.
  return [...newest.values()].filter((row) => matches({ ...detailOf.get(row.id), ...row }));
}
