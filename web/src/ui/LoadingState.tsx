import { LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <p role="status" className="flex h-full items-center justify-center gap-2 text-secondary-text">
      <LoaderCircle className="motion-safe:animate-spin" />
      {message}
    </p>
  );
}
