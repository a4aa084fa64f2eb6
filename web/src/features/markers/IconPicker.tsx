import { MARKER_ICON_LABELS, MARKER_ICONS, type MarkerIcon } from '@sidehill/core/records';
import { RadioGroup } from 'radix-ui';
import type { ReactNode } from 'react';
import { MarkerGlyph } from '../records/RecordBadge';

interface IconPickerProps {
  value: MarkerIcon;
  onChange: (icon: MarkerIcon) => void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactNode {
  return (
    <div className="flex flex-col gap-2">
      <p className="font-semibold">
        Icon{' '}
        <span className="ml-1 font-normal text-secondary-text">{MARKER_ICON_LABELS[value]}</span>
      </p>
      <RadioGroup.Root
        aria-label="Icon"
        value={value}
        onValueChange={onChange}
        className="relative grid grid-cols-8 gap-1"
      >
        {MARKER_ICONS.map((icon) => (
          <RadioGroup.Item
            key={icon}
            value={icon}
            aria-label={MARKER_ICON_LABELS[icon]}
            title={MARKER_ICON_LABELS[icon]}
            className="grid h-8.5 place-items-center rounded-xs bg-subdued text-secondary-text outline-offset-1 hover:bg-pressed aria-checked:bg-accent aria-checked:text-on-accent"
          >
            <MarkerGlyph icon={icon} />
          </RadioGroup.Item>
        ))}
      </RadioGroup.Root>
    </div>
  );
}
