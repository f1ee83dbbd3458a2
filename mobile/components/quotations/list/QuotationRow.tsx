import { useNavigation } from '@react-navigation/native';
import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { awaitsDecision, GOODS_LABELS, QUOTE_STATUS_LABELS } from '@rqa/domain/quotation-flow';
import type { QuotationSummary } from '@rqa/domain/schemas/quotations';
import { memo, useEffect, type ReactElement } from 'react';

import { UnreadPill } from '@/components/shared/lists/UnreadPill';
import { PendingPill } from '@/components/shared/records/PendingNotice';
import { IconText } from '@/components/ui/IconText';
import { Pill } from '@/components/ui/Pill';
import { RecordCard } from '@/components/ui/RecordCard';
import { QUOTE_STATUS_HUES } from '@/constants/quoteStatusHues';
import { prefetchQuotation } from '@/hooks/quotations/quotationQueries';
import { elapsedText } from '@/utils/instants';

const LONG_WAIT_MS = 24 * 60 * 60 * 1000;
/** A row that is scrolled past sooner costs no request. */
const LINGER_MS = 600;

interface QuotationRowProps {
  quotation: QuotationSummary;
  now: number;
  today: string;
  adminId: string;
}

export const QuotationRow = memo(function QuotationRow({
  quotation,
  now,
  today,
  adminId,
}: QuotationRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, status, reviewer, waitingSince, requestedDate } = quotation;
  const undecided = awaitsDecision(status);
  const pastDue = undecided && requestedDate < today;
  // One that is likely to be opened is fetched ahead, so that it shows at once on a poor connection.
  useEffect(() => {
    if (!undecided) return;
    const timer = setTimeout(() => prefetchQuotation(id), LINGER_MS);
    return () => clearTimeout(timer);
  }, [id, undecided]);

  return (
    <RecordCard
      testID="quotation-row"
      reference={quotation.ref}
      status={{ label: QUOTE_STATUS_LABELS[status], hue: QUOTE_STATUS_HUES[status] }}
      customer={quotation.customerLabel}
      store={quotation.storeName}
      date={`${pastDue ? 'Was due' : 'Due'} ${showDate(requestedDate)}`}
      overdue={pastDue}
      amount={showMoney(quotation.total, quotation.currency)}
      onPress={() => {
        prefetchQuotation(id);
        navigation.navigate('Quotation', { id });
      }}
    >
      <PendingPill id={id} />
      <Pill label={GOODS_LABELS[quotation.type]} />
      {undecided && quotation.resubmitted && <Pill label="Resubmitted" hue="violet" />}
      {undecided && (
        <IconText icon="time-outline" tone={now - waitingSince >= LONG_WAIT_MS ? 'revise' : 'muted'}>
          Waiting {elapsedText(waitingSince, now)}
        </IconText>
      )}
      {undecided && reviewer && (
        <IconText icon="eye-outline" numberOfLines={1}>
          {reviewer.id === adminId ? 'You' : reviewer.name}
        </IconText>
      )}
      <UnreadPill count={quotation.unreadCount} />
    </RecordCard>
  );
});
