import type { PartnerKey } from '@rqa/domain/schemas/directory';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { RowsCard } from '@/components/ui/RowsCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCanWrite } from '@/hooks/actions/usePendingWrite';
import { usePartnerKeys, type KeyOwner } from '@/hooks/directory/usePartnerKeys';
import { dayText } from '@/utils/instants';

import { KeyIssuer } from './KeyIssuer';
import { RevocationSheet } from './RevocationSheet';

/** The keys with which a store's or a unit's desk and own tools reach the server. */
export function PartnerKeys({ noun, owner }: { noun: string; owner: KeyOwner }): ReactElement {
  const keys = usePartnerKeys(owner);
  const canWrite = useCanWrite(owner.id);
  const [doomed, setDoomed] = useState<PartnerKey | null>(null);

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
          empty={keys.data ? `No keys yet. Issue one to get the ${noun}’s link.` : 'Loading…'}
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
                    disabled={!canWrite}
                    onPress={() => setDoomed(key)}
                  />
                )
              }
            />
          ))}
        </RowsCard>
      )}
      <KeyIssuer owner={owner} />
      {doomed && <RevocationSheet owner={owner} partnerKey={doomed} onClose={() => setDoomed(null)} />}
    </>
  );
}
