import { deskLink, isLoopback } from '@rqa/domain/desk-link';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SideBySide } from '@/components/ui/SideBySide';
import type { NewKeyDetails } from '@/hooks/directory/usePartnerKeys';
import { writeClipboard } from '@/services/device/clipboard';
import { shareText } from '@/services/device/textSharing';
import { serverAddress } from '@/services/storage/serverAddress';

const STATUSES = {
  link: { kind: 'success', message: 'Link copied' },
  key: { kind: 'success', message: 'Key copied' },
  linkInstead: { kind: 'success', message: 'Link copied, since sharing is not available here' },
  failed: { kind: 'danger', message: 'Could not copy. Select the text and copy it by hand.' },
  closing: { kind: 'warning', title: 'Close without copying?', message: 'The key will be lost.' },
} as const;

export function NewKeySheet({
  owner,
  issued,
  onClose,
}: NewKeyDetails & { onClose: () => void }): ReactElement {
  const [status, setStatus] = useState<keyof typeof STATUSES | null>(null);
  const [taken, setTaken] = useState(false);
  const address = issued.publicUrl ?? serverAddress();
  const link = deskLink(address, issued.key);

  const copy = async (what: 'link' | 'key' | 'linkInstead'): Promise<void> => {
    const copied = await writeClipboard(what === 'key' ? issued.key : link);
    setStatus(copied ? what : 'failed');
    if (copied) setTaken(true);
  };
  const share = async (): Promise<void> => {
    const outcome = await shareText(link);
    if (outcome === 'unavailable') return copy('linkInstead');
    if (outcome === 'dismissed') return;
    setStatus(null);
    setTaken(true);
  };
  const close = (): void => (taken ? onClose() : setStatus('closing'));

  return (
    <Sheet
      visible
      title="Send this link"
      testID="issued-key"
      onClose={close}
      footer={
        <>
          {status && <Notice {...STATUSES[status]} />}
          <SideBySide>
            <Button label="Copy link" icon="copy-outline" onPress={() => void copy('link')} />
            <Button label="Share link" icon="share-outline" onPress={() => void share()} />
          </SideBySide>
          {status === 'closing' ? (
            <Button label="Close anyway" variant="reject" onPress={onClose} />
          ) : (
            <Button label="Done" variant="outline" onPress={close} />
          )}
        </>
      }
    >
      <AppText tone="secondary">
        It opens the desk of <AppText variant="strong">{owner.name}</AppText> in a browser, with no sign-in.
        Anyone who has it can write as “{issued.label}”. It is not shown again.
      </AppText>
      {isLoopback(address) && (
        <Notice
          kind="warning"
          title="No other device can open this link"
          message="Its address works only on the server’s own computer. Start the server with HOST=0.0.0.0 and PUBLIC_URL set to its network address, then issue another."
        />
      )}
      <Note label="Link">{link}</Note>
      <Note label="Key alone, for another tool" hue="grey">
        {issued.key}
      </Note>
      <Button label="Copy" icon="key-outline" variant="outline" compact onPress={() => void copy('key')} />
    </Sheet>
  );
}
