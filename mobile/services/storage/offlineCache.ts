import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';

import { OFFLINE_LIFE_MS, queryClient } from '@/config/queryClient';

type SavedQuery = DehydratedState['queries'][number];

/** Raise this when an answer's shape changes: an older cache is then dropped, not misread. */
const CACHE_FORMAT = 1;
const SAVE_DELAY_MS = 400;

// A character takes at most 3 bytes, so together these stay under Android's 2 MB for one entry. Details and
// chats have their own shares, so that a day of reviewing cannot push the lists out.
const CHARACTERS_FOR_DETAILS = 320_000;
const CHARACTERS_FOR_CHATS = 170_000;
const CHARACTERS_FOR_THE_REST = 160_000;
const MESSAGES_PER_CHAT = 30;
/** With less left, the older queries are not even measured. */
const MIN_USEFUL_ROOM = 20_000;

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function shareOf({ queryKey }: SavedQuery): 'details' | 'chats' | 'rest' {
  if (queryKey[0] === 'threads') return 'chats';
  return queryKey[1] === 'detail' ? 'details' : 'rest';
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

/** The most recently loaded queries that fit. */
function cacheText(): string {
  const room = {
    details: CHARACTERS_FOR_DETAILS,
    chats: CHARACTERS_FOR_CHATS,
    rest: CHARACTERS_FOR_THE_REST,
  };
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.transient,
  });
  const entries = queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => {
      const share = shareOf(query);
      if (room[share] < MIN_USEFUL_ROOM) return [];
      const text = JSON.stringify(trimmed(query));
      if (text.length > room[share]) return [];
      room[share] -= text.length;
      return text;
    });
  return `{"format":${CACHE_FORMAT},"queries":[${entries.join(',')}]}`;
}

async function restore(entry: string): Promise<void> {
  const text = await AsyncStorage.getItem(entry);
  const saved = JSON.parse(text ?? '{}') as { format?: number; queries: SavedQuery[] };
  if (saved.format !== CACHE_FORMAT) return;
  const queries = saved.queries.filter(({ state }) => Date.now() - state.dataUpdatedAt < OFFLINE_LIFE_MS);
  hydrate(queryClient, { queries, mutations: [] });
}

/** Loads the admin's saved queries, each marked stale, and saves changes. The function it gives erases them. */
export async function persistQueryCache(adminId: string): Promise<() => Promise<void>> {
  const entry = `rqa/${adminId}/cache`;
  // The server has all of this, so a cache that cannot be read or written only costs the offline view.
  const ignore = (): void => undefined;
  await restore(entry).catch(ignore);

  let nextSave: ReturnType<typeof setTimeout> | undefined;
  const saveSoon = (): void => {
    nextSave ??= setTimeout(() => {
      nextSave = undefined;
      AsyncStorage.setItem(entry, cacheText()).catch(ignore);
    }, SAVE_DELAY_MS);
  };
  const stopSaving = queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && saveSoon());
  // The first screen's data may be here already.
  saveSoon();
  return () => {
    stopSaving();
    clearTimeout(nextSave);
    return AsyncStorage.removeItem(entry);
  };
}
