import { StackActions, useNavigation } from '@react-navigation/native';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';

/** Leads to the quotation that this one replaced, and to the one that replaced it. */
export function RestartLinks({ quotation }: { quotation: QuotationDetail }): ReactElement | null {
  const navigation = useNavigation();
  const { restartedFromId, restartedFromRef, restartedAsId, restartedAsRef, revisions } = quotation;
  if (!restartedFromId && !restartedAsId) return null;
  const open = (id: string): void => navigation.dispatch(StackActions.push('Quotation', { id }));
  return (
    <Card variant="rows">
      {restartedFromId && (
        <IconRow
          icon="refresh"
          label={`Started again from ${restartedFromRef}`}
          detail={revisions[0]?.note}
          onPress={() => open(restartedFromId)}
        />
      )}
      {restartedAsId && (
        <IconRow
          icon="refresh"
          label={`Started again as ${restartedAsRef}`}
          onPress={() => open(restartedAsId)}
        />
      )}
    </Card>
  );
}
