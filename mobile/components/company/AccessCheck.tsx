import { useNavigation } from '@react-navigation/native';
import { ADMIN_ROLE_LABELS } from '@rqa/domain/roles';
import type { AccessReview, LiveKey } from '@rqa/domain/schemas/company';
import { useState, type ReactElement } from 'react';

import { RevocationSheet } from '@/components/directory/sites/RevocationSheet';
import { MemberSheet } from '@/components/directory/staff/MemberSheet';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { ActionNotice } from '@/components/shared/records/ActionNotice';
import { PendingNotice } from '@/components/shared/records/PendingNotice';
import { Button } from '@/components/ui/Button';
import { FailedState } from '@/components/ui/FailedState';
import { IconRow } from '@/components/ui/IconRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { RowsCard } from '@/components/ui/RowsCard';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { COMPANY, useAccessConfirmation, useAccessReview } from '@/hooks/company/useCompanySettings';
import { dayAndTimeText, dayText } from '@/utils/instants';

function Situation({ restoredAt, backupEndsAt, accessUnconfirmed }: AccessReview): ReactElement | null {
  if (restoredAt === null) return null;
  const title = `Restored on ${dayAndTimeText(restoredAt)}`;
  if (!accessUnconfirmed)
    return <Notice kind="success" title={title} message="Access has been confirmed since." />;
  const since = backupEndsAt === null ? 'the backup' : dayAndTimeText(backupEndsAt);
  return (
    <Notice
      kind="warning"
      title={title}
      message={`Changes made after ${since} are lost. Everyone below has access now. Shut out any who should not, then confirm. A key that is missing must be issued again.`}
    />
  );
}

function Holders({ admins, keys, onChanged }: AccessReview & { onChanged: () => void }): ReactElement {
  const [memberId, setMemberId] = useState<string | null>(null);
  const [revoking, setRevoking] = useState<LiveKey | null>(null);
  const member = admins.find(({ id }) => id === memberId);
  const close = (): void => {
    setMemberId(null);
    setRevoking(null);
    onChanged();
  };
  return (
    <>
      <SectionHeading title="Active admins" />
      <RowsCard>
        {admins.map(({ id, name, email, role }) => (
          <IconRow
            key={id}
            icon="person-outline"
            hue="violet"
            label={name}
            detail={`${ADMIN_ROLE_LABELS[role]} · ${email}`}
            onPress={() => setMemberId(id)}
          />
        ))}
      </RowsCard>
      <SectionHeading title="Live keys" />
      <RowsCard empty="No store or unit has a key.">
        {keys.map((key) => (
          <IconRow
            key={key.id}
            icon="key-outline"
            label={key.partyName}
            detail={`${key.label} · issued ${dayText(key.createdAt)}`}
            trailing={
              <Button
                label="Revoke"
                accessibleName={`Revoke ${key.label} of ${key.partyName}`}
                variant="plainDanger"
                compact
                onPress={() => setRevoking(key)}
              />
            }
          />
        ))}
      </RowsCard>
      {member && <MemberSheet member={member} onClose={close} />}
      {revoking && (
        <RevocationSheet
          owner={{ type: `${revoking.partyKind}s`, id: revoking.partyId, name: revoking.partyName }}
          partnerKey={{ ...revoking, revokedAt: null }}
          onClose={close}
        />
      )}
    </>
  );
}

/** Every admin and key that can get in, for a super admin to go through after a restore. */
export function AccessCheck(): ReactElement {
  const navigation = useNavigation();
  const { data, error, isFetching, refetch } = useAccessReview();
  const confirmation = useAccessConfirmation({ afterSaved: () => navigation.goBack() });
  const footer = data?.accessUnconfirmed ? (
    <>
      <ActionNotice action={confirmation} />
      <Button
        label="Confirm admins and keys"
        busy={confirmation.busy}
        disabled={confirmation.disabled}
        onPress={() => void confirmation.submit(data.restoredAt)}
      />
    </>
  ) : undefined;

  return (
    <ScrollScreen header={<StackHeader title="Who has access" />} footer={footer} onRefresh={refetch}>
      {!footer && <PendingNotice id={COMPANY.id} />}
      {data ? (
        <>
          <Situation {...data} />
          <Holders {...data} onChanged={() => void refetch()} />
        </>
      ) : error ? (
        <FailedState cause={error.message} retrying={isFetching} onRetry={() => void refetch()} />
      ) : (
        <LoadingState cards={3} />
      )}
    </ScrollScreen>
  );
}
