import { useNavigation } from '@react-navigation/native';
import { GOODS_LABELS } from '@rqa/domain/quotation-flow';
import type { ReactElement } from 'react';

import { DirectoryList } from '@/components/directory/DirectoryList';
import { useDirectory } from '@/hooks/directory/useDirectory';

import type { SiteKind } from './siteKinds';

export function SiteList({ kind }: { kind: SiteKind }): ReactElement {
  const navigation = useNavigation();
  return (
    <DirectoryList
      look={kind}
      query={useDirectory(kind.directory)}
      describe={(site) => ({
        detail: [site.code, site.city].filter(Boolean).join(' · '),
        tags: 'capabilities' in site ? site.capabilities.map((type) => GOODS_LABELS[type]) : [],
      })}
      onOpen={({ id }) => navigation.navigate(kind.formRoute, { id })}
      onAdd={() => navigation.navigate(kind.formRoute)}
    />
  );
}
