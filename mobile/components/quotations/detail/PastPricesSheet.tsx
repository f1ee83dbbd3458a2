import { StackActions, useNavigation } from '@react-navigation/native';
import { lineDetailText, pricingText } from '@rqa/domain/line-words';
import type { PricedLine, QuoteTerms } from '@rqa/domain/lines';
import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailedState } from '@/components/ui/FailedState';
import { Hairline } from '@/components/ui/Hairline';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { color, space } from '@/constants/theme';
import { usePastPrices } from '@/hooks/quotations/useQuotationReview';
import { dayText } from '@/utils/instants';

interface PastPricesSheetProps {
  quotation: QuotationDetail;
  line: QuoteLine;
  onClose: () => void;
}

export function PastPricesSheet({ quotation, line, onClose }: PastPricesSheetProps): ReactElement {
  const { data, error, isFetching, refetch } = usePastPrices(quotation.id, line.key);
  const navigation = useNavigation();
  const open = (id: string): void => {
    onClose();
    navigation.dispatch(StackActions.push('Quotation', { id }));
  };
  return (
    <Sheet visible title="Past prices" onClose={onClose} testID="past-prices">
      <PriceRow origin="This line" line={line} terms={quotation} tone="accent" />
      {data?.items.map((past, index) => (
        <Fragment key={index}>
          <Hairline />
          <Touchable onPress={() => open(past.quotationId)} style={styles.past}>
            <PriceRow
              origin={`${past.storeName} · ${dayText(past.approvedAt)} · ${past.ref}`}
              line={past}
              terms={quotation}
              tone="text"
            />
            <Icon name="chevron-forward" size={18} color={color.inputBorder} />
          </Touchable>
        </Fragment>
      ))}
      {data?.items.length === 0 && (
        <EmptyState
          icon="pricetags-outline"
          message={`No line like this has been approved in ${quotation.currency} yet.`}
        />
      )}
      {!data &&
        (error ? (
          <FailedState cause={error.message} retrying={isFetching} onRetry={() => void refetch()} />
        ) : (
          <LoadingState cards={2} />
        ))}
    </Sheet>
  );
}

interface PriceRowProps {
  origin: string;
  line: PricedLine;
  terms: QuoteTerms;
  tone: 'accent' | 'text';
}

function PriceRow({ origin, line, terms, tone }: PriceRowProps): ReactElement {
  const details = [pricingText(line, [], terms.currency), lineDetailText(line, terms)];
  return (
    <View style={styles.price}>
      <Row spread>
        <AppText variant="strong" tone={tone} numberOfLines={2} style={styles.description}>
          {line.description}
        </AppText>
        <AppText variant="cardTitle" tone={tone} figures>
          {showMoney(line.lineTotal, terms.currency)}
        </AppText>
      </Row>
      <AppText variant="meta" tone="secondary" figures>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="meta" tone="muted">
        {origin}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  past: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  description: { flexGrow: 1, flexBasis: 140 },
  price: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
});
