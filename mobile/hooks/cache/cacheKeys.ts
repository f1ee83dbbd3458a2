import type { ListParams } from '@/services/api/paging';

export type SubjectType = 'quotation' | 'order';

/** The second part of a key has a meaning: `list` holds pages of rows, and `detail` one whole record. */
function recordKeys<Root extends string>(root: Root) {
  return {
    all: [root] as const,
    lists: [root, 'list'] as const,
    list: (params: ListParams = {}) => [root, 'list', params] as const,
    details: [root, 'detail'] as const,
    detail: (id: string) => [root, 'detail', id] as const,
  };
}

export const cacheKeys = {
  quotations: {
    ...recordKeys('quotations'),
    /** Refetched shortly after any quotation's status changes. */
    tallies: ['quotations', 'tally'] as const,
    counts: (params: ListParams) => ['quotations', 'tally', 'counts', params] as const,
    queue: (params: ListParams, currentId?: string) => ['quotations', 'queue', params, currentId] as const,
    revision: (id: string, number: number) => ['quotations', 'revision', id, number] as const,
    pastPrices: (id: string, lineKey: string) => ['quotations', 'pastPrices', id, lineKey] as const,
  },
  orders: {
    ...recordKeys('orders'),
    eligibleUnits: (id: string) => ['orders', 'eligibleUnits', id] as const,
  },
  threads: {
    all: ['threads'] as const,
    details: ['threads', 'detail'] as const,
    detail: (id: string) => ['threads', 'detail', id] as const,
    messages: (id: string) => ['threads', 'messages', id] as const,
    searches: (id: string) => ['threads', 'search', id] as const,
    search: (id: string, text: string) => ['threads', 'search', id, text] as const,
  },
  chats: {
    lists: ['chats', 'list'] as const,
    list: (unreadOnly: boolean) => ['chats', 'list', { unreadOnly }] as const,
    unread: ['chats', 'unread'] as const,
    searches: ['chats', 'search'] as const,
    search: (text: string) => ['chats', 'search', text] as const,
  },
  dashboard: {
    /** Refetched shortly after any quotation or order changes. */
    all: ['dashboard'] as const,
    figures: (params: ListParams) => ['dashboard', 'figures', params] as const,
  },
  stores: {
    all: ['stores'] as const,
    keys: (id: string) => ['stores', 'keys', id] as const,
    every: ['stores', 'every'] as const,
  },
  units: {
    all: ['units'] as const,
    keys: (id: string) => ['units', 'keys', id] as const,
    every: ['units', 'every'] as const,
  },
  company: {
    all: ['company'] as const,
    timeZones: ['company', 'timeZones'] as const,
    access: ['company', 'access'] as const,
  },
  staff: {
    all: ['staff'] as const,
    every: ['staff', 'every'] as const,
    colleagues: ['staff', 'colleagues'] as const,
  },
  notifications: {
    all: ['notifications'] as const,
    inbox: ['notifications', 'inbox'] as const,
    unread: ['notifications', 'unread'] as const,
  },
  files: { picture: (file: string, size: string) => ['files', 'picture', file, size] as const },
};

export const keysOfSubject = { quotation: cacheKeys.quotations, order: cacheKeys.orders };
