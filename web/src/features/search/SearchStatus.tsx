import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../services/context';
import { Button } from '../../ui/Button';

const STATUS_MESSAGES = {
  idle: 'Type a place name, or coordinates like 45.012, -110.034.',
  searching: 'Searching…',
  succeeded: 'No matches. Check the spelling, or try a nearby peak, creek or town.',
};

interface SearchStatusProps {
  hasResults: boolean;
  onRetry: () => void;
}

export function SearchStatus({ hasResults, onRetry }: SearchStatusProps): ReactNode {
  const { status, errorMessage } = useStore(useAccount().placeSearch.store);

  if (status === 'failed') {
    return (
      <div role="alert" className="flex items-center gap-3 bg-error-background p-3 text-error-text">
        {errorMessage}
        <Button
          // Downshift closes the list if the field loses focus or a press ends outside the list.
          onMouseDown={(event) => event.preventDefault()}
          onMouseUp={(event) => event.stopPropagation()}
          onClick={onRetry}
        >
          Retry
        </Button>
      </div>
    );
  }
  if (hasResults) return null;
  return (
    <p role="status" className="px-4 py-3 text-secondary-text">
      {STATUS_MESSAGES[status]}
    </p>
  );
}
