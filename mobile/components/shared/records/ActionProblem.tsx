import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { ApiFailure } from '@/services/api/failure';

import { ConflictNotice } from './ConflictNotice';

type ActionProblemProps = { failure: ApiFailure | null } & ComponentProps<typeof ConflictNotice>;

/** Why an action failed, if it did. */
export function ActionProblem({ failure, ...conflict }: ActionProblemProps): ReactElement | null {
  if (!failure) return null;
  return failure.kind === 'conflict' ? (
    <ConflictNotice {...conflict} />
  ) : (
    <Notice kind="danger" message={failure.message} />
  );
}
