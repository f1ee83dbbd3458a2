import { lineDetailText } from '@rqa/domain/line-words';
import { showMoney } from '@rqa/domain/money';
import type { GoodsType } from '@rqa/domain/quotation-flow';
import type { QuoteLine } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { color, radius, space } from '@/constants/theme';

import { LineHeading } from './LineHeading';

interface LineCardProps {
  line: QuoteLine;
  number: number;
  /** The quotation or order that the line belongs to. */
  terms: { type: GoodsType; currency: string };
  /** Opens the line's past prices. */
  onPress?: () => void;
}

export function LineCard({ line, number, terms, onPress }: LineCardProps): ReactElement {
  const cells = [
    { head: 'Qty', value: String(line.quantity), align: 'left' },
    { head: 'Unit price', value: showMoney(line.unitPrice, terms.currency), align: 'right' },
    { head: 'Line total', value: showMoney(line.lineTotal, terms.currency), align: 'right' },
  ] as const;
  return (
    <Card onPress={onPress} testID={`line-${number}`}>
      <LineHeading number={number} title={line.description} detail={lineDetailText(line, terms)}>
        {onPress && <Icon name="pricetags-outline" size={18} color={color.inputBorder} />}
      </LineHeading>
      <View style={styles.table}>
        {cells.map(({ head, value, align }) => (
          <View key={head} style={styles.cell}>
            <AppText variant="pill" tone="accent" align={align} style={styles.head}>
              {head}
            </AppText>
            <AppText variant="strong" align={align} figures style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A cell that does not fit moves to the next row, so no amount is cut.
  table: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: color.hairline,
    borderRadius: radius.input,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
  head: { paddingHorizontal: space.sm, paddingVertical: space.xs, backgroundColor: color.accentTint },
  value: { paddingHorizontal: space.sm, paddingVertical: space.xs + 2 },
});
