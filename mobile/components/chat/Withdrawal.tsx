import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { withdrawMessage } from '@/hooks/chat/useOutbox';

/** On a good link a message has gone by then, and its bubble never changes height. */
const OFFERED_AFTER_MS = 1_500;

/** Lets the admin take back a message that is still waiting to go out. */
export function Withdrawal({ clientId }: { clientId: string }): ReactElement | null {
  const [offered, setOffered] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOffered(true), OFFERED_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!offered) return null;
  return (
    <Row>
      <Button
        label="Withdraw"
        icon="arrow-undo-outline"
        variant="plain"
        compact
        onPress={() => withdrawMessage(clientId)}
      />
    </Row>
  );
}
