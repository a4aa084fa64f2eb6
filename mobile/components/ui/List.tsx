import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { SPACING } from '@sidehill/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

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
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      CellRendererComponent={ListCell}
      ListEmptyComponent={emptyState}
      // By default FlashList keeps the old first row in view, which hides a newly added one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

/**
 * Drops a layout event that arrives after the list has shrunk past `index`, as it can during fast
 * typing. FlashList would throw: https://github.com/Shopify/flash-list/issues/2291
 */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.sm },
});
