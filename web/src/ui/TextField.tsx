import { clsx } from 'clsx';
import { type ComponentProps, type ReactNode, useId } from 'react';

const CONTROL_CLASSES =
  'w-full rounded-sm border border-input-border bg-card px-3 -outline-offset-1 placeholder:text-tertiary-text aria-invalid:border-error-border';

interface LabelProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

interface FieldProps extends LabelProps {
  renderControl: (controlProps: {
    id: string;
    'aria-invalid': boolean;
    'aria-describedby': string;
  }) => ReactNode;
}

function Field({ label, hint, error, renderControl }: FieldProps): ReactNode {
  const id = useId();
  const messageId = useId();
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={id} className="font-semibold">
        {label}
      </label>
      {renderControl({ id, 'aria-invalid': error !== undefined, 'aria-describedby': messageId })}
      <p
        id={messageId}
        className={clsx('text-xs empty:hidden', error ? 'text-error-text' : 'text-tertiary-text')}
      >
        {error ?? hint}
      </p>
    </div>
  );
}

export function TextField({
  label,
  hint,
  error,
  className,
  ...inputProps
}: LabelProps & ComponentProps<'input'>): ReactNode {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      renderControl={(controlProps) => (
        <input
          className={clsx(CONTROL_CLASSES, 'h-10', className)}
          {...controlProps}
          {...inputProps}
        />
      )}
    />
  );
}

export function TextArea({
  label,
  hint,
  error,
  ...textAreaProps
}: LabelProps & ComponentProps<'textarea'>): ReactNode {
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      renderControl={(controlProps) => (
        <textarea
          rows={3}
          className={clsx(CONTROL_CLASSES, 'py-2')}
          {...controlProps}
          {...textAreaProps}
        />
      )}
    />
  );
}
