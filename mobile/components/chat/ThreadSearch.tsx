import { LIMITS } from '@rqa/domain/limits';
import { searchTerms } from '@rqa/domain/search';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { color, space } from '@/constants/theme';

import { SearchHits } from './SearchHits';

interface ThreadSearchProps {
  threadId: string;
  typed: string;
  onType: (typed: string) => void;
  onChoose: (seq: number) => void;
}

/** Covers the thread, whose scroll position is unchanged. */
export function ThreadSearch({ threadId, typed, onType, onChoose }: ThreadSearchProps): ReactElement {
  const text = useDeferredValue(typed.trim());
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]}>
      <View style={styles.field}>
        <SearchField
          label="Search this chat"
          autoFocus
          maxLength={LIMITS.label}
          value={typed}
          onChangeText={onType}
        />
      </View>
      {searchTerms(text).length === 0 ? (
        <EmptyState
          icon="search-outline"
          message="Find a word, a number or a file's name, anywhere in this chat."
        />
      ) : (
        <SearchHits threadId={threadId} text={text} onChoose={({ seq }) => onChoose(seq)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: color.page },
  field: { paddingHorizontal: space.gutter, paddingTop: space.gutter },
});
