import { orphanedLines, type RevisionEdits } from '@rqa/domain/revision-edits';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AwaitedRevision } from '@/components/quotations/compare/AwaitedRevision';
import { RevisionChanges } from '@/components/quotations/compare/RevisionChanges';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useDraftHandle } from '@/hooks/actions/useDraft';
import { useRevision } from '@/hooks/quotations/useRevision';
import { useRevisionDraft } from '@/hooks/quotations/useRevisionDraft';
import { revisionOf } from '@/utils/quotationFacts';

/** Says that the form starts from a draft. If that was made on an older revision, shows how the two differ. */
export function CarriedEditsNotice({ quotation }: { quotation: QuotationDetail }): ReactElement | null {
  const [edits] = useState(useDraftHandle<RevisionEdits>('revision', quotation.id).read);
  const base = useRevision(quotation, edits?.base ?? quotation.currentRevision);
  const { unsent } = useRevisionDraft(quotation);
  if (!edits) return null;
  if (edits.base >= quotation.currentRevision) {
    return unsent ? <Notice icon="create-outline" message="Your unsent edits have been restored." /> : null;
  }
  const [earlier, later] = [base.revision, revisionOf(quotation)];
  const gone = earlier ? orphanedLines(edits, earlier, later) : [];
  const exceptions = gone.map(({ description }) => description).join(', ');
  return (
    <>
      <Notice
        kind={exceptions ? 'warning' : 'info'}
        title={`Your edits to revision ${edits.base} now lie over revision ${quotation.currentRevision}`}
        message={exceptions && `No longer on the quotation: ${exceptions}.`}
      />
      <Card style={styles.changes}>
        {earlier ? (
          <RevisionChanges earlier={earlier} later={later} terms={quotation} />
        ) : (
          <AwaitedRevision {...base} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ changes: { marginVertical: space.gutter } });
