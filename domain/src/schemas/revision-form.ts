import { z } from 'zod';

import { emptyRevisionProblem } from '../comparison.ts';
import type { FormLine } from '../form-lines.ts';
import { LIMITS } from '../limits.ts';
import type { RevisionValues } from '../revision-edits.ts';
import type { Preview } from '../revision-preview.ts';
import { calendarDate, freeText } from './common.ts';

/** The revision form's schema, made of the same rules that the server applies. */
export function revisionFormOf(
  previewOf: (values: RevisionValues) => Preview,
): z.ZodType<RevisionValues, RevisionValues> {
  return z
    .object({ lines: z.custom<FormLine[]>(), requestedDate: calendarDate, note: freeText(LIMITS.note) })
    .superRefine((values, context) => {
      const preview = previewOf(values);
      const problems = preview.ok
        ? { note: emptyRevisionProblem(preview.value.difference, values.note) }
        : preview.fields;
      for (const [path, message] of Object.entries(problems)) {
        if (message) context.addIssue({ code: 'custom', path: path.split('.'), message });
      }
    });
}
