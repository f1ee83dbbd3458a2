import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { removeFromOutbox } from '@/hooks/chat/outboxSender';
import { copyText } from '@/hooks/chat/useCopying';
import { retryMessage } from '@/hooks/chat/useOutbox';

interface RefusalProps {
  clientId: string;
  body: string;
  cause: string;
}

/** Why the server would not take a message, and what can be done with it. */
export function Refusal({ clientId, body, cause }: RefusalProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <AppText variant="meta" tone="reject">
        {cause}
      </AppText>
      <Row>
        <Button label="Retry" icon="refresh" variant="plain" compact onPress={() => retryMessage(clientId)} />
        <Button
          label="Copy"
          icon="copy-outline"
          variant="plain"
          compact
          onPress={() => void copyText(body)}
        />
        <Button
          label="Discard"
          icon="trash-outline"
          variant="plainDanger"
          compact
          onPress={() => setAsking(true)}
        />
      </Row>
      <ConfirmSheet
        visible={asking}
        title="Discard this unsent message?"
        message="It will not be sent again, and cannot be brought back."
        cancelLabel="Keep it"
        confirmLabel="Discard"
        variant="reject"
        onConfirm={() => removeFromOutbox(clientId)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
