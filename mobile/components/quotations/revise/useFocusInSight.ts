import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { HostInstance, View, ViewProps } from 'react-native';

const ROOM_FOR_HINT = 44;

type ViewportProps = Pick<ViewProps, 'onFocus' | 'onBlur' | 'onLayout'> & { ref: RefObject<View | null> };

/** Props for the view around a list. When the keyboard shrinks it, the focused field scrolls back into sight. */
export function useFocusInSight<Item>(list: RefObject<FlashListRef<Item> | null>): ViewportProps {
  const viewport = useRef<View>(null);
  const focused = useRef<HostInstance | null>(null);

  const reveal = (): void => {
    viewport.current?.measureInWindow((_x, top, _width, height) => {
      focused.current?.measureInWindow?.((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = Math.min(fieldTop + fieldHeight + ROOM_FOR_HINT - (top + height), fieldTop - top);
        if (hidden <= 0 || !list.current) return;
        list.current.scrollToOffset({ offset: list.current.getAbsoluteLastScrollOffset() + hidden });
      });
    });
  };

  return {
    ref: viewport,
    onLayout: reveal,
    onFocus: ({ target }) => {
      focused.current = target as HostInstance;
    },
    onBlur: () => {
      focused.current = null;
    },
  };
}
