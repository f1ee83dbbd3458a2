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
import { revisionOf } from '@/utils/quotationFacts';

/** Says so when a draft made on an older revision has been applied to this one, and shows how the two differ. */
export function CarriedEditsNotice({ quotation }: { quotation: QuotationDetail }): ReactElement | null {
  const [edits] = useState(useDraftHandle<RevisionEdits>('revision', quotation.id).read);
  const base = useRevision(quotation, edits?.base ?? quotation.currentRevision);
  if (!edits || edits.base >= quotation.currentRevision) return null;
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
