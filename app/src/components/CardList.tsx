import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PullToRefresh } from '../hooks/usePullToRefresh';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { SPACING } from '../theme';
import { useBottomClearance } from './ScreenFrame';

interface CardListProps<Item> extends FlashListProps<Item> {
  pullToRefresh?: PullToRefresh;
}

/** A `FlashList` of row cards, for use in a `ScreenFrame` with `isScrollable={false}`. */
export function CardList<Item>({ pullToRefresh, ...listProps }: CardListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(pullToRefresh);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList keeps the visible rows in place, which hides rows added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={RowSeparator}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  header: { paddingBottom: SPACING.md },
  separator: { height: SPACING.sm },
});
