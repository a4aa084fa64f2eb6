import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function FailureScreen({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <div role="alert" className="flex h-dvh">
      <EmptyState icon={CircleAlert} title={title} message={message}>
        <Button variant="filled" onClick={() => location.reload()}>
          Reload
        </Button>
      </EmptyState>
    </div>
  );
}
