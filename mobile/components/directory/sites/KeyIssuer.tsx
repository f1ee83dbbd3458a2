import { zodResolver } from '@hookform/resolvers/zod';
import { newKeyBody, type IssuedKey } from '@rqa/domain/schemas/directory';
import { useState, type ReactElement } from 'react';

import { FormText } from '@/components/shared/records/FormText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { Notice } from '@/components/ui/Notice';
import { SideBySide } from '@/components/ui/SideBySide';
import type { Action } from '@/hooks/actions/useAction';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { writeClipboard } from '@/services/device/clipboard';
import { showToast } from '@/services/device/toasts';

const resolver = zodResolver(newKeyBody);

async function copyKey(secret: string): Promise<void> {
  if (await writeClipboard(secret)) showToast('success', 'Key copied');
  else showToast('error', 'Could not copy', { detail: 'Select the key and copy it by hand.' });
}

export function KeyIssuer({
  siteId,
  issue,
}: {
  siteId: string;
  issue: Action<string, IssuedKey>;
}): ReactElement {
  const form = useDraftForm('keyLabel', siteId, resolver, { label: '' });
  const [issued, setIssued] = useState<IssuedKey | null>(null);

  const send = form.handleSubmit(async ({ label }) => {
    const outcome = await issue.run(label);
    if (outcome.ok) {
      setIssued(outcome.answer);
      form.reset({ label: '' });
      form.discard?.();
    } else if (form.placeRefusal?.(outcome.failure)) issue.clearFailure();
  });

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
      <FormText
        control={form.control}
        name="label"
        label="Key label"
        hint="Shown as the author of whatever is sent with the key"
      />
      {issue.failure && <Notice kind="danger" message={issue.failure.message} />}
      <Button
        label="Issue key"
        icon="add"
        variant="dashed"
        busy={issue.busy}
        disabled={issue.unavailable}
        onPress={() => void send()}
      />
    </Card>
  );
}
