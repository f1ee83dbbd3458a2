import type { QuotationDetail, QuoteRevision } from '@rqa/domain/schemas/quotations';
import { isWhole } from '@rqa/domain/short-form';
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
export function useRevision({ id, revisions }: QuotationDetail, number: number): LoadingRevision {
  const included = revisions.find((revision) => revision.number === number && isWhole(revision));
  const { data, error, refetch } = useQuery({
    queryKey: cacheKeys.quotations.revision(id, number),
    queryFn: ({ signal }) => fetchRevision(id, number, signal),
    enabled: !included,
    staleTime: Infinity,
  });
  return { revision: included ?? data, error, retry: () => void refetch() };
}
