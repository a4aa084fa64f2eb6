import { MAX_QUERY_LENGTH } from '@sidehill/core/search';
import { SPACING } from '@sidehill/core/theme';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useListOrigin } from '@/lib/saved/hooks';
import { useSearch } from '@/lib/search/useSearch';
import { SearchEmptyState } from './SearchEmptyState';
import { SearchResultRow } from './SearchResultRow';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const origin = useListOrigin();
  const search = useSearch(useDeferredValue(query), origin);

  return (
    <Screen
      title="Search"
      isScrollable={false}
      headerAction={
        query !== '' && <Button variant="text" label="Clear" onPress={() => setQuery('')} />
      }
    >
      <View style={styles.form}>
        <TextField
          label="Place, marker or coordinates"
          isLabelHidden
          placeholder="Place, marker or coordinates"
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
        {search.status === 'failed' && search.results.length > 0 && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            message="Couldn't search all places. Tap to try again."
            onPress={search.retrySearch}
          />
        )}
      </View>
      <List
        items={search.results}
        getKey={({ key }) => key}
        renderItem={(result) => <SearchResultRow result={result} origin={origin} />}
        emptyState={<SearchEmptyState search={search} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
