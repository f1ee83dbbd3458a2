import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { ChangesSheet } from './ChangesSheet';
import { RunningTotal } from './RunningTotal';
import type { RevisionForm } from './useRevisionForm';
import type { RevisionSending } from './useRevisionSending';
import { useSecondLooks } from './useSecondLooks';

interface RevisionFooterProps {
  editor: RevisionForm;
  sending: RevisionSending;
  outdated: boolean;
  disabled: boolean;
  onProblemAt: (path: string) => void;
}

export function RevisionFooter({
  editor,
  sending,
  outdated,
  disabled,
  onProblemAt,
}: RevisionFooterProps): ReactElement {
  const [reviewing, setReviewing] = useState(false);
  const secondLooksAt = useSecondLooks(editor);

  const send = async (): Promise<void> => {
    const revision = await sending.check();
    const needsALook = revision !== null && !reviewing && !outdated && secondLooksAt(revision).length > 0;
    setReviewing(needsALook);
    if (revision && !needsALook) await sending.send(revision);
  };

  return (
    <>
      <RunningTotal editor={editor} onShowChanges={() => setReviewing(true)} onProblemAt={onProblemAt} />
      <Button
        label="Send revision"
        variant="revise"
        busy={sending.action.busy}
        disabled={disabled}
        onPress={() => void send()}
      />
      {reviewing && (
        <ChangesSheet
          editor={editor}
          disabled={disabled}
          onSend={() => void send()}
          onClose={() => setReviewing(false)}
        />
      )}
    </>
  );
}
