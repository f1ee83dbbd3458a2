import { useIsFocused } from '@react-navigation/native';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useServerEvent } from '@/hooks/cache/useServerEvent';
import { useAppActive } from '@/hooks/device/useAppActive';
import { useOnline } from '@/hooks/device/useOnline';
import { openQuotation } from '@/services/api/quotations';

/**
 * Tells the server that the admin is looking at a quotation, which clears its notifications and moves it back in
 * colleagues' queues. For a submitted one `useOpening` does that. A failure only leaves the notifications unread.
 */
export function useVisit({ id, status }: QuotationDetail, painted: boolean): void {
  const looking = [useIsFocused(), useAppActive(), useOnline(), painted].every(Boolean);
  const told = useRef(false);
  const tell = (): void => {
    if (!looking || told.current) return;
    told.current = true;
    if (status !== 'submitted') openQuotation(id).catch(() => (told.current = false));
  };

  const onLooking = useEffectEvent(tell);
  useEffect(() => onLooking(), [looking]);
  useServerEvent('notification:new', ({ subjectId }) => {
    if (subjectId !== id) return;
    told.current = false;
    tell();
  });
}
