import type { PartnerKey } from '@rqa/domain/schemas/directory';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { RowsCard } from '@/components/ui/RowsCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { usePartnerKeys } from '@/hooks/directory/usePartnerKeys';
import { dayText } from '@/utils/instants';

import { KeyIssuer } from './KeyIssuer';
import type { SiteKind } from './siteKinds';

/** The keys with which a store's or a unit's own tools reach the server. */
export function PartnerKeys({ kind, siteId }: { kind: SiteKind; siteId: string }): ReactElement {
  const { keys, issue, revoke } = usePartnerKeys(kind.directory, siteId);
  const [doomed, setDoomed] = useState<PartnerKey | null>(null);

  const close = (): void => {
    setDoomed(null);
    revoke.clearFailure();
  };
  const confirm = async (id: string): Promise<void> => {
    if ((await revoke.run(id)).ok) close();
  };

  return (
    <>
      <SectionHeading title="Keys" />
      {keys.error && !keys.data ? (
        <Notice
          kind="warning"
          title="Could not load the keys"
          message={keys.error.message}
          action={{ label: 'Retry', onPress: () => void keys.refetch() }}
        />
      ) : (
        <RowsCard
          testID="keys"
          empty={keys.data ? `No keys yet. The ${kind.noun}’s own tools need one.` : 'Loading…'}
        >
          {keys.data?.map((key) => (
            <IconRow
              key={key.id}
              icon="key-outline"
              hue={key.revokedAt === null ? 'accent' : 'grey'}
              label={key.label}
              detail={
                key.revokedAt === null
                  ? `Issued ${dayText(key.createdAt)}`
                  : `Revoked ${dayText(key.revokedAt)}`
              }
              trailing={
                key.revokedAt === null && (
                  <Button
                    label="Revoke"
                    accessibleName={`Revoke ${key.label}`}
                    variant="plainDanger"
                    compact
                    disabled={revoke.unavailable}
                    onPress={() => setDoomed(key)}
                  />
                )
              }
            />
          ))}
        </RowsCard>
      )}
      <KeyIssuer siteId={siteId} issue={issue} />
      {doomed && (
        <ConfirmSheet
          visible
          title="Revoke this key?"
          message={`Tools that use “${doomed.label}” lose access at once. This cannot be undone.`}
          confirmLabel="Revoke key"
          variant="reject"
          busy={revoke.busy}
          disabled={revoke.unavailable}
          error={revoke.failure?.message}
          onConfirm={() => void confirm(doomed.id)}
          onClose={close}
        />
      )}
    </>
  );
}
