import { DOCUMENT_KIND_LABELS } from '@rqa/domain/documents';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/shared/files/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';

const STATE_TONES = { pending: 'muted', verified: 'approve', rejected: 'reject' } as const;

export function Attachments({
  quotation: { documents },
}: {
  quotation: QuotationDetail;
}): ReactElement | null {
  if (documents.length === 0) return null;
  return (
    <Card testID="attachments" style={styles.card}>
      <Row role="group" aria-label="Attachments">
        {documents.map(({ id, kind, state, fileUrl, name, mime, sizeBytes }) => (
          <Row key={id} style={styles.item}>
            <Thumbnail file={{ url: fileUrl, name, mime, sizeBytes }} side={52} />
            <View>
              <AppText variant="label">{DOCUMENT_KIND_LABELS[kind]}</AppText>
              <AppText variant="meta" tone={STATE_TONES[state]}>
                {state}
              </AppText>
            </View>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.sm }, item: { minWidth: '48%' } });
