import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/**
 * A button that appears where another just was must wait until a double tap is over. False for a moment after
 * mounting, and again whenever `cover` changes: pass whatever shows or hides the button.
 */
export function usePastDoubleTap(cover?: unknown): boolean {
  const [settled, setSettled] = useState<{ cover: unknown } | null>(null);
  if (settled && settled.cover !== cover) setSettled(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ cover }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [cover]);
  return settled !== null;
}
