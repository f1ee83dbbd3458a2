import { Component, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { AnchoredScrollViewProps } from './AnchoredScrollView';

interface Anchor {
  row: HTMLElement;
  /** From the top of the frame. */
  distance: number;
}

/**
 * react-native-web has no `maintainVisibleContentPosition`, and a browser's own anchoring is missing in Safari and
 * off at the very top. It is a class because no hook runs just before the page changes.
 */
export class AnchoredScrollView extends Component<AnchoredScrollViewProps> {
  private frame: HTMLElement | undefined;

  private readonly keepScroller = (scroller: ScrollView | null): void => {
    this.frame = scroller?.getScrollableNode();
    Object.assign(this.props.scrollRef, { current: scroller });
    Object.assign(this.props.contentRef, { current: this.frame?.firstElementChild ?? null });
  };

  override getSnapshotBeforeUpdate(): Anchor | null {
    const top = this.frame?.scrollTop ?? 0;
    const [, ...rows] = Array.from(this.frame?.firstElementChild?.children ?? []) as HTMLElement[];
    const row = rows.find(({ offsetTop, offsetHeight }) => offsetTop + offsetHeight > top);
    return row ? { row, distance: row.offsetTop - top } : null;
  }

  override componentDidUpdate(_props: unknown, _state: unknown, anchor: Anchor | null): void {
    if (!this.frame || !anchor?.row.isConnected) return;
    const top = anchor.row.offsetTop - anchor.distance;
    // Setting it needlessly would stop a fling.
    if (Math.abs(top - this.frame.scrollTop) >= 1) this.frame.scrollTop = top;
  }

  override render(): ReactElement {
    const { scrollRef, contentRef, ...props } = this.props;
    return <ScrollView ref={this.keepScroller} {...props} />;
  }
}
