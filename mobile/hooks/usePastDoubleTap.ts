import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** A sheet's button rises where the one that opened it was, so it waits until a double tap is over. */
export function usePastDoubleTap(): boolean {
  const [past, setPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPast(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return past;
}
