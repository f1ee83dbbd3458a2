import type { ReactElement } from 'react';

import { RecordLoader } from '@/components/shared/records/RecordLoader';
import { StackHeader } from '@/components/shared/frames/StackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDirectory } from '@/hooks/directory/useDirectory';

import { SiteForm } from './SiteForm';
import type { SiteKind } from './siteKinds';

/** With no id, adds a store or a unit. */
export function SiteEditor({ kind, id }: { kind: SiteKind; id?: string }): ReactElement {
  const query = useDirectory(kind.directory);
  if (id === undefined)
    return <SiteForm kind={kind} title={`New ${kind.noun}`} site={{ ...kind.blank, updatedAt: 0 }} />;

  const title = `Edit ${kind.noun}`;
  return (
    <RecordLoader id={id} query={query} title={title}>
      {(sites) => {
        const site = sites.find((each) => each.id === id);
        if (site) return <SiteForm kind={kind} title={title} site={site} />;
        return (
          <ScrollScreen header={<StackHeader title={title} />}>
            {query.isFetching ? (
              <LoadingState cards={3} />
            ) : (
              <EmptyState icon={kind.icon} message={`This ${kind.noun} was not found.`} />
            )}
          </ScrollScreen>
        );
      }}
    </RecordLoader>
  );
}
