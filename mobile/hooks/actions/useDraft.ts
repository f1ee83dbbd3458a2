import { useMemo } from 'react';

import { appStore } from '@/store/appStore';
import { draftDiscarded, draftSaved } from '@/store/drafts';

import { useAppSelector } from '@/hooks/device/useAppStore';

export type DraftKind =
  | 'revision'
  | 'rejection'
  | 'closing'
  | 'restart'
  | 'note'
  | 'message'
  | 'attachment'
  | 'assignment'
  | 'instruction'
  | 'rework'
  | 'dispatch'
  | 'invitation'
  | 'adminName'
  | 'keyLabel'
  | 'dates'
  | 'confirmation'
  | 'site';

export interface DraftHandle<Value> {
  draftName: string;
  read(): Value | undefined;
  /** Takes plain JSON, and freezes it: pass a copy of anything that a form library still edits. */
  save(value: Value): void;
  discard(): void;
}

export function draftHandle<Value>(kind: DraftKind, subjectId: string): DraftHandle<Value> {
  const name = `${kind}:${subjectId}`;
  return {
    draftName: name,
    read: () => appStore.getState().drafts[name] as Value | undefined,
    save: (value) => void appStore.dispatch(draftSaved({ name, value })),
    discard: () => void appStore.dispatch(draftDiscarded(name)),
  };
}

/** A draft that does not re-render its owner, for a form that holds its own state. */
export function useDraftHandle<Value>(kind: DraftKind, subjectId: string): DraftHandle<Value> {
  return useMemo(() => draftHandle<Value>(kind, subjectId), [kind, subjectId]);
}

/** Whether there is one that passes `test`. Re-renders only when that changes, and not at each key. */
export function useHasDraft<Value>(
  kind: DraftKind,
  subjectId: string,
  test?: (value: Value) => boolean,
): boolean {
  return useAppSelector((state) => {
    const value = state.drafts[`${kind}:${subjectId}`] as Value | undefined;
    return value !== undefined && (test?.(value) ?? true);
  });
}

/** What this admin has typed about this subject. It is on the device at once, and outlasts a sign-out. */
export function useDraft<Value>(
  kind: DraftKind,
  subjectId: string,
): DraftHandle<Value> & { value: Value | undefined } {
  const handle = useDraftHandle<Value>(kind, subjectId);
  const value = useAppSelector((state) => state.drafts[`${kind}:${subjectId}`]) as Value | undefined;
  return { ...handle, value };
}
