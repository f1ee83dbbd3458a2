import type { ReactElement } from 'react';

import { SiteEditor } from '@/components/directory/sites/SiteEditor';
import { STORE_KIND } from '@/components/directory/sites/siteKinds';
import type { StackProps } from '@/navigation/routes';

export function StoreFormRoute({ route: { params } }: StackProps<'StoreForm'>): ReactElement {
  return <SiteEditor key={params?.id} kind={STORE_KIND} id={params?.id} />;
}
