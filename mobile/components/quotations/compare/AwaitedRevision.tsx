import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import type { LoadingRevision } from '@/hooks/quotations/useRevision';

/** Stands in for an older revision until its lines have loaded. */
export function AwaitedRevision({ error, retry }: LoadingRevision): ReactElement {
  if (!error) return <LoadingState cards={1} />;
  return (
    <Notice
      kind="warning"
      title="Could not load the older revision"
      message={error.message}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
