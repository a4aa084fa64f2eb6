import { FlashList } from '@shopify/flash-list';
import { SPACING } from '@sidehill/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactElement;
}

/** A virtualized list of rows, for a Screen with `isScrollable={false}`. */
export function List<Item>({ items, getKey, renderItem, emptyState }: ListProps<Item>): ReactNode {
  return (
    <FlashList
      // FlashList throws if `data` shrinks before a row has reported its layout, as it does during
      // fast typing. The key remounts it instead. https://github.com/Shopify/flash-list/issues/2291
      key={items.length}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListEmptyComponent={emptyState}
      // By default FlashList keeps the old first row in view, which hides a newly added one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.sm },
});
