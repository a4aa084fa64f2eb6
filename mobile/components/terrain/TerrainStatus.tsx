import { getErrorMessage, UnreachableError } from '@sidehill/core/api';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

/** Stands in for the result of a terrain query that is loading or has failed. */
export function TerrainStatus({ query: { error, refetch } }: { query: UseQueryResult }): ReactNode {
  if (!error) return <Text color="secondaryText">Reading the terrain…</Text>;
  const message =
    error instanceof UnreachableError
      ? 'No signal, and this is outside your offline areas.'
      : getErrorMessage(error);
  return <Notice icon="cloud-offline-outline" message={message} onPress={() => void refetch()} />;
}
