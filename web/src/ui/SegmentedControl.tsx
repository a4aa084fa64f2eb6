import { RadioGroup } from 'radix-ui';
import type { ReactNode } from 'react';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <RadioGroup.Root
      aria-label={label}
      value={value}
      onValueChange={onChange}
      className="flex shrink-0 rounded-sm bg-subdued p-0.5"
    >
      {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
        <RadioGroup.Item
          key={optionValue}
          value={optionValue}
          className="h-8 flex-auto rounded-[8px] border border-transparent px-1 sm:px-2 text-[13px] font-semibold whitespace-nowrap text-secondary-text outline-offset-0 hover:text-text aria-checked:border-strong-border aria-checked:bg-card aria-checked:text-accent-text night:aria-checked:border-accent"
        >
          {optionLabel}
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}
