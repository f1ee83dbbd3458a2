import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { showFieldErrors } from '@/utils/fieldErrors';

import { useDraftHandle, useHasDraft, type DraftKind } from './useDraft';
import type { FormLink } from './useWrite';

/** Values by their dotted paths. */
type Fields = Record<string, unknown>;
/** The changed fields, and in `basedOn` what each was before. A draft from version 0.1.0 has every field and no `basedOn`. */
type FormDraft = Fields & { basedOn?: Fields };

export interface DraftForm<Values extends FieldValues, Sent>
  extends UseFormReturn<Values, unknown, Sent>, FormLink {
  edited: boolean;
  /** `offered`: the record has since changed in one of the draft's fields, so the admin decides. */
  restoration: 'restored' | 'offered' | null;
  restore(): void;
  /** Drops the draft, and puts the record's values back. */
  discard(): void;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function pathsOf(values: object, prefix = ''): string[] {
  return Object.entries(values).flatMap(([name, value]) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? pathsOf(value, `${prefix}${name}.`)
      : prefix + name,
  );
}

const pick = (paths: string[], values: object): Fields =>
  Object.fromEntries(paths.map((path) => [path, get(values, path)]));

function withFields<Values extends FieldValues>(base: Values, fields: Fields): Values {
  const values = JSON.parse(JSON.stringify(base)) as Values;
  for (const [path, value] of Object.entries(fields)) set(values, path, value);
  return values;
}

function openDraft({ basedOn, ...typed }: FormDraft, base: object): { fields: Fields; overtaken: boolean } {
  const changed = pathsOf(base).filter((path) => path in typed && !same(typed[path], get(base, path)));
  return {
    fields: Object.fromEntries(changed.map((path) => [path, typed[path]])),
    overtaken: changed.some((path) => basedOn && !same(basedOn[path], get(base, path))),
  };
}

/**
 * A form whose changed fields outlast its sheet, and the app, until they are saved. `base` holds the record's
 * values as they now stand, which the other fields follow, so that saving never undoes a colleague's change.
 */
export function useDraftForm<Values extends FieldValues, Sent>(
  kind: DraftKind,
  subjectId: string,
  resolver: Resolver<Values, unknown, Sent>,
  base: NoInfer<Values>,
): DraftForm<Values, Sent> {
  const draft = useDraftHandle<FormDraft>(kind, subjectId);
  const [{ fields, overtaken }] = useState(() => openDraft(draft.read() ?? {}, base));
  const [restoration, setRestoration] = useState<DraftForm<Values, Sent>['restoration']>(
    overtaken ? 'offered' : Object.keys(fields).length > 0 ? 'restored' : null,
  );
  const form = useForm<Values, unknown, Sent>({
    resolver,
    defaultValues: withFields(base, overtaken ? {} : fields) as DefaultValues<Values>,
  });

  const saveDraft = (values: Values): void => {
    const changed = pathsOf(base).filter((path) => !same(get(values, path), get(base, path)));
    if (changed.length > 0) draft.save({ ...pick(changed, values), basedOn: pick(changed, base) });
    else draft.discard();
  };
  const onEdit = useEffectEvent(saveDraft);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && onEdit(values),
      }),
    [subscribe],
  );

  const formerBase = useRef(base);
  useEffect(() => {
    for (const path of pathsOf(base) as Path<Values>[]) {
      const [was, now] = [get(formerBase.current, path), get(base, path)];
      if (!same(was, now) && same(was, form.getValues(path)))
        form.setValue(path, now as PathValue<Values, Path<Values>>);
    }
    formerBase.current = base;
  });

  const stored = useHasDraft(kind, subjectId);
  return {
    ...form,
    draftName: draft.draftName,
    placeRefusal: (failure) => showFieldErrors(failure, form),
    edited: stored,
    restoration: restoration === 'restored' && !stored ? null : restoration,
    restore() {
      form.reset(withFields(form.getValues(), fields));
      saveDraft(form.getValues());
      setRestoration('restored');
    },
    discard() {
      draft.discard();
      form.reset(withFields(base, {}));
      setRestoration(null);
    },
  };
}
