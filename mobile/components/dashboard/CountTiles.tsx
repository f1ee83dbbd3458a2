import { WITH_UNIT_STAGES } from '@rqa/domain/order-flow';
import type { Dashboard } from '@rqa/domain/schemas/overview';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { SideBySide } from '@/components/ui/SideBySide';
import { Touchable } from '@/components/ui/Touchable';
import { color, radius, space, type Hue } from '@/constants/theme';
import { useOpenList } from '@/hooks/lists/useOpenList';
import type { RecordListName } from '@/hooks/lists/useRecordList';
import type { ListChoices } from '@/store/filters';

export type Scope = Pick<ListChoices, 'storeId' | 'unitId'>;

interface Tile {
  figure: keyof Dashboard['counts'] | 'overdue';
  label: string;
  icon: IconName;
  hue: Hue;
  /** The list, and its filters, that holds exactly the records counted. */
  opens: [RecordListName, Partial<ListChoices>];
}

const TILES: Tile[] = [
  {
    figure: 'submitted',
    label: 'Submitted',
    icon: 'mail-unread-outline',
    hue: 'blue',
    opens: ['quotations', { statuses: ['submitted'] }],
  },
  {
    figure: 'underReview',
    label: 'Under review',
    icon: 'eye-outline',
    hue: 'sky',
    opens: ['quotations', { statuses: ['under_review'] }],
  },
  {
    figure: 'awaitingDocuments',
    label: 'Awaiting documents',
    icon: 'document-attach-outline',
    hue: 'green',
    opens: ['quotations', { statuses: ['approved'] }],
  },
  {
    figure: 'inProduction',
    label: 'In production',
    icon: 'construct-outline',
    hue: 'amber',
    opens: ['orders', { statuses: WITH_UNIT_STAGES }],
  },
  {
    figure: 'dispatched',
    label: 'Dispatched',
    icon: 'paper-plane-outline',
    hue: 'violet',
    opens: ['orders', { statuses: ['dispatched'] }],
  },
  {
    figure: 'overdue',
    label: 'Overdue',
    icon: 'alarm-outline',
    hue: 'red',
    opens: ['orders', { overdue: true }],
  },
];

const PAIRS = [0, 2, 4].map((first) => TILES.slice(first, first + 2));

export function CountTiles({ figures, scope }: { figures: Dashboard; scope: Scope }): ReactElement {
  const openList = useOpenList();
  const counts = { ...figures.counts, overdue: figures.overdue.count };
  return (
    <Card style={styles.card}>
      {PAIRS.map((pair, row) => (
        <SideBySide key={row} minWidth={136}>
          {pair.map(({ figure, label, icon, hue, opens: [list, filters] }) => (
            <Touchable
              key={figure}
              aria-label={`${label}, ${counts[figure]}`}
              onPress={() => openList(list, { ...scope, ...filters })}
              style={styles.tile}
            >
              <IconCircle icon={icon} hue={hue} size={34} />
              <View style={styles.words}>
                <AppText variant="meta" tone="muted">
                  {label}
                </AppText>
                <AppText variant="reference" figures>
                  {counts[figure].toLocaleString('en-IN')}
                </AppText>
              </View>
            </Touchable>
          ))}
        </SideBySide>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.sm, paddingHorizontal: space.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: color.page,
  },
  words: { flex: 1 },
});
