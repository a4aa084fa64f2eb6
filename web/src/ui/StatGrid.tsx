import type { ReactNode } from 'react';

interface StatGridProps {
  /** A false entry is left out. */
  stats: ({ label: string; value: string } | false)[];
}

export function StatGrid({ stats }: StatGridProps): ReactNode {
  return (
    <dl className="grid grid-cols-2 gap-2 empty:hidden">
      {stats
        .filter((stat) => stat !== false)
        .map(({ label, value }) => (
          <div key={label} className="rounded-sm bg-subdued px-3 py-2 odd:last:col-span-2">
            <dt className="text-xs text-secondary-text">{label}</dt>
            <dd className="title text-2xl leading-7">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
