import { SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Search } from '@/lib/search/useSearch';
import { useColors } from '@/lib/theme/useTheme';

export function SearchEmptyState({ search }: { search: Search }): ReactNode {
  const colors = useColors();
  switch (search.status) {
    case 'idle':
      return (
        <EmptyState
          icon="search-outline"
          title="Find a spot"
          message="Type a peak, creek or town, the name of something you saved, or coordinates in degrees or MGRS."
        />
      );
    case 'searching':
      return (
        <ActivityIndicator
          accessible
          aria-label="Searching"
          color={colors.accentText}
          style={styles.spinner}
        />
      );
    case 'succeeded':
      return (
        <EmptyState
          icon="search-outline"
          title="Nothing found"
          message="Check the spelling, or try fewer words."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Couldn't search places"
          message={search.errorMessage ?? ''}
          action={{ label: 'Try again', onPress: search.retrySearch }}
        />
      );
  }
}

const styles = StyleSheet.create({
  spinner: { padding: SPACING.xl },
});
