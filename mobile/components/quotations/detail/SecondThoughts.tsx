import { useNavigation } from '@react-navigation/native';
import { quoteActionProblem, SECOND_THOUGHTS, type SecondThought } from '@rqa/domain/quotation-actions';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { SideBySide } from '@/components/ui/SideBySide';
import { useCanWrite } from '@/hooks/actions/usePendingWrite';

import type { SheetName } from './QuotationSheet';

const BUTTONS: Record<SecondThought, { label: string; icon: IconName }> = {
  amend: { label: 'Amend', icon: 'create-outline' },
  close: { label: 'Close quotation', icon: 'archive-outline' },
  reopen: { label: 'Reopen', icon: 'arrow-undo-outline' },
  restart: { label: 'Start again', icon: 'refresh' },
};

/** The ways to go back on a decision. They sit with the outcome, well away from Next. */
export function SecondThoughts({
  quotation,
  onAsk,
}: {
  quotation: QuotationDetail;
  onAsk: (sheet: SheetName) => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const canWrite = useCanWrite(quotation.id);
  const allowed = SECOND_THOUGHTS.filter((action) => !quoteActionProblem(quotation, action));
  if (allowed.length === 0) return null;
  return (
    <SideBySide>
      {allowed.map((action) => (
        <Button
          key={action}
          {...BUTTONS[action]}
          variant="outline"
          compact
          disabled={!canWrite}
          onPress={() =>
            action === 'amend' ? navigation.navigate('Revise', { id: quotation.id }) : onAsk(action)
          }
        />
      ))}
    </SideBySide>
  );
}
