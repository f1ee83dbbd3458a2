import type { LoadedVersion } from '@rqa/domain/schemas/common';
import { useEffect } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';

import type { VersionedAction } from '@/hooks/actions/useVersionedAction';
import { useDirectorySaving } from '@/hooks/directory/useDirectoryActions';
import { showFieldErrors } from '@/utils/fieldErrors';

import type { SiteKind, SiteValues } from './siteKinds';

/** A new store or unit has no id until it is saved. */
export type EditedSite = SiteValues & LoadedVersion & { id?: string };

export function useSiteForm(
  { directory, resolver }: SiteKind,
  site: EditedSite,
): {
  form: UseFormReturn<SiteValues>;
  action: VersionedAction<EditedSite, SiteValues, SiteValues>;
  edited: boolean;
} {
  const form = useForm<SiteValues>({ resolver, defaultValues: site });
  const action = useDirectorySaving(directory, site, {
    placeRefusal: (failure) => showFieldErrors(failure, form),
  });

  // After Reload, the fields that the admin changed stay, and the others take the colleague's values.
  const { reset, control } = form;
  useEffect(() => reset(action.seen, { keepDirtyValues: true }), [reset, action.seen]);

  return { form, action, edited: useFormState({ control }).isDirty };
}
