import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GoodsType, QuoteSort } from '@rqa/domain/quotation-flow';

import type { ListParams } from '@/services/api/paging';

export type ListName = 'quotations' | 'orders' | 'dashboard';

/** What the admin has chosen for one list. Each list uses the parts that apply to it. */
export interface ListChoices {
  statuses: readonly string[];
  storeId: string | null;
  unitId: string | null;
  type: GoodsType | null;
  from: string | null;
  to: string | null;
  decidedFrom: string | null;
  decidedTo: string | null;
  overdue: boolean;
  closed: boolean;
  toCheck: boolean;
  search: string;
  sort: QuoteSort;
}

export const NO_CHOICES: ListChoices = {
  statuses: [],
  storeId: null,
  unitId: null,
  type: null,
  from: null,
  to: null,
  decidedFrom: null,
  decidedTo: null,
  overdue: false,
  closed: false,
  toCheck: false,
  search: '',
  sort: 'newest',
};

const initialState: Record<ListName, ListChoices> = {
  quotations: NO_CHOICES,
  orders: NO_CHOICES,
  dashboard: NO_CHOICES,
};

type ChoiceAction = PayloadAction<{ list: ListName; choices: Partial<ListChoices> }>;

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    choicesChanged(lists, { payload }: ChoiceAction) {
      Object.assign(lists[payload.list], payload.choices);
    },
    /** Everything not named goes back to its default, as when a dashboard card opens a list. */
    choicesReplaced(lists, { payload }: ChoiceAction) {
      Object.assign(lists[payload.list], NO_CHOICES, payload.choices);
    },
  },
});

export const { choicesChanged, choicesReplaced } = filtersSlice.actions;

/** The query string for these choices. Defaults are left out, so that equal choices share a cache entry. */
export function toListParams({
  statuses,
  search,
  sort,
  overdue,
  closed,
  toCheck,
  ...plain
}: ListChoices): ListParams {
  const params = {
    ...plain,
    status: [...statuses].sort().join(','),
    q: search.trim(),
    overdue: overdue ? 'true' : null,
    toCheck: toCheck ? 'true' : null,
    closed: closed ? 'true' : null,
    sort: sort === NO_CHOICES.sort ? null : sort,
  };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value));
}
