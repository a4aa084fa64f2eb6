import type { ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section className="flex flex-col gap-2.5 border-border not-first:border-t not-first:pt-4">
      <h3 className="text-xs font-bold tracking-wider text-tertiary-text uppercase">{title}</h3>
      {children}
    </section>
  );
}
