import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import type { ApiFailure } from '@/services/api/failure';

/**
 * Shows a 422's messages at the form's fields, and focuses the first. Returns whether every message found
 * its field; if not, the caller shows the failure's own message.
 */
export function showFieldErrors<Values extends FieldValues>(
  failure: ApiFailure,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
  const problems = Object.entries(failure.fields) as [Path<Values>, string][];
  const placed = problems.filter(([path]) => form.getValues(path) !== undefined);
  placed.forEach(([path, message], index) => {
    form.setError(path, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  return placed.length > 0 && placed.length === problems.length;
}
