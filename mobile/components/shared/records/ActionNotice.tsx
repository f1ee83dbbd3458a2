import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { ActionState } from '@/hooks/actions/useWrite';

import { ConflictNotice } from './ConflictNotice';
import { WriteNotice } from './PendingNotice';

function Obstacle({ missed, reload, reloadProblem, offline, problem }: ActionState): ReactElement | null {
  if (missed && reload) return <ConflictNotice events={missed} problem={reloadProblem} onReload={reload} />;
  if (offline)
    return <Notice kind="warning" message="You are offline. Confirm once the connection is back." />;
  return problem === null ? null : <Notice kind="danger" message={problem} />;
}

/** What became of the last write, and why the action cannot go ahead. */
export function ActionNotice({ action }: { action: ActionState }): ReactElement | null {
  if (action.busy) return null;
  return (
    <>
      {action.pending && <WriteNotice write={action.pending} />}
      {!action.held && <Obstacle {...action} />}
    </>
  );
}
