import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The actions that resolve the state. */
  children?: ReactNode;
}

/** The layout of every empty and failed state. */
export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <div className="m-auto flex max-w-80 flex-col items-center gap-1 p-5 text-center">
      <span className="mb-2 grid size-14 place-items-center rounded-pill bg-accent-tint text-accent-text">
        <Icon className="size-6.5" />
      </span>
      <p className="title text-xl">{title}</p>
      <p className="text-secondary-text">{message}</p>
      <div className="mt-3 flex flex-col gap-1 empty:hidden">{children}</div>
    </div>
  );
}
