import { LIMITS } from '@rqa/domain/limits';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { SearchRow } from '@/components/ui/SearchRow';

/** Long enough to skip the keys of a quick burst, short enough not to be felt. */
const TYPING_PAUSE_MS = 70;

interface ListSearchProps {
  label: string;
  search: string;
  onSearch: (search: string) => void;
  filterCount: number;
  onFilterPress: () => void;
}

/** It holds the text itself, so that a key press re-renders the field and not the list. */
export function ListSearch({ search, onSearch, ...row }: ListSearchProps): ReactElement {
  // Null once the list has taken the text, so that a change from outside, as by Clear filters, shows here.
  const [typed, setTyped] = useState<string | null>(null);
  const commit = useEffectEvent((text: string) => {
    onSearch(text);
    setTyped((latest) => (latest === text ? null : latest));
  });
  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => commit(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <SearchRow
      {...row}
      placeholder="Reference, customer or store"
      maxLength={LIMITS.label}
      value={typed ?? search}
      onChangeText={setTyped}
    />
  );
}
