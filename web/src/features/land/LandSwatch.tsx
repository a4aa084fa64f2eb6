import type { LandLegendEntry } from '@sidehill/core/mapStyle';
import type { CSSProperties, ReactNode } from 'react';

export function LandSwatch({ color, swatch }: Omit<LandLegendEntry, 'label'>): ReactNode {
  const styles: Record<typeof swatch, CSSProperties> = {
    tint: { borderColor: color, background: `color-mix(in srgb, ${color} 55%, transparent)` },
    hatch: {
      borderColor: color,
      background: `repeating-linear-gradient(90deg, transparent 0 2px, ${color} 2px 4px)`,
    },
    empty: { borderStyle: 'dashed' },
  };
  return (
    <span
      className="h-3.5 w-5 shrink-0 rounded-[3px] border border-tertiary-text"
      style={styles[swatch]}
    />
  );
}
