import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { LIMITS } from '@rqa/domain/limits';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '@/components/shared/frames/TabHeader';
import { FilterChips } from '@/components/ui/FilterChips';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchRow } from '@/components/ui/SearchRow';
import { useScrollAnchoring } from '@/components/ui/useScrollAnchoring';
import { space } from '@/constants/theme';
import type { RecordList } from '@/hooks/lists/useRecordList';

import { ArrivalsPill } from './ArrivalsPill';
import { ExportButton } from './ExportButton';
import type { ListKind } from './listKind';
import { SortButton } from './SortButton';
import { useActiveFilters } from './useActiveFilters';

interface RecordListScreenProps<Row> {
  kind: ListKind;
  list: RecordList<Row>;
  renderRow: (row: Row) => ReactElement;
  /** Quick filters, under the search row. */
  chips?: ReactNode;
}

const idOf = ({ id }: { id: string }): string => id;

/** The whole screen of the quotation or order list. */
export function RecordListScreen<Row extends { id: string }>({
  kind,
  list,
  renderRow,
  chips,
}: RecordListScreenProps<Row>): ReactElement {
  const navigation = useNavigation();
  const filters = useActiveFilters(kind, list);
  const rows = useRef<FlashListRef<Row>>(null);
  const anchoring = useScrollAnchoring();
  useScrollToTop(rows);

  const toTop = (): void => rows.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(() => rows.current?.scrollToOffset({ offset: 0, animated: false }), [list.params]);

  return (
    <Screen header={<TabHeader title={kind.title} />}>
      <View style={styles.controls}>
        <SearchRow
          label={`Search ${kind.name}`}
          placeholder="Reference, name or item"
          maxLength={LIMITS.label}
          value={list.choices.search}
          onChangeText={(search) => list.change({ search })}
          filterCount={filters.length}
          onFilterPress={() => navigation.navigate(kind.filterRoute)}
        />
        {chips}
      </View>
      <View style={styles.rows}>
        <PagedList
          ref={rows}
          testID={`${kind.name}-list`}
          items={list.items}
          source={list}
          keyOf={idOf}
          renderItem={renderRow}
          underTabBar
          header={<FilterChips filters={filters} onClear={list.clear} />}
          summary={
            <>
              <SortButton
                options={kind.sorts}
                value={list.choices.sort}
                onChange={(sort) => list.change({ sort })}
              />
              <ExportButton list={kind.name} params={list.params} />
            </>
          }
          empty={{
            icon: kind.icon,
            message: list.narrowed ? `No ${kind.name} match.` : kind.noneYet,
            action: { label: 'Clear filters', disabled: !list.narrowed, onPress: list.clear },
          }}
          {...anchoring}
        />
        <ArrivalsPill
          count={list.arrivals}
          onPress={() => {
            toTop();
            void list.refetch();
          }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingTop: space.sm, gap: space.xxs },
  rows: { flex: 1 },
});
