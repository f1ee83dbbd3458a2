import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { color, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { useBottomClearance } from './clearance';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { FailedState } from './FailedState';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';
import { Row } from './Row';
import { useDrawDistance } from './useDrawDistance';
import { useRefreshing } from './useRefreshing';

/** How the loading stands. A TanStack query result, paged or not, fits as it is. */
export interface PageSource {
  isPending: boolean;
  isFetching: boolean;
  /** Waiting for a connection. */
  isPaused?: boolean;
  /** The rows were filtered on the device, so the server may have more. */
  isPartial?: boolean;
  error: { message: string } | null;
  refetch: () => Promise<unknown>;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

type PassedOn = 'getItemType' | 'extraData' | 'onScroll' | 'maintainVisibleContentPosition' | 'testID';

interface PagedListProps<Item> extends Pick<FlashListProps<Item>, PassedOn> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  source: PageSource;
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactNode;
  /** A count or a sort button above the rows. On the web it shares its line with Refresh. */
  summary?: ReactNode;
  underTabBar?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

const OFFLINE_CAUSE = 'This will load when the connection is back.';
const canPull = Platform.OS !== 'web';

export function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  source,
  empty,
  header,
  summary,
  underTabBar = false,
  ...list
}: PagedListProps<Item>): ReactElement {
  const clearance = useBottomClearance(underTabBar);
  const asked = useRefreshing(source.refetch);
  const refreshing = asked.refreshing && !source.isPaused;
  const hasRows = items.length > 0;
  const awaitingServer = hasRows && source.isPartial && !source.isPaused && !source.error;
  const drawDistance = useDrawDistance(hasRows);
  const onEndReached = useNextPage(source, items.slice(-1).map(keyOf)[0]);
  return (
    <FlashList
      data={items}
      drawDistance={drawDistance}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      onRefresh={canPull ? asked.refresh : undefined}
      refreshing={canPull && refreshing}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={canPull ? 'on-drag' : 'none'}
      contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: clearance }}
      ListHeaderComponent={
        <View style={canPull && styles.row}>
          {header}
          <Row spread style={styles.summary}>
            {typeof summary === 'string' ? (
              <AppText variant="meta" tone="muted">
                {summary}
              </AppText>
            ) : (
              summary
            )}
            {awaitingServer && (
              <AppText role="status" variant="meta" tone="muted" style={styles.awaiting}>
                Loading the rest…
              </AppText>
            )}
            {!canPull && !awaitingServer && (
              <Button
                label="Refresh"
                icon="refresh"
                variant="plain"
                compact
                busy={refreshing}
                onPress={asked.refresh}
                style={styles.refresh}
              />
            )}
          </Row>
          {hasRows && source.isPartial && source.isPaused && (
            <View style={styles.row}>
              <Notice icon="cloud-offline-outline" message="Only matches on this device are shown." />
            </View>
          )}
          {hasRows && source.error && !source.isFetchNextPageError && (
            <View style={styles.row}>
              <Notice
                kind="warning"
                title={source.isPartial ? 'Only matches on this device are shown' : 'Could not refresh'}
                message={source.error.message}
                action={{ label: 'Retry', onPress: asked.refresh }}
              />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={<NoRows source={source} empty={empty} />}
      ListFooterComponent={hasRows ? <NextPage source={source} /> : null}
      {...list}
    />
  );
}

/** FlashList reports the end only once. If that is during a refetch or an outage, the next page loads afterwards. */
function useNextPage(source: PageSource, lastKey: string | undefined): () => void {
  const [reachedKey, setReachedKey] = useState<string>();
  const { hasNextPage, isFetching, isPaused, isFetchNextPageError } = source;
  const due = reachedKey === lastKey && hasNextPage && !isFetching && !isPaused && !isFetchNextPageError;
  const load = useEffectEvent(() => void source.fetchNextPage?.());
  useEffect(() => {
    if (due) load();
  }, [due, reachedKey]);
  return () => setReachedKey(lastKey);
}

function NoRows({ source, empty }: { source: PageSource; empty: EmptyStateProps }): ReactElement {
  if (source.error)
    return (
      <FailedState
        cause={source.error.message}
        retrying={source.isFetching}
        onRetry={() => void source.refetch()}
      />
    );
  if (!source.isPending) return <EmptyState {...empty} />;
  return source.isPaused ? (
    <EmptyState
      icon="cloud-offline-outline"
      message={source.isPartial ? `Nothing on this device matches. ${OFFLINE_CAUSE}` : OFFLINE_CAUSE}
    />
  ) : (
    <LoadingState />
  );
}

function NextPage({ source }: { source: PageSource }): ReactElement | null {
  if (!source.hasNextPage) return null;
  const load = (): void => void source.fetchNextPage?.();
  if (source.isPaused)
    return <Notice icon="cloud-offline-outline" message="More will load when the connection is back." />;
  if (source.isFetchNextPageError && !source.isFetching)
    return (
      <Notice
        kind="danger"
        title="Could not load more"
        message={source.error?.message}
        action={{ label: 'Retry', onPress: load }}
      />
    );
  return <ActivityIndicator aria-label="Loading more" color={color.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.gutter },
  summary: { paddingLeft: space.xs },
  refresh: { marginLeft: 'auto' },
  awaiting: { marginLeft: 'auto', paddingRight: space.sm },
  spinner: { minHeight: 48 },
});
