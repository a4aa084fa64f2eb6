import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { Tooltip } from './Tooltip';

interface MapButtonProps extends ComponentProps<'button'> {
  label: string;
  shortcut?: string;
  tooltipSide?: 'top' | 'left';
}

/** A button on a `control-plate`. It is highlighted while `aria-pressed` or `aria-expanded`. */
export function MapButton({
  label,
  shortcut,
  tooltipSide = 'left',
  className,
  ...buttonProps
}: MapButtonProps): ReactNode {
  return (
    <Tooltip label={label} shortcut={shortcut} side={tooltipSide}>
      <button
        type="button"
        aria-label={label}
        aria-keyshortcuts={shortcut}
        className={clsx(
          'flex min-h-10 min-w-10 items-center justify-center rounded-sm font-semibold outline-offset-0 outline-on-map-control hover:bg-map-control-border aria-expanded:bg-accent aria-expanded:text-on-accent aria-pressed:bg-accent aria-pressed:text-on-accent',
          className,
        )}
        {...buttonProps}
      />
    </Tooltip>
  );
}
