import { useCallback, useEffect } from 'react';

import { useAppSelector } from '@/hooks/device/useAppStore';
import { useOnline } from '@/hooks/device/useOnline';
import { appStore } from '@/store/appStore';
import {
  isUnsettled,
  remainderChanged,
  writeRemoved,
  writeTo,
  type PendingWrite,
} from '@/store/pendingWrites';

import { useDraftHandle, type DraftKind } from './useDraft';
import { startSettling } from './writeSender';

/** The write to this record that is on its way or not confirmed, or else one that ended unsaved. */
export function usePendingWrite(id: string, part?: string): PendingWrite | undefined {
  return useAppSelector(({ pendingWrites }) => writeTo(pendingWrites, { id, part }));
}

/** Whether a write to this record may yet turn out to be saved. Other writes, and Discard, wait for it. */
export function useIsHeld(id: string, part?: string): boolean {
  const write = usePendingWrite(id, part);
  return write !== undefined && isUnsettled(write);
}

/** For a button that starts a write to this record. */
export function useCanWrite(id: string, part?: string): boolean {
  const held = useIsHeld(id, part);
  return useOnline() && !held;
}

/** The record's draft as its unsettled write sent it, and the way to say what is left of it if that was saved. */
export function useSentDraft<Value>(
  kind: DraftKind,
  id: string,
): { sent: Value | undefined; setRemainder(remainder: Value | null | undefined): void } {
  const { draftName: name } = useDraftHandle(kind, id);
  const write = usePendingWrite(id);
  const key = write?.key ?? '';
  return {
    sent: write && isUnsettled(write) ? (write.drafts[name]?.sent as Value | undefined) : undefined,
    setRemainder: useCallback(
      (remainder) => void appStore.dispatch(remainderChanged({ key, name, remainder })),
      [key, name],
    ),
  };
}

export function dismissWrite({ key }: PendingWrite): void {
  appStore.dispatch(writeRemoved(key));
}

export function useSettling(): void {
  useEffect(() => startSettling(), []);
}
