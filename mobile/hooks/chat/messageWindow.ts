// A chat draws a bounded run of messages at their true heights, and slides it along the thread. A recycling list
// guesses the heights of rows that it has not drawn, and with uneven messages its jumps and drags land screens away.
import { mergeRuns, runsMeet, unbrokenUpTo } from '@rqa/domain/message-runs';

import type { Messages } from './messageCache';

/** Messages drawn on opening: a screenful, so that it paints soon. */
const OPENING = 12;
/** Messages added at a time. */
export const STEP = 30;
/** Beyond this many, messages are dropped from the far end. */
const MOST_DRAWN = 120;

export type Side = 'older' | 'newer';

export function between(messages: Messages, first: number, last: number): Messages {
  return messages.filter(({ seq }) => seq >= first && seq <= last);
}

/** A step that arrives after a jump may not adjoin what is shown, and is then ignored. */
export function withStep(shown: Messages, step: Messages, side: Side): Messages {
  if (!runsMeet(step, shown) || !runsMeet(shown, step)) return shown;
  const run = mergeRuns(shown, step);
  return side === 'older' ? run.slice(0, MOST_DRAWN) : run.slice(-MOST_DRAWN);
}

/**
 * Takes in the thread's newest messages. Unless the admin is following the end, nothing shown is dropped, so their
 * place is safe however many arrive. With nothing to add it returns `shown` itself.
 */
export function withArrivals(shown: Messages, end: Messages, following: boolean): Messages {
  const [last, newest] = [shown.at(-1)?.seq ?? 0, unbrokenUpTo(end)];
  if (newest <= last) return shown;
  const adjoins = shown.length > 0 && newest - last <= STEP && runsMeet(shown, end);
  if (adjoins && (following || shown.length + newest - last <= MOST_DRAWN))
    return withStep(shown, between(end, last + 1, newest), 'newer');
  return following ? between(end, newest - OPENING + 1, newest) : shown;
}
