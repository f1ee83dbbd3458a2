import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

import { createSignal } from '@/utils/signal';

/** A modal that is unmounted reports no dismissal. It leaves without an animation, well within this time. */
const UNMOUNTED_MS = 100;
/** Nor does one that iOS never showed. No other waits for it longer than this. */
const LONGEST_EXIT_MS = 1_000;

/** The modals on their way out, each with the timer that stops waiting for it. */
const leaving = new Map<string, ReturnType<typeof setTimeout>>();
const allLeft = createSignal();

function markGone(id: string): void {
  clearTimeout(leaving.get(id));
  if (leaving.delete(id) && leaving.size === 0) allLeft.send();
}

function markLeaving(id: string, withinMs: number): void {
  clearTimeout(leaving.get(id));
  leaving.set(id, setTimeout(markGone, withinMs, id));
}

function whenAllLeft(listener: () => void): () => void {
  if (leaving.size === 0) listener();
  return allLeft.listen(listener);
}

/**
 * iOS refuses a modal while another is still leaving the screen, and says nothing. So there, `shown` follows
 * `visible` only once the others have gone. Give `onDismiss` to the modal.
 */
export function useModalTurn(visible: boolean): { shown: boolean; onDismiss: () => void } {
  const id = useId();
  const takesTurns = Platform.OS === 'ios';
  const [myTurn, setMyTurn] = useState(false);
  if (!visible && myTurn) setMyTurn(false);

  useEffect(
    () => (takesTurns && visible ? whenAllLeft(() => setMyTurn(true)) : undefined),
    [takesTurns, visible],
  );
  // Layout effects, so that they run before the effect above of a modal that opens in the same render.
  useLayoutEffect(() => (myTurn ? () => markLeaving(id, LONGEST_EXIT_MS) : undefined), [id, myTurn]);
  useLayoutEffect(
    () => () => {
      if (leaving.has(id)) markLeaving(id, UNMOUNTED_MS);
    },
    [id],
  );

  return { shown: takesTurns ? myTurn : visible, onDismiss: () => markGone(id) };
}
