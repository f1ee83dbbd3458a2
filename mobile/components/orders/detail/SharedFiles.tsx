import type { OrderDetail } from '@rqa/domain/schemas/orders';
import type { ReactElement } from 'react';

import { FileTile } from '@/components/shared/files/FileTile';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';

export function SharedFiles({ order }: { order: OrderDetail }): ReactElement | null {
  const shared = order.documents.filter(({ id }) => order.sharedDocumentIds.includes(id));
  if (shared.length === 0) return null;
  return (
    <>
      <SectionHeading title="Shared with the unit" />
      <Card testID="shared-files">
        {shared.map(({ id, fileUrl, name, mime, sizeBytes }) => (
          <FileTile key={id} url={fileUrl} name={name} mime={mime} sizeBytes={sizeBytes} />
        ))}
      </Card>
    </>
  );
}
