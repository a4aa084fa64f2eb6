import { Switch as RadixSwitch } from 'radix-ui';
import type { ReactNode } from 'react';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  return (
    <label className="flex cursor-pointer items-center justify-between gap-3 font-semibold">
      {label}
      <RadixSwitch.Root
        checked={isOn}
        onCheckedChange={onChange}
        className="h-6 w-10 shrink-0 rounded-pill bg-tertiary-text p-0.5 aria-checked:bg-accent night:not-aria-checked:bg-strong-border"
      >
        <RadixSwitch.Thumb className="block size-5 rounded-pill bg-on-accent transition-transform data-[state=checked]:translate-x-4" />
      </RadixSwitch.Root>
    </label>
  );
}
