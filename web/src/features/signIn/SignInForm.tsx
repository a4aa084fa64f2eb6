import { getErrorMessage } from '@sidehill/core/api';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import { Notice } from '../../ui/Notice';

interface SignInFormProps {
  title: string;
  description: string;
  submitLabel: string;
  submitVariant?: 'filled' | 'outlined';
  request: { isPending: boolean; error: Error | null };
  onSubmit: () => unknown;
  children?: ReactNode;
}

/** The frame that every sign-in step shares. */
export function SignInForm({
  title,
  description,
  submitLabel,
  submitVariant = 'filled',
  request,
  onSubmit,
  children,
}: SignInFormProps): ReactNode {
  return (
    <Form onSubmit={onSubmit}>
      <div>
        <h1 className="title text-4xl">{title}</h1>
        <p className="mt-1.5 wrap-anywhere text-secondary-text">{description}</p>
      </div>
      {children}
      {request.error && <Notice tone="error">{getErrorMessage(request.error)}</Notice>}
      <Button type="submit" variant={submitVariant} className="mt-1" isBusy={request.isPending}>
        {submitLabel}
      </Button>
    </Form>
  );
}
