import type { ReactNode } from 'react';

interface FormProps {
  /** Lets a button outside the form submit it, through its `form` attribute. */
  id?: string;
  onSubmit: () => unknown;
  children: ReactNode;
}

/** A column of fields. Validation is left to the caller's schema. */
export function Form({ id, onSubmit, children }: FormProps): ReactNode {
  return (
    <form
      id={id}
      noValidate
      className="flex flex-col gap-4"
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {children}
    </form>
  );
}
