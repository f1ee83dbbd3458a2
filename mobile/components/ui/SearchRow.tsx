import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { PlainView } from './Plain';
import { SearchField, type SearchFieldProps } from './SearchField';

interface SearchRowProps extends SearchFieldProps {
  /** Without it there is no funnel. */
  onFilterPress?: () => void;
  filterCount?: number;
  /** More IconButtons, in the outline variant. */
  actions?: ReactNode;
}

export function SearchRow({
  onFilterPress,
  filterCount = 0,
  actions,
  ...search
}: SearchRowProps): ReactElement {
  return (
    <PlainView style={styles.row}>
      <PlainView style={styles.search}>
        <SearchField {...search} />
      </PlainView>
      {actions}
      {onFilterPress && (
        <IconButton
          icon={filterCount > 0 ? 'funnel' : 'funnel-outline'}
          label="Filters"
          variant="outline"
          tone="accent"
          count={filterCount}
          countLabel="active"
          onPress={onFilterPress}
        />
      )}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  search: { flex: 1 },
});
