import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useDraftHandle, useHasDraft } from '@/hooks/actions/useDraft';
import { useIsHeld } from '@/hooks/actions/usePendingWrite';

export function DiscardEditsButton({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const draft = useDraftHandle('revision', id);
  const edited = useHasDraft('revision', id);
  // Edits that may have been saved cannot be discarded.
  const held = useIsHeld(id);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Discard edits"
        variant="square"
        disabled={!edited || held}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          visible
          title="Discard your edits?"
          message="The quotation itself stays as it is."
          cancelLabel="Keep"
          confirmLabel="Discard"
          variant="reject"
          onClose={() => setAsking(false)}
          onConfirm={() => {
            draft.discard();
            navigation.goBack();
          }}
        />
      )}
    </>
  );
}
