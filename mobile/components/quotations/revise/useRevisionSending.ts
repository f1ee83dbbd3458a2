import { toFormPaths } from '@rqa/domain/form-lines';
import type { RevisionValues } from '@rqa/domain/revision-edits';
import type { PreviewedRevision } from '@rqa/domain/revision-preview';
import { useEffect, useEffectEvent } from 'react';
import type { Path } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { RevisionRequest } from '@/hooks/quotations/useDecisions';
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
  action: RevisionRequest,
  onProblemAt: (path: string) => void,
): RevisionSending {
  const showAtFields = useEffectEvent((fields: Record<string, string>) => {
    const problems = Object.entries(toFormPaths(fields, form.getValues()));
    for (const [path, message] of problems)
      form.setError(path as Path<RevisionValues>, { type: 'server', message });
    if (problems[0]) onProblemAt(problems[0][0]);
  });
  const { refusal } = action;
  const clearRefusal = useEffectEvent(action.clearRefusal);
  useEffect(() => {
    if (refusal?.kind !== 'refused') return;
    showAtFields(refusal.fields);
    // It was about the form as it was sent, so the next edit clears it.
    return form.subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && clearRefusal(),
    });
  }, [refusal, form]);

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
      await action.submit({ lines: [...lines], requestedDate, note: form.getValues('note') });
    },
  };
}
