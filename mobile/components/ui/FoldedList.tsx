import { useState, type ReactElement } from 'react';

import { Button } from './Button';

interface FoldedListProps<Item> {
  items: readonly Item[];
  /** In the plural, for "Show all 200 lines". */
  noun: string;
  /** Returns a keyed element. */
  children: (item: Item, index: number) => ReactElement;
}

const SHOWN_AT_FIRST = 12;

/** Keeps a long list from burying the sections under it. */
export function FoldedList<Item>({ items, noun, children }: FoldedListProps<Item>): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map(children)}
      {shown.length < items.length && (
        <Button
          label={`Show all ${items.length} ${noun}`}
          icon="chevron-down"
          variant="outline"
          onPress={() => setUnfolded(true)}
        />
      )}
    </>
  );
}
