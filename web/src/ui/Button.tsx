import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

const VARIANT_CLASSES = {
  filled: 'bg-accent px-3.5 text-on-accent enabled:hover:bg-accent-pressed',
  outlined: 'border border-strong-border bg-card px-3.5 text-text enabled:hover:bg-subdued',
  quiet: 'px-2 text-[13px] text-secondary-text enabled:hover:bg-pressed',
  text: 'px-3.5 text-accent-text enabled:hover:bg-accent-tint',
  danger: 'border border-error-border px-3.5 text-error-text enabled:hover:bg-error-background',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: LucideIcon;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
}

export function Button({
  variant = 'outlined',
  icon: Icon,
  isBusy = false,
  disabled,
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      disabled={isBusy || disabled}
      className={clsx(
        'inline-flex h-10 items-center justify-center gap-2 rounded-sm font-semibold whitespace-nowrap disabled:opacity-50',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...buttonProps}
    >
      {isBusy ? <LoaderCircle className="animate-spin" /> : Icon && <Icon />}
      {children}
    </button>
  );
}
