import { DOCUMENT_KIND_LABELS } from '@rqa/domain/documents';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FileTile } from '@/components/shared/files/FileTile';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';

export function Attachments({ quotation: { documents } }: { quotation: QuotationDetail }): ReactElement {
  return (
    <>
      <SectionHeading title="Attachments" />
      <Card>
        {documents.length === 0 && <AppText tone="muted">The store has attached nothing.</AppText>}
        {documents.map(({ id, kind, state, fileUrl, name, mime, sizeBytes }) => (
          <View key={id}>
            <AppText variant="label" tone="secondary">
              {DOCUMENT_KIND_LABELS[kind]} · {state}
            </AppText>
            <FileTile url={fileUrl} name={name} mime={mime} sizeBytes={sizeBytes} />
          </View>
        ))}
      </Card>
    </>
  );
}
