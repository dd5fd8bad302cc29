import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../hooks/usePagedList';
import { describeError } from '../i18n/describeError';
import { SPACING } from '../theme';
import { Banner } from './Banner';
import { CardList } from './CardList';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadingState, QueryFallback } from './QueryStates';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Shown when the query has loaded and has no items. */
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** A `CardList` of a `usePagedList` query, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function retryQuery(): void {
    void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  }

  return (
    <>
      {items && query.isError && (
        <View style={styles.banner}>
          <Banner
            tone="attention"
            title={describeError(query.error)}
            message={t('states.outdated')}
            action={{ label: t('actions.retry'), isBusy: query.isFetching, onPress: retryQuery }}
          />
        </View>
      )}
      <CardList
        data={items ?? []}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={items ? <EmptyState {...empty} /> : <QueryFallback query={query} />}
        ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        onRefresh={query.refetch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
