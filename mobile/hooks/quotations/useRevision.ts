import type { QuotationDetail, QuoteRevision } from '@rqa/domain/schemas/quotations';
import { wholeRevision } from '@rqa/domain/short-form';
import { useQuery } from '@tanstack/react-query';

import { cacheKeys } from '@/hooks/cache/cacheKeys';
import type { ApiFailure } from '@/services/api/failure';
import { fetchRevision } from '@/services/api/quotations';

export interface LoadingRevision {
  revision: QuoteRevision | undefined;
  error: ApiFailure | null;
  retry(): void;
}

/** Any revision, with its lines: from the quotation's short form if that has them, or else from the server. */
export function useRevision(quotation: QuotationDetail, number: number): LoadingRevision {
  const { id } = quotation;
  const included = wholeRevision(quotation, number);
  const { data, error, refetch } = useQuery({
    queryKey: cacheKeys.quotations.revision(id, number),
    queryFn: ({ signal }) => fetchRevision(id, number, signal),
    enabled: !included,
    staleTime: Infinity,
  });
  return { revision: included ?? data, error, retry: () => void refetch() };
}
