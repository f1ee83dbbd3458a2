import { createContext, use, useEffect, useId, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

import { createSignal } from '@/utils/signal';

/** A modal that is unmounted reports no dismissal. It leaves without an animation, well within this time. */
const UNMOUNTED_MS = 100;
/** Nor does one that iOS never showed. No other waits for it longer than this. */
const LONGEST_EXIT_MS = 1_000;

/** The id of the modal that this lies in. One opened from inside another is shown over it, and need not wait. */
export const ParentModal = createContext('');

/** The modals that are up. One that is leaving has a timer, which stops the wait for it. */
const modals = new Map<string, { parent: string; timer?: ReturnType<typeof setTimeout> }>();
const oneGone = createSignal();

function markGone(id: string): void {
  clearTimeout(modals.get(id)?.timer);
  if (modals.delete(id)) oneGone.send();
}

function markLeaving(id: string, parent: string, withinMs: number): void {
  clearTimeout(modals.get(id)?.timer);
  modals.set(id, { parent, timer: setTimeout(markGone, withinMs, id) });
}

function whenFree(parent: string, listener: () => void): () => void {
  const check = (): void => {
    if (![...modals.values()].some((modal) => modal.parent === parent)) listener();
  };
  check();
  return oneGone.listen(check);
}

interface ModalTurn {
  /** For `ParentModal`, around the modal's content. */
  id: string;
  shown: boolean;
  onShow: () => void;
  onDismiss: () => void;
}

/**
 * iOS refuses a modal while another is up or still leaving, and says nothing. So there, `shown` follows `visible`
 * only once the others have gone.
 */
export function useModalTurn(visible: boolean): ModalTurn {
  const id = useId();
  const parent = use(ParentModal);
  const takesTurns = Platform.OS === 'ios';
  const [myTurn, setMyTurn] = useState(false);
  if (!visible && myTurn) setMyTurn(false);

  useEffect(
    () => (takesTurns && visible ? whenFree(parent, () => setMyTurn(true)) : undefined),
    [takesTurns, visible, parent],
  );
  // Layout effects, so that they run before the effect above of a modal that opens in the same render.
  useLayoutEffect(
    () => (myTurn ? () => markLeaving(id, parent, LONGEST_EXIT_MS) : undefined),
    [id, parent, myTurn],
  );
  useLayoutEffect(
    () => () => {
      if (modals.has(id)) markLeaving(id, parent, UNMOUNTED_MS);
    },
    [id, parent],
  );

  return {
    id,
    shown: takesTurns ? myTurn : visible,
    onShow: () => void (myTurn && modals.set(id, { parent })),
    onDismiss: () => markGone(id),
  };
}
