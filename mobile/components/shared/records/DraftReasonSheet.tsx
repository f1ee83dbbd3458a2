import type { ComponentProps, ReactElement } from 'react';

import type { DraftHandle } from '@/hooks/actions/useDraft';
import type { ActionState } from '@/hooks/actions/useVersionedAction';

import { ActionNotice } from './ActionNotice';
import { ReasonSheet } from './ReasonSheet';

type PassedOn = 'title' | 'onClose' | 'confirmLabel' | 'onConfirm' | 'suggestions' | 'children';

interface KeptReasonSheetProps extends Pick<ComponentProps<typeof ReasonSheet>, PassedOn> {
  action: ActionState;
  draft: DraftHandle<string>;
}

/** An open sheet that asks for an action's reason, and keeps it as a draft. */
export function DraftReasonSheet({ action, draft, ...sheet }: KeptReasonSheetProps): ReactElement {
  return (
    <ReasonSheet
      visible
      {...sheet}
      initialReason={draft.read()}
      onReasonChange={(reason) => (reason ? draft.save(reason) : draft.discard())}
      problem={<ActionNotice action={action} />}
      busy={action.busy}
      disabled={action.disabled}
    />
  );
}
