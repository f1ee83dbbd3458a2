import { useNavigation } from '@react-navigation/native';
import { WORDING } from '@rqa/domain/wording';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAllStores } from '@/hooks/directory/useSites';

export function NothingYet(): ReactElement {
  const navigation = useNavigation();
  const noStores = useAllStores().data?.length === 0;
  const addStore = { label: 'Add a store', onPress: () => navigation.navigate('StoreForm') };
  return (
    <Card variant="rows">
      <EmptyState
        icon="document-text-outline"
        message={WORDING.noQuotations}
        action={noStores ? addStore : undefined}
      />
    </Card>
  );
}
