import { useNavigation } from '@react-navigation/native';
import { toFormPaths } from '@rqa/domain/form-lines';
import type { RevisionValues } from '@rqa/domain/revision-edits';
import type { PreviewedRevision } from '@rqa/domain/revision-preview';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useEffect } from 'react';
import type { Path } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { RevisionRequest } from '@/hooks/quotations/useDecisions';
import { eventsSince } from '@/hooks/actions/useVersionedAction';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { playHaptic } from '@/services/device/haptics';

import type { RevisionForm } from './useRevisionForm';

export interface RevisionSending {
  action: RevisionRequest;
  /** The revision as it would be sent, or null after showing what is wrong with it. */
  check(): Promise<PreviewedRevision | null>;
  send(revision: PreviewedRevision): Promise<void>;
}

export function useRevisionSending(
  { form, previewOf }: RevisionForm,
  latest: QuotationDetail,
  action: RevisionRequest,
  onProblemAt: (path: string) => void,
): RevisionSending {
  const navigation = useNavigation();
  const admin = useSignedInAdmin();

  // Read from the record, so that the form also closes when the reply was lost.
  const sent = eventsSince(action.seen, latest).some(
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
      const outcome = await action.submit({ lines: [...lines], requestedDate, note: values.note });
      if (outcome.ok) return;
      const problems = Object.entries(toFormPaths(outcome.failure.fields, values));
      for (const [path, message] of problems)
        form.setError(path as Path<RevisionValues>, { type: 'server', message });
      if (problems[0]) onProblemAt(problems[0][0]);
    },
  };
}
