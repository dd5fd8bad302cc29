import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedList } from '../hooks/usePagedList';
import { getErrorMessage } from '../services/errorMessage';
import { SPACING } from '../theme';
import { Banner } from './Banner';
import { CardList } from './CardList';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState, LoadingState } from './QueryStates';

interface PagedCardListProps<Item> {
  list: PagedList<Item>;
  renderItem: (item: Item) => ReactElement;
  /** Shown when the list has loaded and has no items. */
  empty: EmptyStateProps;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** A `CardList` of a `usePagedList` result, with its loading, empty, error and offline states. */
export function PagedCardList<Item extends { id: string }>({
  list,
  renderItem,
  empty,
  header,
}: PagedCardListProps<Item>): ReactElement {
  const { t } = useTranslation();

  function renderFallback(): ReactElement {
    if (list.error) return <ErrorState error={list.error} onRetry={list.refresh} />;
    return list.isLoading ? <LoadingState /> : <EmptyState {...empty} />;
  }

  return (
    <>
      {list.error && list.items.length > 0 && (
        <View style={styles.banner}>
          <Banner
            tone="attention"
            title={getErrorMessage(list.error)}
            message={t('states.outdated')}
            action={{ label: t('actions.retry'), isBusy: list.isRefreshing, onPress: list.refresh }}
          />
        </View>
      )}
      <CardList
        data={list.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListEmptyComponent={renderFallback()}
        ListFooterComponent={list.isLoadingMore ? <LoadingState /> : null}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        pullToRefresh={list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
});
