import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { PendingNotice, PendingPill } from '@/components/shared/records/PendingNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { PagedList } from '@/components/ui/PagedList';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { space, type Hue } from '@/constants/theme';
import { useOnline } from '@/hooks/device/useOnline';
import { newEntryId } from '@/hooks/directory/useDirectoryActions';
import type { DirectoryName } from '@/services/api/directory';
import { compareNames } from '@/utils/ordering';

export interface DirectoryLook {
  directory: DirectoryName;
  title: string;
  icon: IconName;
  hue: Hue;
  noneYet: string;
  addLabel: string;
}

interface DirectoryListProps<Entry> {
  look: DirectoryLook;
  query: UseQueryResult<Entry[]>;
  /** The line under the name, which the search covers too, and any pills after the active state. */
  describe(entry: Entry): { detail: string; tags: string[] };
  onOpen(entry: Entry): void;
  onAdd(): void;
}

const folded = (text: string): string => text.normalize('NFKC').trim().toLowerCase();

/** The stores, the units or the staff, by name. */
export function DirectoryList<Entry extends { id: string; name: string; active: boolean }>({
  look,
  query,
  describe,
  onOpen,
  onAdd,
}: DirectoryListProps<Entry>): ReactElement {
  const { data, error, isFetching, refetch } = query;
  const online = useOnline();
  const [search, setSearch] = useState('');
  const wanted = folded(search);
  const plural = look.title.toLowerCase();
  const entries = (data ?? [])
    .filter((entry) => folded(`${entry.name} ${describe(entry).detail}`).includes(wanted))
    .sort((a, b) => compareNames(a.name, b.name));

  const renderEntry = (entry: Entry): ReactElement => {
    const { detail, tags } = describe(entry);
    return (
      <Card testID="directory-row" onPress={() => onOpen(entry)} style={styles.card}>
        <IconCircle icon={look.icon} hue={entry.active ? look.hue : 'grey'} />
        <View style={styles.words}>
          <Row spread>
            <AppText variant="cardTitle">{entry.name}</AppText>
            <Pill label={entry.active ? 'Active' : 'Inactive'} hue={entry.active ? 'green' : 'grey'} />
          </Row>
          <Row>
            <AppText variant="meta" tone="muted">
              {detail}
            </AppText>
            <PendingPill id={entry.id} />
            {tags.map((tag) => (
              <Pill key={tag} label={tag} />
            ))}
          </Row>
        </View>
      </Card>
    );
  };

  return (
    <Screen
      header={<StackHeader title={look.title} />}
      footer={
        <>
          <PendingNotice id={newEntryId(look.directory)} />
          <Button label={look.addLabel} icon="add" disabled={!online} onPress={onAdd} />
        </>
      }
    >
      <View style={styles.search}>
        <SearchField label={`Search ${plural}`} value={search} onChangeText={setSearch} />
      </View>
      <PagedList
        items={entries}
        keyOf={({ id }) => id}
        renderItem={renderEntry}
        source={{
          isPending: !data,
          isFetching,
          isPaused: !online,
          error: error?.kind === 'offline' ? null : error,
          refetch,
        }}
        summary={
          entries.length > 0 && `${entries.filter(({ active }) => active).length} of ${entries.length} active`
        }
        maintainVisibleContentPosition={{ disabled: true }}
        empty={{
          icon: look.icon,
          message: wanted ? `No ${plural} match.` : look.noneYet,
          action: { label: 'Clear filters', disabled: !wanted, onPress: () => setSearch('') },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
});
