import { useNavigation } from '@react-navigation/native';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useRevisionDraft } from '@/hooks/quotations/useRevisionDraft';

export function DraftNotice({ quotation }: { quotation: QuotationDetail }): ReactElement | null {
  const navigation = useNavigation();
  if (!useRevisionDraft(quotation).unsent) return null;
  return (
    <Notice
      icon="create-outline"
      message="You have unsent edits."
      action={{ label: 'Continue', onPress: () => navigation.navigate('Revise', { id: quotation.id }) }}
    />
  );
}
