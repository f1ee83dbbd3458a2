import type { ReactElement, RefObject } from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps, type View } from 'react-native';

export interface AnchoredScrollViewProps extends ScrollViewProps {
  scrollRef: RefObject<ScrollView | null>;
  /** The view that holds the children. */
  contentRef: RefObject<HostInstance | null>;
}

// It never changes: iOS keeps a stale frame when it is switched off and on.
const ANCHOR = { minIndexForVisible: 1 };

/** Holds what is on screen still while children come and go above it. The first child is a header, and no anchor. */
export function AnchoredScrollView({
  scrollRef,
  contentRef,
  ...props
}: AnchoredScrollViewProps): ReactElement {
  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef as RefObject<View>}
      maintainVisibleContentPosition={ANCHOR}
      {...props}
    />
  );
}
