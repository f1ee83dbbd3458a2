import { lineDetailText, pricingText } from '@rqa/domain/line-words';
import { showMoney } from '@rqa/domain/money';
import type { GoodsType } from '@rqa/domain/quotation-flow';
import type { QuoteLine } from '@rqa/domain/schemas/quotations';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FoldedList } from '@/components/ui/FoldedList';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { color, size, space } from '@/constants/theme';

import { LineNumber } from './LineHeading';

interface LineTableProps {
  lines: readonly QuoteLine[];
  /** The quotation or order that the lines belong to. */
  terms: { type: GoodsType; currency: string };
  /** Draws no more than this many, for a quick first paint. */
  limit?: number;
  onPress?: (line: QuoteLine) => void;
  /** Under the last line: the total. */
  children?: ReactNode;
}

/** The lines in one card, a row each. */
export function LineTable({ lines, terms, limit, onPress, children }: LineTableProps): ReactElement {
  const Line = onPress ? Touchable : View;
  return (
    <Card variant="rows">
      <FoldedList items={lines.slice(0, limit)} noun="lines">
        {(line, index) => (
          <Line
            key={line.key}
            testID={`line-${index + 1}`}
            {...(onPress && { onPress: () => onPress(line) })}
            style={[styles.line, index > 0 && styles.ruled]}
          >
            <LineNumber number={index + 1} />
            <View style={styles.words}>
              <Row spread>
                <AppText variant="strong" style={styles.description}>
                  {line.description}
                </AppText>
                <AppText variant="strong" figures style={styles.total}>
                  {showMoney(line.lineTotal, terms.currency)}
                </AppText>
              </Row>
              <AppText variant="meta" tone="muted">
                {[pricingText(line, lines, terms.currency), lineDetailText(line, terms)]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </View>
          </Line>
        )}
      </FoldedList>
      {children && <View style={[styles.foot, styles.ruled]}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm - 2,
  },
  ruled: { borderTopWidth: 1, borderTopColor: color.hairline },
  words: { flex: 1 },
  description: { flexGrow: 1, flexBasis: 130 },
  total: { marginLeft: 'auto' },
  foot: { paddingVertical: space.sm },
});
