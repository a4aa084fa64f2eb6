import { getLandLegend } from '@sidehill/core/mapStyle';
import type { ReactNode } from 'react';
import { useThemeName } from '../../ui/useThemeName';
import { LandSwatch } from './LandSwatch';

export function LandLegend(): ReactNode {
  return (
    <ul className="flex flex-col gap-1 text-[13px] text-secondary-text">
      {getLandLegend(useThemeName()).map(({ label, color, swatch }) => (
        <li key={label} className="flex items-center gap-2.5">
          <LandSwatch color={color} swatch={swatch} />
          {label}
        </li>
      ))}
    </ul>
  );
}
