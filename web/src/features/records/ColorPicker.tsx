import { RECORD_COLOR_STYLES, RECORD_COLORS, type RecordColor } from '@sidehill/core/records';
import { Check } from 'lucide-react';
import { RadioGroup } from 'radix-ui';
import type { ReactNode } from 'react';

interface ColorPickerProps {
  /** Null when the records have different colours. */
  value: RecordColor | null;
  onChange: (color: RecordColor) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactNode {
  return (
    <div className="flex flex-col gap-2">
      <p className="font-semibold">
        Colour{' '}
        <span className="ml-1 font-normal text-secondary-text">
          {value && RECORD_COLOR_STYLES[value].label}
        </span>
      </p>
      <RadioGroup.Root
        aria-label="Colour"
        value={value}
        onValueChange={onChange}
        className="relative grid grid-cols-12 justify-items-center gap-y-2 @max-sm:grid-cols-6"
      >
        {RECORD_COLORS.map((color) => {
          const { label, fill, glyph } = RECORD_COLOR_STYLES[color];
          return (
            <RadioGroup.Item
              key={color}
              value={color}
              aria-label={label}
              title={label}
              className="rounded-pill p-px outline-offset-0"
            >
              <span
                className="grid size-5.5 place-items-center rounded-pill inset-ring inset-ring-text/25"
                style={{ background: fill, color: glyph }}
              >
                {color === value && <Check className="size-3.5 stroke-3" />}
              </span>
            </RadioGroup.Item>
          );
        })}
      </RadioGroup.Root>
    </div>
  );
}
