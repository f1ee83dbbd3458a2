import { useLayoutEffect, useEffectEvent, useRef, useState } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps } from 'react-native';

import type { AnchoredScrollViewProps } from './AnchoredScrollView';

/** Within this many points of the end, the list counts as at its end. */
const AT_END = 24;
/** A row is on screen once this many points of it are. */
const GLIMPSE = 20;
/** Left above a row that is jumped to, for the day and the unread divider. */
const ROOM_ABOVE = 72;

export interface ScrollSight {
  /** The indexes of the rows on screen. */
  indexes: number[];
  following: boolean;
  /** Within a screen of the first or the last row. */
  nearStart: boolean;
  nearEnd: boolean;
}

interface Layout {
  /** The heights of the scroll view and of its content. */
  frame: number;
  height: number;
  views: HostInstance[];
  rowEdges: { top: number; bottom: number }[];
}

interface ThreadScrollOptions {
  rows: readonly unknown[];
  /** The index of the row to open at, or null for the end. */
  target: number | null;
  /** Whether the last row is the end of the thread. */
  hasEnd: boolean;
  onSight(sight: ScrollSight): void;
}

interface ThreadScroll {
  props: AnchoredScrollViewProps;
  /** For a view in the target row whose foot must be on screen too, however tall the row is. */
  markRef: AnchoredScrollViewProps['contentRef'];
  /** False until it has scrolled to where it opens. */
  placed: boolean;
}

/**
 * Opens a list of rows at its end or at one row, pins it to the end until the admin scrolls up, and reports what is
 * on screen. The list has one header before its rows.
 */
export function useThreadScroll({ rows, target, hasEnd, onSight }: ThreadScrollOptions): ThreadScroll {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<HostInstance>(null);
  const markRef = useRef<HostInstance>(null);
  const [placed, setPlaced] = useState(false);
  // Not state, since several scroll and size events can come between two renders.
  const position = useRef({ offset: 0, height: 0, following: target === null, drawn: false });

  const measure = (): Layout | null => {
    const content = contentRef.current;
    if (!content?.parentElement) return null;
    const views = Array.from(content.children).slice(1, rows.length + 1) as HostInstance[];
    return {
      frame: (content.parentElement as HostInstance).offsetHeight,
      height: content.offsetHeight,
      views,
      rowEdges: views.map(({ offsetTop, offsetHeight }) => ({
        top: offsetTop,
        bottom: offsetTop + offsetHeight,
      })),
    };
  };

  // On a phone each measurement is a native call, too many to repeat for every scroll event.
  const measured = useRef<Layout>(null);

  const report = (offset: number, wentUp: boolean): void => {
    const layout = measured.current;
    if (!layout?.frame) return;
    const { frame, height, rowEdges } = layout;
    const below = height - frame - offset;
    const following = hasEnd && (below < AT_END || (position.current.following && !wentUp));
    position.current.following = following;
    const indexes = rowEdges.flatMap(({ top, bottom }, index) =>
      bottom > offset + GLIMPSE && top < offset + frame - GLIMPSE ? index : [],
    );
    // More rows are asked for only once the first are drawn, so that they do not delay the opening.
    const { drawn } = position.current;
    onSight({ indexes, following, nearStart: drawn && offset < frame, nearEnd: drawn && below < frame });
  };

  const offsetOfRow = (row: HostInstance, frame: number): number => {
    const mark = markRef.current?.getBoundingClientRect().bottom;
    const depth = mark === undefined ? 0 : mark - row.getBoundingClientRect().top;
    return row.offsetTop + Math.max(-ROOM_ABOVE, depth - frame / 2);
  };

  /** Measures anew, and scrolls to where the list must be, if anywhere. Anchoring looks after every other case. */
  const settle = (): boolean => {
    const layout = measure();
    measured.current = layout;
    const row = !placed && target !== null ? layout?.views[target] : undefined;
    if (!layout || !(row || position.current.following)) return false;
    const end = layout.height - layout.frame;
    const y = Math.max(0, row ? Math.min(end, offsetOfRow(row, layout.frame)) : end);
    scrollRef.current?.scrollTo({ y, animated: false });
    report(y, row !== undefined);
    return true;
  };

  const onRowsChanged = useEffectEvent(settle);
  useLayoutEffect(() => void onRowsChanged(), [rows]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset, contentSize } }) => {
    const before = position.current;
    position.current = { ...before, offset: contentOffset.y, height: contentSize.height };
    // An event from before the rows changed would point at the wrong ones.
    if (Math.abs(contentSize.height - (measured.current?.height ?? 0)) > 2) return;
    // Anchoring lowers the offset too, when rows are dropped above.
    report(contentOffset.y, contentOffset.y < before.offset && contentSize.height === before.height);
  };

  return {
    placed,
    markRef,
    props: {
      scrollRef,
      contentRef,
      scrollEventThrottle: 16,
      onScroll,
      onLayout: () => settle() || report(position.current.offset, false),
      onContentSizeChange() {
        position.current.drawn = true;
        settle();
        setPlaced(true);
      },
    },
  };
}
