import type { ComponentProps, ReactNode } from 'react';
import { TextField } from '../../ui/TextField';

/** Selects its text on focus, so that typing replaces a suggested name. */
export function NameField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactNode {
  return (
    <TextField
      label="Name"
      autoComplete="off"
      onFocus={({ target }) => target.select()}
      {...props}
    />
  );
}
