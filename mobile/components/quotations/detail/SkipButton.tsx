import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useOnline } from '@/hooks/device/useOnline';
import type { QueueHandle } from '@/hooks/quotations/useReviewQueue';

/** For a quotation that cannot be decided yet, which would otherwise be every Next. */
export function SkipButton({ queue }: { queue: QueueHandle }): ReactElement {
  const skip = (): void => {
    queue.skip();
    void queue.openNext();
  };
  return (
    <IconButton
      icon="play-skip-forward-outline"
      label="Skip for now"
      variant="square"
      busy={queue.busy}
      disabled={!useOnline()}
      onPress={skip}
    />
  );
}
