import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useRef, type ReactElement } from 'react';

import { StackHeader } from '@/components/shell/StackHeader';
import { Screen } from '@/components/ui/Screen';
import type { SeenRevision } from '@/hooks/useSeenRevision';

import { DiscardEditsButton } from './DiscardEditsButton';
import { EditorList, type EditorListHandle } from './EditorList';
import { RevisionFooter } from './RevisionFooter';
import { useRevisionForm } from './useRevisionForm';

export function RevisionScreen({
  latest,
  version,
}: {
  latest: QuotationDetail;
  version: SeenRevision;
}): ReactElement {
  const { seen } = version;
  const editor = useRevisionForm(seen);
  const list = useRef<EditorListHandle>(null);
  return (
    <Screen
      header={
        <StackHeader
          title="Revise quotation"
          subtitle={seen.ref}
          offlineDetail="Your edits are saved on this device"
          actions={<DiscardEditsButton id={seen.id} />}
        />
      }
      footer={
        <RevisionFooter
          editor={editor}
          latest={latest}
          version={version}
          onProblemAt={(path) => list.current?.reveal(path)}
        />
      }
    >
      <EditorList ref={list} editor={editor} quotation={seen} />
    </Screen>
  );
}
