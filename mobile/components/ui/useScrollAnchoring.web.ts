import { useState } from 'react';

import type { ScrollAnchoring } from './useScrollAnchoring';

/** A browser's scroll view has no `autoscrollToTopThreshold`, so anchoring is off at the top. */
export function useScrollAnchoring(): ScrollAnchoring {
  const [atTop, setAtTop] = useState(true);
  return {
    maintainVisibleContentPosition: { disabled: atTop },
    onScroll: ({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0),
  };
}
