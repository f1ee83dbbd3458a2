import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { playHaptic } from '@/services/device/haptics';

import type { ChatEntry } from './chatRows';

export type Selection = ReadonlyMap<string, ChatEntry>;

/** The messages that the admin is acting on. They are copies, so new messages cannot shift the choice. */
export interface MessageChoice {
  /** Stays set after closing, so that the sheet has content during its animation. */
  menu: { entry: ChatEntry; visible: boolean; serial: number } | null;
  openMenu(entry: ChatEntry): void;
  closeMenu(): void;
  /** Null unless the admin is selecting. */
  selection: Selection | null;
  toggle(entry: ChatEntry): void;
  endSelecting(): void;
}

export function useMessageChoice(): MessageChoice {
  const [menu, setMenu] = useState<MessageChoice['menu']>(null);
  const [selection, setSelection] = useState<Selection | null>(null);

  const serial = menu?.serial;
  useEffect(() => {
    if (serial !== undefined) playHaptic('hold');
  }, [serial]);

  const selecting = selection !== null;
  useEffect(() => {
    if (!selecting || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelection(null);
      return true;
    });
    return () => back.remove();
  }, [selecting]);

  return {
    menu,
    openMenu(entry) {
      Keyboard.dismiss();
      // One long press can ask twice: as a gesture, and as the browser's context menu.
      setMenu((last) => (last?.visible ? last : { entry, visible: true, serial: (last?.serial ?? 0) + 1 }));
    },
    closeMenu: () => setMenu((last) => last && { ...last, visible: false }),
    selection,
    toggle: (entry) =>
      setSelection((chosen) => {
        const next = new Map(chosen);
        if (!next.delete(entry.clientId)) next.set(entry.clientId, entry);
        return next;
      }),
    endSelecting: () => setSelection(null),
  };
}
