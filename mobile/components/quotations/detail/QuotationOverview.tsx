import { showDate } from '@rqa/domain/calendar';
import { showMoney } from '@rqa/domain/money';
import { awaitsDecision, GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hairline } from '@/components/ui/Hairline';
import { IconText } from '@/components/ui/IconText';
import { Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';
import { useToday } from '@/hooks/device/useClock';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { daysAwayText, statusPillOf } from '@/utils/quotationFacts';

const SHORT_NAME = 60;
const SHORT_REQUIREMENTS = /^.{0,160}$/;

/** The first screenful. Long text starts folded, so that it never pushes the total out of sight. */
export function QuotationOverview({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const { status, customerLabel, storeName, requirements, requestedDate, reviewer } = quotation;
  const today = useToday();
  const admin = useSignedInAdmin();
  const [unfolded, setUnfolded] = useState(false);
  const long =
    Math.max(customerLabel.length, storeName.length) > SHORT_NAME || !SHORT_REQUIREMENTS.test(requirements);
  const upTo = (lines: number): number | undefined => (long && !unfolded ? lines : undefined);
  const waiting = awaitsDecision(status);

  return (
    <Card testID="overview" style={styles.card}>
      <Row spread>
        <AppText variant="reference" selectable>
          {quotation.ref}
        </AppText>
        <Pill {...statusPillOf(quotation)} />
      </Row>
      <Row spread>
        <IconText icon="person-outline" variant="strong" tone="text" numberOfLines={upTo(2)}>
          {customerLabel}
        </IconText>
        <IconText icon="storefront-outline" tone="secondary" numberOfLines={upTo(2)}>
          {quotation.storeCode} · {storeName}
        </IconText>
      </Row>
      <Hairline />
      <Row spread>
        <AppText variant="heading" tone="accent" figures selectable>
          {showMoney(quotation.total, quotation.currency)}
        </AppText>
        <AppText variant="meta" tone="muted">
          {GOODS_LABELS[quotation.type]} · Revision {quotation.currentRevision}
        </AppText>
      </Row>
      <Row spread>
        <IconText icon="calendar-outline" tone={waiting && requestedDate <= today ? 'reject' : 'secondary'}>
          Due {showDate(requestedDate)}, {daysAwayText(today, requestedDate)}
        </IconText>
        {waiting && reviewer && (
          <IconText
            icon="eye-outline"
            tone={reviewer.id === admin.id ? 'muted' : 'revise'}
            numberOfLines={upTo(2)}
          >
            {reviewer.id === admin.id ? 'You are reviewing' : `${reviewer.name} is reviewing`}
          </IconText>
        )}
      </Row>
      <Note label="Requirements" numberOfLines={upTo(3)}>
        {requirements || 'None given'}
      </Note>
      {long && (
        <Button
          label={unfolded ? 'Show less' : 'Show all'}
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          variant="plain"
          compact
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md, gap: space.sm - 2 } });
