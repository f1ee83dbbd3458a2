import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import type { DraftForm } from '@/hooks/actions/useDraftForm';
import type { ActionState } from '@/hooks/actions/useWrite';

interface RestoredNoticeProps {
  form: Pick<DraftForm<FieldValues, unknown>, 'restoration' | 'discard'> & { restore?: () => void };
  action: ActionState;
}

/** Says that a form starts from a draft. While a write is unsettled, the draft may not be unsent at all. */
export function RestoredNotice({ form, action }: RestoredNoticeProps): ReactElement | null {
  if (!form.restoration || action.held) return null;
  return form.restoration === 'offered' && form.restore ? (
    <Notice
      icon="create-outline"
      message="You have unsent edits from before this was last changed."
      action={{ label: 'Restore', onPress: form.restore }}
    />
  ) : (
    <Notice
      icon="create-outline"
      message="Your unsent edits have been restored."
      action={{ label: 'Clear them', onPress: form.discard }}
    />
  );
}
