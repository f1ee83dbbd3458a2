import { secondLooksIn } from '@rqa/domain/revision-preview';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { ChangesSheet } from './ChangesSheet';
import { RunningTotal } from './RunningTotal';
import type { RevisionForm } from './useRevisionForm';
import type { RevisionSending } from './useRevisionSending';

interface RevisionFooterProps {
  editor: RevisionForm;
  sending: RevisionSending;
  currency: string;
  outdated: boolean;
  disabled: boolean;
  onProblemAt: (path: string) => void;
}

export function RevisionFooter({
  editor,
  sending,
  currency,
  outdated,
  disabled,
  onProblemAt,
}: RevisionFooterProps): ReactElement {
  const [reviewing, setReviewing] = useState(false);
  const shown = reviewing ? editor.previewOf(editor.form.getValues()) : null;

  const send = async (): Promise<void> => {
    const revision = await sending.check();
    const needsALook =
      revision !== null && !reviewing && !outdated && secondLooksIn(revision.difference).length > 0;
    setReviewing(needsALook);
    if (revision && !needsALook) await sending.send(revision);
  };

  return (
    <>
      <RunningTotal
        editor={editor}
        currency={currency}
        onShowChanges={() => setReviewing(true)}
        onProblemAt={onProblemAt}
      />
      <Button
        label="Send revision"
        variant="revise"
        busy={sending.action.busy}
        disabled={disabled}
        onPress={() => void send()}
      />
      {shown?.ok && (
        <ChangesSheet
          base={editor.base}
          revision={shown.value}
          currency={currency}
          disabled={disabled}
          onSend={() => void send()}
          onClose={() => setReviewing(false)}
        />
      )}
    </>
  );
}
