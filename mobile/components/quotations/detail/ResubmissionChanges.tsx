import { useNavigation } from '@react-navigation/native';
import { compareRevisions, isUnchanged, storeAnswerIn } from '@rqa/domain/comparison';
import { sumUp } from '@rqa/domain/revision-preview';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { RevisionChanges } from '@/components/quotations/compare/RevisionChanges';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { revisionOf } from '@/utils/quotationFacts';

/** The store's answer, set against the revision that the admin asked for. */
export function ResubmissionChanges({ quotation }: { quotation: QuotationDetail }): ReactElement {
  const navigation = useNavigation();
  const admin = useSignedInAdmin();
  const answer = revisionOf(quotation);
  const asked = revisionOf(quotation, answer.number - 1);
  const difference = compareRevisions(asked, answer);
  const answered = storeAnswerIn(difference);
  // Words can change the goods as much as figures can, so any new wording is flagged.
  const reworded =
    difference.requirements || difference.changed.some(({ fields }) => fields.includes('description'));
  const whose = asked.authorId === admin.id ? 'your' : `${asked.authorName}’s`;
  const titles = {
    took: `The store took ${whose} numbers`,
    other_goods: `The store kept ${whose} prices, but changed the goods`,
    other_numbers: `The store did not take ${whose} numbers`,
  };
  const earlierOffers = quotation.revisions.slice(0, -1).filter(({ authorRole }) => authorRole === 'store');
  const comparison = { id: quotation.id, from: earlierOffers.at(-1)?.number ?? 1, to: answer.number };

  return (
    <>
      <SectionHeading title="What changed" />
      <Card testID="resubmission">
        <Notice
          kind={answered !== 'took' || reworded ? 'warning' : isUnchanged(difference) ? 'success' : 'info'}
          title={titles[answered]}
          message={`Since revision ${asked.number}: ${sumUp(difference)}.`}
        />
        {!isUnchanged(difference) && <RevisionChanges earlier={asked} later={answer} terms={quotation} />}
        {answer.note ? <Note label={`${answer.authorName} wrote`}>{answer.note}</Note> : null}
        <Button
          label="Compare with their previous offer"
          icon="git-compare-outline"
          variant="plain"
          compact
          onPress={() => navigation.navigate('Compare', comparison)}
        />
      </Card>
    </>
  );
}
