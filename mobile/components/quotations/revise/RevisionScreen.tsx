import { revisingAction, takesRevision } from '@rqa/domain/quotation-actions';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useRef, useState, type ReactElement } from 'react';

import { StackHeader } from '@/components/shared/frames/StackHeader';
import { Screen } from '@/components/ui/Screen';
import type { RevisionRequest } from '@/hooks/quotations/useDecisions';

import { DiscardEditsButton } from './DiscardEditsButton';
import { EditorList, type EditorListHandle, type RepricingStep } from './EditorList';
import { MetalRatesSheet } from './MetalRatesSheet';
import { OperatorKeys } from './OperatorKeys';
import { PercentSheet } from './PercentSheet';
import { RevisionFooter } from './RevisionFooter';
import { SendingProblem } from './SendingProblem';
import { useCorrections } from './useCorrections';
import { useRevisionForm } from './useRevisionForm';
import { useRevisionSending } from './useRevisionSending';

interface RevisionScreenProps {
  latest: QuotationDetail;
  action: RevisionRequest;
  /** The admin has not had this version's own screen in front of them. */
  unread: boolean;
}

export function RevisionScreen({ latest, action, unread }: RevisionScreenProps): ReactElement {
  const { seen } = action;
  const outdated = action.missed !== null;
  const editor = useRevisionForm(seen);
  const list = useRef<EditorListHandle>(null);
  const reveal = (path: string): void => list.current?.reveal(path);
  const sending = useRevisionSending(editor, action, reveal);
  useCorrections(editor);
  const [repricing, setRepricing] = useState<RepricingStep | null>(null);
  // An outdated form can still be sent, to be told why not.
  const sendable = outdated || (takesRevision(latest) && !unread);

  return (
    <Screen
      header={
        <StackHeader
          title={revisingAction(seen) === 'amend' ? 'Amend revision' : 'Revise quotation'}
          subtitle={seen.ref}
          offlineDetail="Your edits are saved on this device"
          actions={<DiscardEditsButton id={seen.id} />}
        />
      }
      footer={
        <>
          <OperatorKeys editor={editor} />
          <SendingProblem action={action} latest={latest} unread={unread} />
          <RevisionFooter
            editor={editor}
            sending={sending}
            outdated={outdated}
            disabled={!sendable || action.offline || (action.held && !action.busy)}
            onProblemAt={reveal}
          />
        </>
      }
    >
      <EditorList ref={list} editor={editor} frozen={action.busy} onReprice={setRepricing} />
      {repricing === 'percent' && <PercentSheet editor={editor} onClose={() => setRepricing(null)} />}
      {repricing === 'metal rates' && <MetalRatesSheet editor={editor} onClose={() => setRepricing(null)} />}
    </Screen>
  );
}
