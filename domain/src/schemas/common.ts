import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { isBlank, textProblem, withoutInvisibles } from '../text.ts';
import { WORDING } from '../wording.ts';

export const id = z.uuid('Not a valid id').toLowerCase();
export const idParams = z.object({ id });
/** Milliseconds since 1970. */
export const instant = z.int().nonnegative();
export const loadedVersion = z.object({
  updatedAt: z.int('Send the updatedAt of the loaded record').nonnegative(),
});
export type LoadedVersion = z.infer<typeof loadedVersion>;

export const calendarDate = z.iso
  .date('Use a real date, written as YYYY-MM-DD')
  .refine((date) => date >= '1900' && date < '3000', 'Use a year from 1900 to 2999');

/** Stored exactly as sent. */
export function freeText(maxCodePoints: number, whenMissing = 'Must be text'): z.ZodString {
  return z.string(whenMissing).superRefine((text, context) => {
    const message = textProblem(text, maxCodePoints);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

/** Stored without its outer spaces. */
export function requiredText(maxCodePoints: number, whenMissing: string): z.ZodString {
  return freeText(maxCodePoints, whenMissing)
    .trim()
    .refine((text) => !isBlank(text), whenMissing);
}

/** Zod would check every item of an overlong list before its length, which is slow and takes much memory. */
export function boundedList<Item extends z.ZodType>(
  item: Item,
  most: number,
  noun: string,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  const problem = `Use at most ${most} ${noun}`;
  return z.preprocess(
    (list: z.input<Item>[], context) => {
      if (Array.isArray(list) && list.length > most) context.addIssue(problem);
      return list;
    },
    z.array(item).max(most, problem),
  );
}

const reasonText = requiredText(LIMITS.note, WORDING.reasonRequired);
export const reasonBody = loadedVersion.extend({ reason: reasonText });
export type ReasonBody = z.infer<typeof reasonBody>;

export const email = z
  .string('Enter an e-mail address')
  .overwrite((text) => withoutInvisibles(text).trim().toLowerCase())
  .max(254, 'An e-mail address has at most 254 characters')
  .regex(z.regexes.html5Email, 'Enter an e-mail address such as name@company.com');

export const person = z.object({ id: z.string(), name: z.string() });

export const pageQuery = z.object({
  cursor: z.string().max(200, 'Not a cursor from this list').optional(),
  limit: z.coerce
    .number('Must be a whole number')
    .int('Must be a whole number')
    .min(1, 'Must be at least 1')
    .max(LIMITS.pageSize, `A page holds at most ${LIMITS.pageSize} items`)
    .default(30),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** A query value such as `submitted,under_review`. */
export function commaSeparated<Value extends string>(values: readonly Value[]): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((text) => [...new Set(text.toLowerCase().split(/[\s,]+/))].filter(Boolean))
    .pipe(z.array(z.enum(values)));
}

export const errorAnswer = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorAnswer = z.infer<typeof errorAnswer>;
