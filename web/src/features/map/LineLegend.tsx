import { getLineLegend } from '@sidehill/core/mapStyle';
import type { ReactNode } from 'react';
import { useThemeName } from '../../ui/useThemeName';

export function LineLegend(): ReactNode {
  return (
    <ul className="flex flex-col gap-1 text-[13px] text-secondary-text">
      {getLineLegend(useThemeName()).map(({ label, strokes }) => (
        <li key={label} className="flex items-center gap-2.5">
          <svg aria-hidden width={44} height={16} className="shrink-0">
            {strokes.map((stroke, index) => (
              <line key={index} x2={44} y1={8} y2={8} {...stroke} />
            ))}
          </svg>
          {label}
        </li>
      ))}
    </ul>
  );
}
