import { zodResolver } from '@hookform/resolvers/zod';
import { newKeyBody } from '@rqa/domain/schemas/directory';
import type { ReactElement } from 'react';

import { FormText } from '@/components/shared/records/FormText';
import { RestoredNotice } from '@/components/shared/records/RestoredNotice';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useKeyIssuing, type KeyOwner } from '@/hooks/directory/usePartnerKeys';

const resolver = zodResolver(newKeyBody);

export function KeyIssuer({ owner }: { owner: KeyOwner }): ReactElement {
  const form = useDraftForm('keyLabel', owner.id, resolver, { label: '' });
  const action = useKeyIssuing(owner, { form, afterSaved: form.discard });
  const send = form.handleSubmit(({ label }) => action.submit(label));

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
