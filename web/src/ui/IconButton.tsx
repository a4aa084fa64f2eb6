import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Tooltip } from './Tooltip';

interface IconButtonProps extends ComponentProps<'button'> {
  icon: LucideIcon;
  label: string;
  shortcut?: string;
}

export function IconButton({
  icon: Icon,
  label,
  shortcut,
  className,
  ...buttonProps
}: IconButtonProps): ReactNode {
  return (
    <Tooltip label={label} shortcut={shortcut}>
      <button
        type="button"
        aria-label={label}
        className={clsx(
          'grid size-9 shrink-0 place-items-center rounded-sm text-secondary-text enabled:hover:bg-pressed enabled:hover:text-text disabled:opacity-50',
          className,
        )}
        {...buttonProps}
      >
        <Icon />
      </button>
    </Tooltip>
  );
}
