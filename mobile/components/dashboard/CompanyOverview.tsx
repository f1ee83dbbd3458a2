import type { Dashboard } from '@rqa/domain/schemas/overview';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { RestoreNotice } from '@/components/company/RestoreNotice';
import { SiteSelect } from '@/components/shared/lists/SiteSelect';
import { TabHeader } from '@/components/shared/frames/TabHeader';
import { Button } from '@/components/ui/Button';
import { FailedState } from '@/components/ui/FailedState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SideBySide } from '@/components/ui/SideBySide';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { refreshQueries } from '@/hooks/cache/recordCache';
import { useListChoices } from '@/hooks/lists/useListChoices';
import { useFigures } from '@/hooks/dashboard/useOverview';

import { CountTiles } from './CountTiles';
import { NameQuestion } from './NameQuestion';
import { NothingYet } from './NothingYet';
import { OverdueOrders } from './OverdueOrders';
import { RecentActivity } from './RecentActivity';
import { WaitingHero } from './WaitingHero';

function isBare({ counts, activity }: Dashboard): boolean {
  return activity.length === 0 && Object.values(counts).every((count) => count === 0);
}

export function CompanyOverview(): ReactElement {
  const { choices, change, clear } = useListChoices('dashboard');
  const { data, error, isFetching, refetch } = useFigures(choices);
  const { storeId, unitId } = choices;
  const scope = { storeId, unitId };
  const narrowed = storeId !== null || unitId !== null;

  const reload = (): Promise<unknown> => {
    refreshQueries(cacheKeys.quotations.tallies);
    return refetch();
  };
  const retry = (): void => void reload();

  return (
    <ScrollScreen header={<TabHeader />} underTabBar onRefresh={reload}>
      <RestoreNotice />
      <NameQuestion />
      {data &&
        (isBare(data) && !narrowed ? (
          <NothingYet />
        ) : (
          <WaitingHero count={data.counts.submitted + data.counts.underReview} />
        ))}
      {!data && !error && <LoadingState cards={1} />}
      {(data || narrowed || !error) && (
        <SideBySide minWidth={140}>
          <SiteSelect site="Store" value={storeId} onChange={(id) => change({ storeId: id })} />
          <SiteSelect site="Unit" value={unitId} onChange={(id) => change({ unitId: id })} />
        </SideBySide>
      )}
      {narrowed && (
        <Notice
          icon="funnel-outline"
          message={unitId === null ? 'Showing one store.' : 'A unit narrows orders only.'}
          action={{ label: 'Clear filters', onPress: clear }}
        />
      )}
      {data ? (
        <>
          {error && error.kind !== 'offline' && (
            <Notice
              kind="warning"
              title="Could not refresh"
              message={error.message}
              action={{ label: 'Retry', onPress: retry }}
            />
          )}
          <SectionHeading
            title="By status"
            action={
              Platform.OS === 'web' && (
                <Button label="Refresh" icon="refresh" variant="plain" compact onPress={retry} />
              )
            }
          />
          <CountTiles figures={data} scope={scope} />
          <OverdueOrders overdue={data.overdue} scope={scope} />
          <RecentActivity events={data.activity} />
        </>
      ) : error ? (
        <FailedState cause={error.message} retrying={isFetching} onRetry={retry} />
      ) : (
        <LoadingState cards={3} />
      )}
    </ScrollScreen>
  );
}
