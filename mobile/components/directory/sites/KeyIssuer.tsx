import { zodResolver } from '@hookform/resolvers/zod';
import { newKeyBody, type IssuedKey } from '@rqa/domain/schemas/directory';
import { useState, type ReactElement } from 'react';

import { FormText } from '@/components/shared/records/FormText';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { SideBySide } from '@/components/ui/SideBySide';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useKeyIssuing, type KeyOwner } from '@/hooks/directory/usePartnerKeys';
import { writeClipboard } from '@/services/device/clipboard';
import { showToast } from '@/services/device/toasts';

const resolver = zodResolver(newKeyBody);

async function copyKey(secret: string): Promise<void> {
  if (await writeClipboard(secret)) showToast('success', 'Key copied');
  else showToast('error', 'Could not copy', { detail: 'Select the key and copy it by hand.' });
}

export function KeyIssuer({ owner }: { owner: KeyOwner }): ReactElement {
  const form = useDraftForm('keyLabel', owner.id, resolver, { label: '' });
  const [issued, setIssued] = useState<IssuedKey | null>(null);
  const action = useKeyIssuing(owner, { form, afterSaved: form.discard }, setIssued);
  const send = form.handleSubmit(({ label }) => action.submit(label));

  if (issued) {
    return (
      <Card testID="issued-key">
        <Notice kind="warning" message="Copy this key now. It is not shown again." />
        <Note label={issued.label}>{issued.key}</Note>
        <SideBySide>
          <Button label="Done" variant="outline" onPress={() => setIssued(null)} />
          <Button label="Copy" icon="copy-outline" onPress={() => void copyKey(issued.key)} />
        </SideBySide>
      </Card>
    );
  }
  return (
    <Card>
      <RestoredNotice form={form} action={action} />
      <FormText
        control={form.control}
        name="label"
        label="Key label"
        hint="Shown as the author of whatever is sent with the key"
      />
      {action.problem !== null && <Notice kind="danger" message={action.problem} />}
      {action.pending?.unsettleable && action.pending.state === 'unknown' && (
        <Notice
          kind="warning"
          message="If the key is listed above, revoke it and issue another: it cannot be shown again."
        />
      )}
      <Button
        label="Issue key"
        icon="add"
        variant="dashed"
        busy={action.busy}
        disabled={action.disabled}
        onPress={() => void send()}
      />
    </Card>
  );
}
