import type { FlashListProps } from '@shopify/flash-list';

export type ScrollAnchoring = Pick<FlashListProps<unknown>, 'maintainVisibleContentPosition' | 'onScroll'>;

// Never switched off and on: that replaces FlashList's anchor view, and iOS then scrolls by the old one's frame.
const ANCHORING: ScrollAnchoring = { maintainVisibleContentPosition: { autoscrollToTopThreshold: 1 } };

/** List props under which rows added above leave the view where it is, but are seen by someone at the top. */
export function useScrollAnchoring(): ScrollAnchoring {
  return ANCHORING;
}
