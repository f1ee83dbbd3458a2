import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

import { OFFLINE_LIFE_MS, queryClient } from '@/config/queryClient';

import type { Claims } from './tokens';

type SavedQuery = DehydratedState['queries'][number];

interface SavedCache {
  format: number;
  /** A cache is good only for the sign-in that filled it. A restore ends every sign-in, and so outdates every cache. */
  signInId: string;
  /** Ids of records and threads, the last opened first. */
  opened: string[];
  queries: SavedQuery[];
}

/** Raise this when an answer's shape changes: an older cache is then dropped, not misread. */
const CACHE_FORMAT = 2;
const SAVE_DELAY_MS = 400;

// A character takes at most 3 bytes, so together these stay under Android's 2 MB for one entry. Details and
// chats have their own shares, so that a day of reviewing cannot push the lists out.
const CHARACTERS_FOR_DETAILS = 320_000;
const CHARACTERS_FOR_CHATS = 170_000;
const CHARACTERS_FOR_THE_REST = 160_000;
const MESSAGES_PER_CHAT = 30;
/** How many of the records and chats that were last on screen are saved before those that were only prefetched. */
const RECENTLY_OPENED = 20;
/** With less left, the older queries are not even measured. */
const MIN_USEFUL_ROOM = 20_000;

const isObject = (data: unknown): data is object => typeof data === 'object' && data !== null;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return isObject(data) && 'pages' in data && 'pageParams' in data;
}

/** The id of the one record or thread that a query holds, if it holds one. */
function subjectOf([, kind, id]: QueryKey): string | undefined {
  return kind === 'detail' || kind === 'messages' || kind === 'revision' ? String(id) : undefined;
}

function shareOf({ queryKey }: SavedQuery): 'details' | 'chats' | 'rest' {
  if (queryKey[0] === 'threads') return 'chats';
  return subjectOf(queryKey) ? 'details' : 'rest';
}

/** A list's first page, or a chat's last messages. */
function partToPersist({ queryKey, state: { data } }: SavedQuery): unknown {
  if (isPaged(data)) return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  return queryKey[1] === 'messages' && Array.isArray(data) ? data.slice(-MESSAGES_PER_CHAT) : data;
}

/** Saved as a success even if its last refetch failed. */
function trimmed(query: SavedQuery): SavedQuery {
  const data = partToPersist(query);
  const settled = { status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...settled, data, isInvalidated: true } };
}

/** As many queries as fit: first those with a draft, then the recently opened, then the most recently loaded. */
function cacheText(signInId: string, opened: string[], hasDraft: (id: string) => boolean): string {
  const priorityOf = ({ queryKey }: SavedQuery): number => {
    const id = subjectOf(queryKey);
    if (id === undefined) return 0;
    if (hasDraft(id)) return RECENTLY_OPENED + 1;
    return opened.includes(id) ? RECENTLY_OPENED - opened.indexOf(id) : 0;
  };
  const room = {
    details: CHARACTERS_FOR_DETAILS,
    chats: CHARACTERS_FOR_CHATS,
    rest: CHARACTERS_FOR_THE_REST,
  };
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
  });
  const entries = queries
    .map((query) => ({ query, priority: priorityOf(query) }))
    .sort((a, b) => b.priority - a.priority || b.query.state.dataUpdatedAt - a.query.state.dataUpdatedAt)
    .flatMap(({ query }) => {
      const share = shareOf(query);
      if (room[share] < MIN_USEFUL_ROOM) return [];
      const text = JSON.stringify(trimmed(query));
      if (text.length > room[share]) return [];
      room[share] -= text.length;
      return text;
    });
  const head = JSON.stringify({ format: CACHE_FORMAT, signInId, opened }).slice(0, -1);
  return `${head},"queries":[${entries.join(',')}]}`;
}

/** Every answer of the API is a JSON object, and every page has its items. */
function isUsable({ state: { data, dataUpdatedAt } }: SavedQuery): boolean {
  if (!isObject(data) || Date.now() - dataUpdatedAt >= OFFLINE_LIFE_MS) return false;
  return !isPaged(data) || data.pages.every((page) => isObject(page) && 'items' in page);
}

/** Loads the saved queries, and gives the ids that were last opened. */
async function restore(entry: string, signInId: string): Promise<string[]> {
  const { format, opened, queries, ...saved } = JSON.parse(
    (await AsyncStorage.getItem(entry)) ?? '{}',
  ) as SavedCache;
  if (format !== CACHE_FORMAT || saved.signInId !== signInId) return [];
  hydrate(queryClient, { queries: queries.filter(isUsable), mutations: [] });
  return [...opened];
}

/** Loads the admin's saved queries, each marked stale, and saves changes. The function it gives erases them. */
export async function persistQueryCache(
  { adminId, signInId }: Claims,
  hasDraft: (id: string) => boolean,
): Promise<() => Promise<void>> {
  const entry = `rqa/${adminId}/cache`;
  // The server has all of this, so a cache that cannot be read or written only costs the offline view.
  let opened = await restore(entry, signInId).catch((): string[] => []);

  let nextSave: ReturnType<typeof setTimeout> | undefined;
  const saveSoon = (): void => {
    nextSave ??= setTimeout(() => {
      nextSave = undefined;
      AsyncStorage.setItem(entry, cacheText(signInId, opened, hasDraft)).catch(() => undefined);
    }, SAVE_DELAY_MS);
  };
  const stopSaving = queryClient.getQueryCache().subscribe(({ type, query }) => {
    // A screen observes its query; a prefetch does not.
    const id = type === 'observerAdded' && subjectOf(query.queryKey);
    if (id) opened = [...new Set([id, ...opened])].slice(0, RECENTLY_OPENED);
    if (id || type === 'updated') saveSoon();
  });
  // The first screen's data may be here already.
  saveSoon();
  return () => {
    stopSaving();
    clearTimeout(nextSave);
    return AsyncStorage.removeItem(entry);
  };
}
