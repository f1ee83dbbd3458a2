import type { ReactElement } from 'react';

import { RecordListScreen } from '@/components/shared/lists/RecordListScreen';
import { useNow, useToday } from '@/hooks/device/useClock';
import { useQuotationList } from '@/hooks/quotations/useQuotationList';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

import { QUOTATION_LIST } from './quotationListKind';
import { QuotationRow } from './QuotationRow';
import { StatusChips } from './StatusChips';

export function QuotationList(): ReactElement {
  const list = useQuotationList();
  const adminId = useSignedInAdmin().id;
  const now = useNow();
  const today = useToday();
  return (
    <RecordListScreen
      kind={QUOTATION_LIST}
      list={list}
      chips={<StatusChips />}
      renderRow={(quotation) => (
        <QuotationRow quotation={quotation} now={now} today={today} adminId={adminId} />
      )}
    />
  );
}
