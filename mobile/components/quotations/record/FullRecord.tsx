import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useOnline } from '@/hooks/device/useOnline';
import { useFullRecord } from '@/hooks/quotations/useFullRecord';

export function FullRecord({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const [withNotes, setWithNotes] = useState(false);
  const { mutate, isPending, error } = useFullRecord(quotation.id);
  const online = useOnline();
  return (
    <ScrollScreen
      header={<StackHeader title="Full record" offlineDetail="The full record needs a connection" />}
      footer={
        <>
          {error && <Notice kind="danger" title="The last try made no PDF" message={error.message} />}
          <Button
            label="Make the PDF"
            icon="share-outline"
            busy={isPending}
            disabled={!online}
            onPress={() => mutate(withNotes)}
          />
        </>
      }
    >
      <Card>
        <AppText variant="reference" tone="accent">
          {quotation.ref}
        </AppText>
        <AppText variant="strong">{quotation.customerLabel}</AppText>
        <AppText tone="secondary">
          One PDF of every revision, decision, document verdict, order event and chat message, in time order.
          It holds prices and the workshop’s chat, so it is for head office and its auditors.
        </AppText>
      </Card>
      <Card variant="rows">
        <ToggleRow
          label="Include office notes"
          detail="What admins wrote for each other"
          value={withNotes}
          onChange={setWithNotes}
        />
      </Card>
    </ScrollScreen>
  );
}
