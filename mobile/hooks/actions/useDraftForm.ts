import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import type { ApiFailure } from '@/services/api/failure';
import { showFieldErrors } from '@/utils/fieldErrors';

import { useDraftHandle, type DraftKind } from './useDraft';

/** What an action needs of the form that feeds it. */
export interface FormLink {
  placeRefusal?(failure: ApiFailure): boolean;
  discard?(): void;
}

/** A short form whose text outlasts its sheet, and the app, until it is sent. */
export function useDraftForm<Values extends FieldValues, Sent>(
  kind: DraftKind,
  subjectId: string,
  resolver: Resolver<Values, unknown, Sent>,
  blank: DefaultValues<Values>,
): UseFormReturn<Values, unknown, Sent> & FormLink {
  const draft = useDraftHandle<Values>(kind, subjectId);
  const form = useForm<Values, unknown, Sent>({
    resolver,
    defaultValues: { ...blank, ...draft.read() } as DefaultValues<Values>,
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && draft.save({ ...values }),
      }),
    [subscribe, draft],
  );
  return { ...form, discard: draft.discard, placeRefusal: (failure) => showFieldErrors(failure, form) };
}
