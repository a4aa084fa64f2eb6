import { getErrorMessage } from '@sidehill/core/api';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Returns a handler that validates `form` and calls `submitValues`, whose failure becomes `errors.root`. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submitValues: (values: Output) => Promise<void>,
): () => void {
  const handleSubmit = form.handleSubmit((values) =>
    submitValues(values).catch((error: unknown) =>
      form.setError('root', { message: getErrorMessage(error) }),
    ),
  );
  return () => void handleSubmit();
}
