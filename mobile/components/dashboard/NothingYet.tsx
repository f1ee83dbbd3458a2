import { useNavigation } from '@react-navigation/native';
import type { Store } from '@rqa/domain/schemas/directory';
import { WORDING } from '@rqa/domain/wording';
import type { ReactElement } from 'react';

import { ActionNotice } from '@/components/shared/records/ActionNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useIsSuperAdmin } from '@/hooks/auth/useSession';
import { useKeyIssuing, usePartnerKeys } from '@/hooks/directory/usePartnerKeys';
import { useAllStores } from '@/hooks/directory/useSites';

function FirstLink({ store: { id, name } }: { store: Store }): ReactElement | null {
  const owner = { type: 'stores', id, name } as const;
  const keys = usePartnerKeys(owner).data;
  const action = useKeyIssuing(owner, {});
  if (!keys) return null;
  const hasKey = keys.some(({ revokedAt }) => revokedAt === null);
  return (
    <>
      <AppText tone="secondary">
        {hasKey
          ? `${name} can write the first one as soon as it opens its link.`
          : `Next, send ${name} its link. It writes quotations there, in a browser.`}
      </AppText>
      <ActionNotice action={action} />
      <Button
        label={hasKey ? 'Get another link' : 'Get its link'}
        variant={hasKey ? 'outline' : 'accent'}
        busy={action.busy}
        disabled={action.disabled}
        onPress={() => void action.submit(name)}
      />
    </>
  );
}

function NextStep({ store }: { store: Store | undefined }): ReactElement {
  const navigation = useNavigation();
  const isSuperAdmin = useIsSuperAdmin();
  if (store && isSuperAdmin) return <FirstLink key={store.id} store={store} />;
  if (store) return <AppText tone="secondary">A super admin can send each store its link.</AppText>;
  return (
    <>
      <AppText tone="secondary">To begin, add a store, then send it its link.</AppText>
      <Button label="Add a store" icon="add" onPress={() => navigation.navigate('StoreForm')} />
    </>
  );
}

export function NothingYet(): ReactElement {
  const stores = useAllStores().data;
  return (
    <Card>
      <AppText variant="title">{WORDING.noQuotations}</AppText>
      {stores && <NextStep store={stores.find(({ active }) => active)} />}
    </Card>
  );
}
