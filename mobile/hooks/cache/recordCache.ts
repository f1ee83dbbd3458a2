import type { Page } from '@rqa/domain/schemas/common';
import type { InfiniteData, Query, QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/config/queryClient';

import { keysOfSubject, type SubjectType } from './cacheKeys';

/** What quotation and order rows, and their details, have in common. */
export interface RecordRow {
  id: string;
  updatedAt: number;
  unreadCount: number;
}

type Pages = InfiniteData<Page<RecordRow>>;
type RowEdit = (row: RecordRow) => RecordRow;

const queriesUnder = (queryKey: QueryKey): Query[] => queryClient.getQueryCache().findAll({ queryKey });

/** A request already on its way may have been answered before the change, so it is waited for. */
function afterAnyFetch(query: Query, work: () => void): void {
  if (query.state.fetchStatus === 'fetching') void query.promise?.then(work, work);
  else work();
}

/** Refetches what is on screen under this key, and marks the rest stale. */
export function refreshQueries(queryKey: QueryKey): void {
  for (const query of queriesUnder(queryKey)) {
    afterAnyFetch(query, () => {
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    });
  }
}

/** The query is refetched when a screen next shows it. */
function markStale({ queryKey }: Query): void {
  void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

/** Edits the data and leaves it as stale as it was; `setQueryData` alone would mark it fresh. */
function editInPlace<Data>(query: Query, edit: (data: Data) => Data): void {
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  const edited = data === undefined ? data : edit(data as Data);
  if (edited === data) return;
  queryClient.setQueryData(query.queryKey, edited, { updatedAt: dataUpdatedAt });
  if (isInvalidated) markStale(query);
}

/** Edits what is cached under this key. A request on its way may undo the edit, so it is then repeated. */
export function editQuery<Data>(queryKey: QueryKey, edit: (data: Data) => Data): void {
  for (const query of queriesUnder(queryKey)) {
    editInPlace(query, edit);
    if (query.state.fetchStatus === 'fetching') refreshQueries(query.queryKey);
  }
}

function editRow(list: Query, id: string, edit: RowEdit): void {
  editInPlace<Pages>(list, (data) => {
    const pageWithRow = data.pages.find((page) => page.items.some((row) => row.id === id));
    if (!pageWithRow) return data;
    const items = pageWithRow.items.map((row) => (row.id === id ? edit(row) : row));
    return { ...data, pages: data.pages.map((page) => (page === pageWithRow ? { ...page, items } : page)) };
  });
}

/**
 * Shows the record's new state in every cached list that holds it, where it stands. The lists are marked
 * stale, since it may now belong elsewhere, but none is refetched until someone looks at it again.
 */
export function showRowChange(type: SubjectType, changed: Pick<RecordRow, 'id' | 'updatedAt'>): void {
  // A detail has more fields than a row; only the row's own are taken.
  const takeNewer: RowEdit = (row) =>
    row.updatedAt > changed.updatedAt
      ? row
      : { ...row, ...Object.fromEntries(Object.entries(changed).filter(([field]) => field in row)) };

  for (const list of queriesUnder(keysOfSubject[type].lists)) {
    editRow(list, changed.id, takeNewer);
    afterAnyFetch(list, () => {
      editRow(list, changed.id, takeNewer);
      markStale(list);
    });
  }
}

/** Caches an action's answer as the record's detail, and updates its row in the lists. */
export function showSavedRecord(type: SubjectType, detail: RecordRow): void {
  const queryKey = keysOfSubject[type].detail(detail.id);
  const takeNewer = (): void => {
    queryClient.setQueryData<RecordRow>(queryKey, (known) =>
      known && known.updatedAt > detail.updatedAt ? undefined : detail,
    );
  };
  takeNewer();
  for (const query of queriesUnder(queryKey)) afterAnyFetch(query, takeNewer);
  showRowChange(type, detail);
}

/** Changes the unread count on the record's rows and detail. */
export function editUnreadCount(type: SubjectType, id: string, edit: (count: number) => number): void {
  const editCount: RowEdit = (row) => ({ ...row, unreadCount: edit(row.unreadCount) });
  const keys = keysOfSubject[type];
  for (const list of queriesUnder(keys.lists)) editRow(list, id, editCount);
  for (const detail of queriesUnder(keys.detail(id))) editInPlace(detail, editCount);
}
