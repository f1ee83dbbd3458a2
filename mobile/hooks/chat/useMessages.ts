import { mergeRuns, runsMeet, unbrokenUpTo } from '@rqa/domain/message-runs';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { queryClient } from '@/config/queryClient';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { fetchMessages } from '@/services/api/chat';
import { toFailure, type ApiFailure } from '@/services/api/failure';
import { showToast } from '@/services/device/toasts';

import { knownMessages, latestMessagesQuery, type Messages } from './messageCache';
import { between, STEP, withArrivals, withStep, type Side } from './messageWindow';

const NONE: Messages = [];
/** Messages shown before one that is jumped to. */
const CONTEXT = 5;

export interface ThreadEdge {
  hasMore: boolean;
  loading: boolean;
  failure: ApiFailure | null;
  load(): void;
}

interface WindowState {
  /** The unbroken run of messages that is drawn. */
  shown: Messages;
  /** Whether the admin is at the end, so that new messages scroll into view. */
  following: boolean;
  /** The message jumped to. The serial changes with each jump. */
  place: { seq: number | null; serial: number };
}

export interface MessageWindow extends WindowState {
  latest: UseQueryResult<Messages>;
  older: ThreadEdge;
  newer: ThreadEdge;
  setFollowing(following: boolean): void;
  /** Null goes back to the newest. Resolves to whether it got there. */
  jumpTo(seq: number | null): Promise<boolean>;
}

/** The messages in a range: the device's own if they include the `wanted` one, and otherwise the server's. */
async function loadRange(threadId: string, first: number, last: number, wanted: number): Promise<Messages> {
  const cached = knownMessages(threadId) ?? NONE;
  const onDevice = between(cached, first, Math.min(last, unbrokenUpTo(cached)));
  if (onDevice.some(({ seq }) => seq === wanted)) return onDevice;

  const range = { afterSeq: Math.max(0, first - 1), beforeSeq: last + 1 };
  const { items } = await fetchMessages(threadId, range, { limit: last - first + 1 });
  queryClient.setQueryData<Messages>(cacheKeys.threads.messages(threadId), (known) =>
    known && runsMeet(items, known) && runsMeet(known, items) ? mergeRuns(known, items) : undefined,
  );
  return items;
}

async function loadAround(threadId: string, seq: number): Promise<Messages | null> {
  try {
    const around = await loadRange(threadId, seq - CONTEXT, seq + STEP / 2, seq);
    if (around.some((message) => message.seq === seq)) return around;
    throw new Error('This chat has no such message.');
  } catch (error) {
    showToast('error', 'Could not go to that message', { detail: toFailure(error).message });
    return null;
  }
}

/** A jump to the newest shows nothing at first, and `withArrivals` fills it. */
function jumpedTo(seq: number | null, shown: Messages): (state: WindowState) => WindowState {
  return ({ place }) => ({ shown, following: seq === null, place: { seq, serial: place.serial + 1 } });
}

function useEdge(hasMore: boolean, loadStep: () => Promise<void>): ThreadEdge {
  const { mutate, isPending, error } = useMutation({ mutationFn: loadStep });
  return {
    hasMore,
    loading: isPending,
    failure: error,
    load: () => void (hasMore && !isPending && mutate()),
  };
}

/** The part of a thread that is drawn. It opens at the newest message, or at `openAt`. */
export function useMessages(threadId: string, openAt?: number): MessageWindow {
  const latest = useQuery(latestMessagesQuery(threadId));
  const end = latest.data ?? NONE;
  const [state, setState] = useState<WindowState>({
    shown: NONE,
    following: openAt === undefined,
    place: { seq: null, serial: 0 },
  });
  const shown = withArrivals(state.shown, end, state.following);
  if (shown !== state.shown) setState({ ...state, shown });

  const [firstSeq, lastSeq] = [shown[0]?.seq ?? 1, shown.at(-1)?.seq ?? 0];
  const extend = async (side: Side): Promise<void> => {
    const step = await (side === 'older'
      ? loadRange(threadId, firstSeq - STEP, firstSeq - 1, firstSeq - 1)
      : loadRange(threadId, lastSeq + 1, lastSeq + STEP, lastSeq + 1));
    setState((now) => ({ ...now, shown: withStep(now.shown, step, side) }));
  };
  const older = useEdge(firstSeq > 1, () => extend('older'));
  const newer = useEdge(lastSeq < unbrokenUpTo(end), () => extend('newer'));

  const jumpTo = async (seq: number | null): Promise<boolean> => {
    const around = seq === null ? NONE : await loadAround(threadId, seq);
    if (around) setState(jumpedTo(seq, around));
    return around !== null;
  };

  useEffect(() => {
    if (openAt === undefined) return;
    void loadAround(threadId, openAt).then((around) => setState(jumpedTo(around && openAt, around ?? NONE)));
  }, [threadId, openAt]);

  const setFollowing = (following: boolean): void =>
    setState((now) => (now.following === following ? now : { ...now, following }));

  return { ...state, shown, latest, older, newer, setFollowing, jumpTo };
}
