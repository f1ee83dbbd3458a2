import { useNavigation } from '@react-navigation/native';
import { showMoney } from '@rqa/domain/money';
import { ORDER_STAGE_LABELS } from '@rqa/domain/order-flow';
import { QUOTE_STATUS_LABELS } from '@rqa/domain/quotation-flow';
import type { Deal, Thread } from '@rqa/domain/schemas/chat';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { column } from '@/components/ui/column';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { ORDER_STAGE_HUES } from '@/constants/orderStageHues';
import { QUOTE_STATUS_HUES } from '@/constants/quoteStatusHues';
import { color, space } from '@/constants/theme';

function statusPill(quotation: Deal['quotation'], order: Deal['order']): ComponentProps<typeof Pill> {
  if (order) return { label: ORDER_STAGE_LABELS[order.status], hue: ORDER_STAGE_HUES[order.status] };
  if (quotation.closedAt !== null) return { label: 'Closed' };
  return { label: QUOTE_STATUS_LABELS[quotation.status], hue: QUOTE_STATUS_HUES[quotation.status] };
}

/** What the chat is about. It leads to that quotation or order. */
export function DealBar({ thread, deal }: { thread: Thread; deal: Deal }): ReactElement {
  const navigation = useNavigation();
  const order = thread.subjectType === 'order' ? deal.order : null;
  const { id, customerLabel, total, currency } = order ?? deal.quotation;
  const [amount, status] = [showMoney(total, currency), statusPill(deal.quotation, order)];

  const openRecord = (): void => {
    const screen = order ? 'Order' : 'Quotation';
    const below = navigation.getState()?.routes.at(-2);
    if (below?.name === screen && (below.params as { id?: string }).id === id) navigation.goBack();
    else navigation.navigate(screen, { id });
  };
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`Open ${thread.ref}: ${customerLabel}, ${amount}, ${status.label}`}
        onPress={openRecord}
        style={[styles.target, column]}
      >
        <View style={styles.facts}>
          <AppText variant="label" numberOfLines={2} style={styles.customer}>
            {customerLabel}
          </AppText>
          <AppText variant="label" tone="accent" figures>
            {amount}
          </AppText>
          <Pill {...status} />
        </View>
        <Icon name="chevron-forward" size={16} color={color.inputBorder} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: color.card, borderBottomWidth: 1, borderBottomColor: color.hairline },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.card,
    paddingRight: space.gutter,
    paddingVertical: space.xs,
  },
  facts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  customer: { flexGrow: 1, flexBasis: 72 },
});
