import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { SPACING } from '../theme';
import { useBottomClearance } from './ScreenFrame';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
}

/** A `FlashList` of row cards, for use in a `ScreenFrame` with `isScrollable={false}`. */
export function CardList<Item>({ onRefresh, ...listProps }: CardListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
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
