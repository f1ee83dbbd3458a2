import type { Page } from '@rqa/domain/schemas/common';
import type { RecordChange } from '@rqa/domain/schemas/events';
import { useMemo, useState } from 'react';

import type { ListParams, PageRequest } from '@/services/api/paging';
import { toListParams } from '@/store/filters';
import { COMPARE_BY, matcherFor, type ListedRecord } from '@/utils/listMatch';

import { keysOfSubject, type SubjectType } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import { useToday } from '@/hooks/device/useClock';
import { useInView } from '@/hooks/device/useInView';
import { rowsOnDevice } from './rowsOnDevice';
import { useListChoices, type ChoicesHandle } from './useListChoices';
import { usePagedQuery, type Paged } from '@/hooks/cache/usePagedQuery';
import { useServerEvent } from '@/hooks/cache/useServerEvent';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

export type RecordListName = 'quotations' | 'orders';

export interface RecordList<Row> extends Paged<Row>, ChoicesHandle {
  name: RecordListName;
  params: ListParams;
  /** The server has not answered for these choices, so the items are the matching rows that the device holds. */
  isPartial: boolean;
  /** Whether a search or a filter narrows the list. */
  narrowed: boolean;
  /** How many new records are held back until `refetch`, so that no row moves under a finger. */
  arrivals: number;
}

const SUBJECTS: Record<RecordListName, SubjectType> = { quotations: 'quotation', orders: 'order' };
const NO_IDS: readonly string[] = [];

/** The new rows that the refetch after an outage put above or among the old ones. */
function arrivedDuringOutage(rows: readonly { id: string }[], beforeOutage: readonly string[]): string[] {
  if (beforeOutage.length === 0) return [];
  const known = new Set(beforeOutage);
  const ids = rows.map(({ id }) => id);
  const lastKnown = ids.map((id) => known.has(id)).lastIndexOf(true);
  return ids.slice(0, lastKnown + 1).filter((id) => !known.has(id));
}

/** The quotation or order list: its search, filters and sort, its pages, and what arrives live. */
export function useRecordList<Row extends ListedRecord>(
  name: RecordListName,
  fetchPage: (params: ListParams, page: PageRequest) => Promise<Page<Row>>,
): RecordList<Row> {
  const handle = useListChoices(name);
  const { choices } = handle;
  const { timeZone } = useSignedInAdmin();
  const today = useToday();
  const focused = useInView();
  const params = useMemo(() => toListParams(choices), [choices]);
  const matches = useMemo(() => matcherFor(choices, timeZone, today), [choices, timeZone, today]);
  const queryKey = keysOfSubject[SUBJECTS[name]].list(params);
  const paged = usePagedQuery({
    queryKey,
    fetchPage: (page) => fetchPage(params, page),
    transient: params.q !== undefined,
    watched: focused,
  });

  // Held rows are released when the filters change or the admin comes back to the screen.
  const view = JSON.stringify([params, focused]);
  const [held, setHeld] = useState({ view, ids: NO_IDS, beforeOutage: NO_IDS });
  if (held.view !== view) setHeld({ view, ids: NO_IDS, beforeOutage: NO_IDS });
  else if (paged.isPaused && !paged.isPending && !paged.fromDisk && held.beforeOutage === NO_IDS)
    setHeld({ ...held, beforeOutage: paged.items.map(({ id }) => id) });
  const heldIds = useMemo(
    () => [...new Set([...held.ids, ...arrivedDuringOutage(paged.items, held.beforeOutage)])],
    [held, paged.items],
  );

  const onChange = (change: RecordChange): void => {
    const { row, from, to } = change;
    if (!focused || !row || change.subjectType !== SUBJECTS[name]) return;
    if (!matches(row)) return setHeld((now) => ({ ...now, ids: now.ids.filter((id) => id !== row.id) }));
    if (paged.items.length === 0) return refreshQueries(queryKey);

    // Any other record that is not among the loaded rows is simply further down the list.
    const changedStatusGroup =
      from !== null && choices.statuses.length > 0 && !choices.statuses.includes(from);
    const isNewHere =
      from === null || (from !== to && to === 'submitted') || changedStatusGroup || !paged.hasNextPage;
    if (isNewHere && !paged.items.some(({ id }) => id === row.id)) {
      setHeld((now) => ({ ...now, ids: [...new Set([...now.ids, row.id])] }));
    }
  };
  useServerEvent('status:changed', onChange);
  useServerEvent('record:changed', onChange);

  const items = useMemo(() => {
    if (paged.isPending) return rowsOnDevice<Row>(SUBJECTS[name], matches).sort(COMPARE_BY[choices.sort]);
    return heldIds.length === 0 ? paged.items : paged.items.filter(({ id }) => !heldIds.includes(id));
  }, [paged.isPending, paged.items, heldIds, name, matches, choices.sort]);

  return {
    ...paged,
    ...handle,
    name,
    params,
    items,
    isPartial: paged.isPending,
    narrowed: Object.keys(params).some((param) => param !== 'sort'),
    arrivals: heldIds.length,
    async refetch() {
      const expected = held.ids;
      const loaded = await paged.refetch();
      if (loaded)
        setHeld((now) => ({
          ...now,
          ids: now.ids.filter((id) => !expected.includes(id)),
          beforeOutage: NO_IDS,
        }));
      return loaded;
    },
  };
}
