import type { ReactNode } from 'react';

interface Stat {
  label: string;
  value: string;
}

/** Shows `stats` in two columns. A false entry is left out. */
export function StatGrid({ stats }: { stats: (Stat | false)[] }): ReactNode {
  return (
    <dl className="grid grid-cols-2 gap-2 empty:hidden">
      {stats.map((stat) => stat && <StatTile key={stat.label} {...stat} />)}
    </dl>
  );
}

/** Shows the values of `figures` in one row, with their keys as labels. */
export function FigureRow({ figures }: { figures: Record<string, string> }): ReactNode {
  return (
    <dl className="flex flex-wrap gap-2 *:flex-auto empty:hidden">
      {Object.entries(figures).map(([label, value]) => (
        <StatTile key={label} label={label} value={value} />
      ))}
    </dl>
  );
}

function StatTile({ label, value }: Stat): ReactNode {
  return (
    <div className="rounded-sm bg-subdued px-3 py-2 odd:last:col-span-2">
      <dt className="text-xs text-secondary-text">{label}</dt>
      <dd className="title text-2xl leading-7">{value}</dd>
    </div>
  );
}
