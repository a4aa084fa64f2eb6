import type { ReactNode } from 'react';

export function RowText({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <span className="grid flex-1">
      <span className="truncate font-semibold">{title}</span>
      <span className="truncate text-xs text-secondary-text">{subtitle}</span>
    </span>
  );
}
