import { Tooltip as RadixTooltip } from 'radix-ui';
import type { ReactElement, ReactNode } from 'react';

interface TooltipProps {
  label: string;
  shortcut?: string;
  side?: RadixTooltip.TooltipContentProps['side'];
  children: ReactElement;
}

export function Tooltip({ label, shortcut, side, children }: TooltipProps): ReactNode {
  return (
    <RadixTooltip.Root>
      <RadixTooltip.Trigger asChild>{children}</RadixTooltip.Trigger>
      <RadixTooltip.Portal>
        <RadixTooltip.Content
          side={side}
          sideOffset={8}
          collisionPadding={8}
          className="z-50 flex gap-2 rounded-xs bg-text px-2 py-1 text-xs font-medium text-screen"
        >
          {label}
          {shortcut && <kbd className="font-mono capitalize opacity-75">{shortcut}</kbd>}
        </RadixTooltip.Content>
      </RadixTooltip.Portal>
    </RadixTooltip.Root>
  );
}
