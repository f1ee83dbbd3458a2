import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { StackHeader } from '@/components/shell/StackHeader';
import { FailedState } from '@/components/ui/FailedState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useQuotation } from '@/hooks/useQuotationReview';

interface QuotationLoaderProps {
  id: string;
  /** The screen's title while there is nothing else to show. */
  title: string;
  children: (quotation: QuotationDetail) => ReactElement;
}

export function QuotationLoader({ id, title, children }: QuotationLoaderProps): ReactElement {
  const { data, error, isFetching, refetch } = useQuotation(id);
  if (data) return children(data);
  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      {error ? (
        <FailedState cause={error.message} retrying={isFetching} onRetry={() => void refetch()} />
      ) : (
        <LoadingState cards={3} />
      )}
    </ScrollScreen>
  );
}
