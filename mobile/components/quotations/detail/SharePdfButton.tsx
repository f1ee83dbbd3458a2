import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { shareAsPdf } from '@/services/device/pdfSharing';
import { showToast } from '@/services/device/toasts';
import { quotationHtml } from '@/utils/quotationHtml';

export function SharePdfButton({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const sharing = useMutation({
    mutationFn: () => shareAsPdf(quotationHtml(quotation), quotation.ref),
    onError: ({ message }) => showToast('error', 'Could not make the PDF', { detail: message }),
  });
  return (
    <IconButton
      icon="share-outline"
      label="Share as PDF"
      variant="square"
      busy={sharing.isPending}
      onPress={() => sharing.mutate()}
    />
  );
}
