import { orphanedLines, type RevisionEdits } from '@rqa/domain/revision-edits';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RevisionChanges } from '@/components/quotations/compare/RevisionChanges';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { useDraftHandle } from '@/hooks/actions/useDraft';
import { revisionOf } from '@/utils/quotationFacts';

/** Says so when a draft made on an older revision has been applied to this one, and shows how the two differ. */
export function CarriedEditsNotice({ quotation }: { quotation: QuotationDetail }): ReactElement | null {
  const [edits] = useState(useDraftHandle<RevisionEdits>('revision', quotation.id).read);
  if (!edits || edits.base >= quotation.currentRevision) return null;
  const [earlier, later] = [revisionOf(quotation, edits.base), revisionOf(quotation)];
  const gone = orphanedLines(edits, earlier, later);
  const exceptions = gone.map(({ description }) => description).join(', ');
  return (
    <>
      <Notice
        kind={exceptions ? 'warning' : 'info'}
        title={`Your edits to revision ${edits.base} now lie over revision ${quotation.currentRevision}`}
        message={exceptions && `No longer on the quotation: ${exceptions}.`}
      />
      <Card style={styles.changes}>
        <RevisionChanges earlier={earlier} later={later} terms={quotation} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ changes: { marginVertical: space.gutter } });
