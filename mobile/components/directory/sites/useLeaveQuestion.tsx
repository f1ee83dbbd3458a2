import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before the screen closes on unsaved edits. `leave` closes it without asking, as after a save. */
export function useLeaveQuestion(unsaved: boolean): { question: ReactElement; leave(): void } {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return {
    question: (
      <ConfirmSheet
        visible={held !== null}
        title="Discard your changes?"
        message="They have not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        variant="reject"
        onConfirm={() => held && navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    ),
    leave() {
      saved.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
  };
}
