import { DOCUMENT_KIND_LABELS } from '@rqa/domain/documents';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { lazyComponent } from '@/components/shared/frames/lazy';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { color, radius, space } from '@/constants/theme';

const SIDE = 52;
const Thumbnail = lazyComponent('Thumbnail', ({ retry }) => (
  <View style={styles.blank}>
    {retry && <IconButton icon="refresh" label="Load the picture" onPress={retry} />}
  </View>
));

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
            <Thumbnail file={{ url: fileUrl, name, mime, sizeBytes }} side={SIDE} />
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

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  item: { minWidth: '48%' },
  blank: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: color.hairline,
  },
});
