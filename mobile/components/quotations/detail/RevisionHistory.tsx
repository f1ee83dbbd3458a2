import { useNavigation } from '@react-navigation/native';
import { showMoney } from '@rqa/domain/money';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { dayAndTimeText } from '@/utils/instants';

export function RevisionHistory({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const navigation = useNavigation();
  const { id, revisions, currency } = quotation;
  return (
    <>
      <SectionHeading title="Revision history" />
      <Card variant="rows" testID="revisions">
        {revisions.map(({ number, total, authorName, authorRole, createdAt }) => (
          <IconRow
            key={number}
            icon={authorRole === 'admin' ? 'create-outline' : 'storefront-outline'}
            hue={authorRole === 'admin' ? 'amber' : 'accent'}
            label={`Revision ${number} · ${showMoney(total, currency)}`}
            detail={`${authorName} · ${dayAndTimeText(createdAt)}`}
            onPress={() => navigation.navigate('Compare', { id, to: number })}
          />
        ))}
      </Card>
    </>
  );
}
