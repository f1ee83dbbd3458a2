import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { color, space } from '@/constants/theme';
import { Card } from './Card';

const boneWidths: readonly (readonly [DimensionValue, DimensionValue])[] = [
  ['38%', '22%'],
  ['46%', '28%'],
  ['30%', '26%'],
];

/** Grey cards in the shape of what is coming. */
export function LoadingState({
  label = 'Loading',
  cards = 4,
}: {
  label?: string;
  cards?: number;
}): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.stack}>
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card} style={[styles.card, { opacity: 1 - card / (cards + 1) }]}>
          {boneWidths.map(([left, right]) => (
            <View key={String(left)} style={styles.row}>
              <View style={[styles.bone, { width: left }]} />
              <View style={[styles.bone, { width: right }]} />
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.gutter },
  card: { gap: 22, paddingVertical: space.lg },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  bone: { height: 14, borderRadius: 7, backgroundColor: color.hairline },
});
