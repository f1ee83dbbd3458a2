import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { IconButton } from './IconButton';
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
    <View style={styles.row}>
      <View style={styles.search}>
        <SearchField {...search} />
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  search: { flex: 1 },
});
