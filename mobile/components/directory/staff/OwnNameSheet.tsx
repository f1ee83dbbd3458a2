import { zodResolver } from '@hookform/resolvers/zod';
import { inviteBody, type StaffMember } from '@rqa/domain/schemas/directory';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/shared/records/ActionSheet';
import { FormText } from '@/components/shared/records/FormText';
import { FailedState } from '@/components/ui/FailedState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Sheet } from '@/components/ui/Sheet';
import { useDraftForm } from '@/hooks/actions/useDraftForm';
import { useSignedInAdmin } from '@/hooks/auth/useSession';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useDirectorySaving } from '@/hooks/directory/useDirectoryActions';

const TITLE = 'Your name';
const resolver = zodResolver(inviteBody.pick({ name: true }));

function NameForm({ member, onClose }: { member: StaffMember; onClose: () => void }): ReactElement {
  const form = useDraftForm('adminName', 'own', resolver, { name: '' });
  const action = useDirectorySaving('staff', member, { form, afterSaved: onClose });
  const save = form.handleSubmit((values) => action.submit(values));
  return (
    <ActionSheet
      title={TITLE}
      action={action}
      confirmLabel="Save name"
      onConfirm={() => void save()}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label="Name"
        hint="Stores, units and the audit trail see it on all that you do from now on"
        autoCapitalize="words"
        autoComplete="name"
      />
    </ActionSheet>
  );
}

export function OwnNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const ownId = useSignedInAdmin().id;
  const { data, error, refetch } = useDirectory('staff');
  const member = data?.find(({ id }) => id === ownId);
  if (member) return <NameForm member={member} onClose={onClose} />;
  return (
    <Sheet visible title={TITLE} onClose={onClose}>
      {error ? (
        <FailedState cause={error.message} onRetry={() => void refetch()} />
      ) : (
        <LoadingState cards={1} />
      )}
    </Sheet>
  );
}
