import { useDeferredValue } from 'react';

/** For a FlashList: the rows beyond the screen are drawn only after those on it have been painted. */
export function useDrawDistance(hasRows: boolean): number {
  return useDeferredValue(hasRows, false) ? 300 : 0;
}
