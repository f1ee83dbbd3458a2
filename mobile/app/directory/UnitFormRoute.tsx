import type { ReactElement } from 'react';

import { SiteEditor } from '@/components/directory/sites/SiteEditor';
import { UNIT_KIND } from '@/components/directory/sites/siteKinds';
import type { StackProps } from '@/navigation/routes';

export function UnitFormRoute({ route: { params } }: StackProps<'UnitForm'>): ReactElement {
  return <SiteEditor key={params?.id} kind={UNIT_KIND} id={params?.id} />;
}
