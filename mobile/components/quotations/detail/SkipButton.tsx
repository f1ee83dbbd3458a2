import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useOnline } from '@/hooks/device/useOnline';
import { useSkipping } from '@/hooks/quotations/useReviewQueue';
import { showToast } from '@/services/device/toasts';

/** For a quotation that cannot be decided yet, which would otherwise be every Next. */
export function SkipButton({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const skipping = useSkipping(id);
  const skip = (): void =>
    skipping.mutate(undefined, {
      onSuccess: ({ nextId }) =>
        nextId
          ? navigation.dispatch(StackActions.replace('Quotation', { id: nextId }))
          : showToast('info', 'Nothing else waits'),
      onError: ({ message }) => showToast('error', message),
    });
  return (
    <IconButton
      icon="play-skip-forward-outline"
      label="Skip for now"
      variant="square"
      busy={skipping.isPending}
      disabled={!useOnline()}
      onPress={skip}
    />
  );
}
