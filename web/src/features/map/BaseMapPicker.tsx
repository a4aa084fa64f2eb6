import { MAP_STYLE_LABELS } from '@sidehill/core/mapStyle';
import { MAP_STYLE_NAMES, type MapStyleName } from '@sidehill/core/tiles';
import { RadioGroup } from 'radix-ui';
import type { ReactNode } from 'react';

const PREVIEW_COLORS: Record<
  MapStyleName,
  Record<'ground' | 'forest' | 'contour' | 'water', string>
> = {
  satellite: { ground: '#8A8662', forest: '#2F452C', contour: 'none', water: '#24404A' },
  topo: { ground: '#F4F0E4', forest: '#D3E2BF', contour: '#B08A5E', water: '#5B9BD0' },
  hybrid: { ground: '#8A8662', forest: '#2F452C', contour: '#F2DFB0', water: '#7CC0F0' },
};

interface BaseMapPickerProps {
  value: MapStyleName;
  onChange: (styleName: MapStyleName) => void;
}

export function BaseMapPicker({ value, onChange }: BaseMapPickerProps): ReactNode {
  return (
    <RadioGroup.Root
      aria-label="Base map"
      value={value}
      onValueChange={onChange}
      className="grid grid-cols-3 gap-2.5"
    >
      {MAP_STYLE_NAMES.map((styleName) => (
        <RadioGroup.Item
          key={styleName}
          value={styleName}
          className="group rounded-sm text-[13px] font-semibold text-secondary-text outline-offset-4 aria-checked:text-accent-text"
        >
          <StylePreview styleName={styleName} />
          {MAP_STYLE_LABELS[styleName]}
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}

function StylePreview({ styleName }: { styleName: MapStyleName }): ReactNode {
  const { ground, forest, contour, water } = PREVIEW_COLORS[styleName];
  return (
    <svg
      aria-hidden
      viewBox="0 0 90 56"
      fill="none"
      className="mb-1.5 rounded-sm ring-1 ring-strong-border ring-offset-card group-aria-checked:ring-2 group-aria-checked:ring-accent group-aria-checked:ring-offset-2"
    >
      <path fill={ground} d="M0 0h90v56H0Z" />
      <path fill={forest} d="M0 0h34c-4 9 5 13 1 21s6 17 19 17 20 9 36 3v15H22C24 44 9 45 0 36Z" />
      <path
        stroke={contour}
        d="M58 14c6-6 17-3 15 4s-21 4-15-4ZM49 12C57-1 86 3 82 20S39 30 49 12ZM44 0c-12 14-6 33 16 34 12 1 22 0 30-7M33 0c-12 22 0 41 26 42 12 0 22 1 31-4M22 0c-8 26 4 48 34 50 12 1 24 1 34-2"
      />
      <path stroke={water} strokeWidth={2} d="M9 0c-4 12 4 18 3 28s10 17 12 28" />
    </svg>
  );
}
