import { useNavigation } from '@react-navigation/native';
import type { RevisionValues } from '@rqa/domain/revision-edits';
import { toFormPaths, type PreviewedRevision } from '@rqa/domain/revision-preview';
import type { QuotationDetail, RevisionBody } from '@rqa/domain/schemas/quotations';
import { useEffect } from 'react';
import type { Path } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { Action } from '@/hooks/actions/useAction';
import { useDraftHandle } from '@/hooks/actions/useDraft';
import { useDecision } from '@/hooks/quotations/useQuotationReview';
import type { SeenRevision } from '@/hooks/quotations/useSeenRevision';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { reviseQuotation } from '@/services/api/quotations';
import { playHaptic } from '@/services/device/haptics';

import type { RevisionForm } from './useRevisionForm';

export interface RevisionSending {
  action: Action<RevisionBody, QuotationDetail>;
  /** The revision as it would be sent, or null after showing what is wrong with it. */
  check(): Promise<PreviewedRevision | null>;
  send(revision: PreviewedRevision): Promise<void>;
}

export function useRevisionSending(
  { form, previewOf }: RevisionForm,
  latest: QuotationDetail,
  version: SeenRevision,
  onProblemAt: (path: string) => void,
): RevisionSending {
  const navigation = useNavigation();
  const admin = useSignedInAdmin();
  const draft = useDraftHandle('revision', latest.id);
  const action = useDecision(latest.id, reviseQuotation, draft.discard);

  // Read from the record, so that the form also closes when the reply was lost.
  const sent = version.since.some(
    (event) => event.action === 'quotation.revise' && event.actorId === admin.id,
  );
  useEffect(() => {
    if (sent && navigation.isFocused()) navigation.goBack();
  }, [sent, navigation]);

  return {
    action,
    async check() {
      let valid = false;
      await form.handleSubmit(() => (valid = true))();
      const preview = previewOf(form.getValues());
      if (valid && preview.ok) return preview.value;
      playHaptic('failure');
      onProblemAt(preview.ok ? 'note' : (Object.keys(preview.fields)[0] ?? 'lines'));
      return null;
    },
    async send({ lines, requestedDate }) {
      Keyboard.dismiss();
      const values = form.getValues();
      // An outdated form sends its own version, which the server refuses.
      const { updatedAt } = version.outdated ? version.seen : latest;
      const outcome = await action.run({ updatedAt, lines: [...lines], requestedDate, note: values.note });
      if (outcome.ok) return;
      const problems = Object.entries(toFormPaths(outcome.failure.fields, values));
      for (const [path, message] of problems)
        form.setError(path as Path<RevisionValues>, { type: 'server', message });
      if (problems[0]) onProblemAt(problems[0][0]);
    },
  };
}
