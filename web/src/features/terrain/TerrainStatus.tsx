import { getErrorMessage } from '@sidehill/core/api';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

/** The placeholder for a terrain query that is loading or has failed. */
export function TerrainStatus({ query }: { query: UseQueryResult }): ReactNode {
  if (!query.error) return <p className="text-secondary-text">Reading the terrain…</p>;
  return (
    <Notice tone="warning">
      {getErrorMessage(query.error)}{' '}
      <button
        type="button"
        className="font-semibold underline"
        onClick={() => void query.refetch()}
      >
        Retry
      </button>
    </Notice>
  );
}
