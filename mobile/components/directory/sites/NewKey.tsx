import { useEffect, useState, type ReactElement } from 'react';

import { lazySheet } from '@/components/shared/frames/lazy';
import { keyIssued, type NewKeyDetails } from '@/hooks/directory/usePartnerKeys';

const NewKeySheet = lazySheet('NewKeySheet');

/** Sits above the screens, so that a key is shown even if the admin has left the one that asked for it. */
export function NewKey(): ReactElement | null {
  const [unseen, setUnseen] = useState<NewKeyDetails[]>([]);
  useEffect(() => keyIssued.listen((details) => setUnseen((earlier) => [...earlier, details])), []);
  const [first, ...later] = unseen;
  return first ? <NewKeySheet key={first.issued.id} {...first} onClose={() => setUnseen(later)} /> : null;
}
