import { useNavigation } from '@react-navigation/native';
import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { takesRevision } from '@rqa/domain/quotation-actions';
import { awaitsDecision, GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { QuotationSummary } from '@rqa/domain/schemas/quotations';
import { counted } from '@rqa/domain/text';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnsentPill } from '@/components/chat/UnsentMarks';
import { UnreadPill } from '@/components/shared/lists/UnreadPill';
import { PendingPill } from '@/components/shared/records/PendingNotice';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { Pill } from '@/components/ui/Pill';
import { RecordCard } from '@/components/ui/RecordCard';
import { space, textLength } from '@/constants/theme';
import { useHasDraft } from '@/hooks/actions/useDraft';
import { prefetchQuotation } from '@/hooks/quotations/quotationQueries';
import { reviewRoute } from '@/hooks/quotations/useReviewQueue';
import { elapsedText } from '@/utils/instants';
import { statusPillOf } from '@/utils/quotationFacts';

import { StoreAnswerMark } from './StoreAnswerMark';

const LONG_WAIT_MS = 24 * 60 * 60 * 1000;
/** A row that is scrolled past sooner costs no request. */
const LINGER_MS = 600;

interface QuotationRowProps {
  quotation: QuotationSummary;
  now: number;
  today: string;
  adminId: string;
}

/** Whose turn it is, and since when. */
function waitOf({
  status,
  closedAt,
  waitingSince,
  revisedAt,
}: QuotationSummary): { label: string; since: number } | null {
  if (awaitsDecision(status)) return { label: 'Waiting', since: waitingSince };
  return status === 'revision_requested' && !closedAt ? { label: 'With store', since: revisedAt } : null;
}

export const QuotationRow = memo(function QuotationRow({
  quotation,
  now,
  today,
  adminId,
}: QuotationRowProps): ReactElement {
  const navigation = useNavigation();
  const { id, status, reviewer, requestedDate, firstItem, lineCount, documentsToCheck } = quotation;
  const undecided = awaitsDecision(status);
  const waitingFor = waitOf(quotation);
  const hasDraft = useHasDraft('revision', id) && takesRevision(quotation);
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
      status={statusPillOf(quotation)}
      customer={quotation.customerLabel}
      store={quotation.storeName}
      date={`${pastDue ? 'Was due' : 'Due'} ${showDate(requestedDate)}`}
      overdue={pastDue}
      amount={showMoney(quotation.total, quotation.currency)}
      wait={
        waitingFor && (
          <AppText variant="meta" tone={now - waitingFor.since >= LONG_WAIT_MS ? 'revise' : 'muted'}>
            {waitingFor.label} {elapsedText(waitingFor.since, now)}
          </AppText>
        )
      }
      marks={
        <>
          <PendingPill id={id} />
          {hasDraft && <Pill label="Draft" hue="violet" />}
          <UnsentPill threadIds={[quotation.threadId]} />
          <UnreadPill count={quotation.unreadCount} />
        </>
      }
      onPress={() => {
        prefetchQuotation(id);
        navigation.navigate('Quotation', reviewRoute(id, 'quotations'));
      }}
    >
      <View style={styles.goods}>
        <IconText icon="diamond-outline" tone="secondary" numberOfLines={1}>
          {GOODS_LABELS[quotation.type]} · {firstItem}
        </IconText>
        {lineCount > 1 && (
          <AppText variant="meta" tone="muted" style={styles.more}>
            +{lineCount - 1}
          </AppText>
        )}
      </View>
      <StoreAnswerMark quotation={quotation} />
      {documentsToCheck > 0 && (
        <Pill
          label={`${counted(documentsToCheck, 'document')} to check`}
          hue="amber"
          icon="document-text-outline"
        />
      )}
      {undecided && reviewer && (
        <IconText icon="eye-outline" numberOfLines={1} style={styles.reviewer}>
          {reviewer.id === adminId ? 'You' : reviewer.name}
        </IconText>
      )}
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  goods: {
    flexDirection: 'row',
    gap: space.xs,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(100),
    minWidth: 0,
  },
  reviewer: { maxWidth: textLength(72) },
  more: { flexShrink: 0 },
});
