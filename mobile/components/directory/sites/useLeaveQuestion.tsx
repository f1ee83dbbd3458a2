import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before the screen closes on unsaved edits. `leave` closes it without asking, as after a save. */
export function useLeaveQuestion(
  unsaved: boolean,
  discard: () => void,
): { question: ReactElement; leave(): void } {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );
  // iOS undoes a prevented swipe with a transition of its own, and a sheet that opens during it can freeze the app.
  useEffect(() => navigation.setOptions({ gestureEnabled: !unsaved }), [navigation, unsaved]);

  return {
    question: (
      <ConfirmSheet
        visible={held !== null}
        title="Discard your changes?"
        message="They have not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        variant="reject"
        onConfirm={() => {
          discard();
          if (held) navigation.dispatch(held);
        }}
        onClose={() => setHeld(null)}
      />
    ),
    leave() {
      saved.current = true;
      navigation.goBack();
    },
  };
}
