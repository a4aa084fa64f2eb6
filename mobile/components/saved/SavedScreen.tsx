import { SPACING } from '@sidehill/core/theme';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { useListOrigin, useSavedItems } from '@/lib/saved/hooks';
import { sortSavedItems } from '@/lib/saved/savedItems';
import { SavedEmptyState } from './SavedEmptyState';
import { SavedItemRow } from './SavedItemRow';

const TYPE_FILTER_LABELS = {
  all: 'All',
  marker: 'Markers',
  track: 'Tracks',
  shape: 'Shapes',
  favorite: 'Favourites',
};

export function SavedScreen(): ReactNode {
  const items = useSavedItems();
  const origin = useListOrigin();
  const [typeFilter, setTypeFilter] = useState<keyof typeof TYPE_FILTER_LABELS>('all');
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const [filterText, setFilterText] = useState('');
  const query = useDeferredValue(filterText.trim().toLowerCase());

  const sortedItems = useMemo(
    () => sortSavedItems(items, isNearestFirst ? origin : null),
    [items, isNearestFirst, origin],
  );
  const visibleItems = useMemo(
    () =>
      sortedItems.filter(
        ({ type, record }) =>
          (typeFilter === 'all' || type === typeFilter) &&
          record.name.toLowerCase().includes(query),
      ),
    [sortedItems, typeFilter, query],
  );

  const emptyState = query ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="Nothing you saved has that in its name."
      action={{ label: 'Clear filter', onPress: () => setFilterText('') }}
    />
  ) : (
    <SavedEmptyState type={typeFilter === 'all' ? 'marker' : typeFilter} />
  );

  return (
    <Screen
      isTab
      title="Saved"
      isScrollable={false}
      headerAction={
        <Button
          variant="text"
          icon="swap-vertical"
          label={isNearestFirst ? 'Nearest first' : 'Newest first'}
          onPress={() => setIsNearestFirst(!isNearestFirst)}
        />
      }
    >
      <View style={styles.filters}>
        <TextField
          label="Filter by name"
          isLabelHidden
          placeholder="Filter by name"
          autoCorrect={false}
          value={filterText}
          onChangeText={setFilterText}
        />
        <SegmentedControl
          label="Show"
          options={TYPE_FILTER_LABELS}
          value={typeFilter}
          onChange={setTypeFilter}
        />
      </View>
      <List
        items={visibleItems}
        getKey={({ record }) => record.id}
        renderItem={(item) => <SavedItemRow item={item} origin={origin} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
