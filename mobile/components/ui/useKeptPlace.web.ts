import { useState } from 'react';

import type { KeptPlace } from './useKeptPlace';

/** A browser's scroll view has no `autoscrollToTopThreshold`, so at the top the place is not kept at all. */
export function useKeptPlace(): KeptPlace {
  const [atTop, setAtTop] = useState(true);
  return {
    maintainVisibleContentPosition: { disabled: atTop },
    onScroll: ({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0),
  };
}
