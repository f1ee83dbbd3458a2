import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { ActionState } from '@/hooks/actions/useVersionedAction';

import { ConflictNotice } from './ConflictNotice';

/** Why an action cannot go ahead, or why it failed. */
export function ActionNotice({ action }: { action: ActionState }): ReactElement | null {
  if (action.missed) return <ConflictNotice events={action.missed} onReload={action.reload} />;
  if (action.offline)
    return <Notice kind="warning" message="You are offline. Confirm once the connection is back." />;
  return action.problem === null ? null : <Notice kind="danger" message={action.problem} />;
}
