import type { PricedLine, QuoteTerms } from '@rqa/domain/lines';
import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail, QuoteLine } from '@rqa/domain/schemas/quotations';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { FailedState } from '@/components/ui/FailedState';
import { Hairline } from '@/components/ui/Hairline';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { usePastPrices } from '@/hooks/quotations/useQuotationReview';
import { dayText } from '@/utils/instants';
import { perCaratText } from '@/utils/lineText';

interface PastPricesSheetProps {
  quotation: QuotationDetail;
  line: QuoteLine;
  onClose: () => void;
}

export function PastPricesSheet({ quotation, line, onClose }: PastPricesSheetProps): ReactElement {
  const { data, error, isFetching, refetch } = usePastPrices(quotation.id, line.key);
  return (
    <Sheet visible title="Past prices" onClose={onClose} testID="past-prices">
      <PriceRow title="This line" origin={line.description} line={line} terms={quotation} tone="accent" />
      {data?.items.map((past, index) => (
        <Fragment key={index}>
          <Hairline />
          <PriceRow
            title={past.storeName}
            origin={`${dayText(past.approvedAt)} · ${past.ref}`}
            line={past}
            terms={quotation}
            tone="text"
          />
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
  title: string;
  origin: string;
  line: PricedLine;
  terms: QuoteTerms;
  tone: 'accent' | 'text';
}

function PriceRow({ title, origin, line, terms, tone }: PriceRowProps): ReactElement {
  const perCarat = perCaratText(line, terms.currency);
  return (
    <View>
      <Row spread>
        <AppText variant="strong" tone={tone}>
          {title}
        </AppText>
        <AppText variant="cardTitle" tone={tone} figures>
          {showMoney(line.unitPrice, terms.currency)}
        </AppText>
      </Row>
      <Row spread>
        <AppText variant="meta" tone="muted" numberOfLines={2}>
          {origin}
        </AppText>
        {perCarat && (
          <AppText variant="meta" tone="secondary" figures>
            {line.caratWeight} ct at {perCarat}
          </AppText>
        )}
      </Row>
    </View>
  );
}
