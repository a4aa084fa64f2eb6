import { zodResolver } from '@hookform/resolvers/zod';
import {
  type MagicLinkRequest,
  magicLinkRequestSchema,
  requestMagicLink,
} from '@sidehill/core/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '../../services/context';
import { TextField } from '../../ui/TextField';
import { CODE_PURPOSES, type CodePurpose } from './codePurposes';
import { SignInForm } from './SignInForm';

interface EmailStepProps {
  purpose: CodePurpose;
  defaultEmail: string;
  onSent: (email: string) => void;
}

export function EmailStep({ purpose, defaultEmail, onSent }: EmailStepProps): ReactNode {
  const { anonymousApi } = useAppServices();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(magicLinkRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const request = useMutation({
    mutationFn: (body: MagicLinkRequest) => requestMagicLink(anonymousApi, body),
    onSuccess: (_result, { email }) => onSent(email),
  });

  return (
    <SignInForm
      title={CODE_PURPOSES[purpose].title}
      description={CODE_PURPOSES[purpose].description}
      submitLabel="Send e-mail"
      request={request}
      onSubmit={handleSubmit((body) => request.mutate(body))}
    >
      <TextField
        label="E-mail"
        type="email"
        autoComplete="username"
        autoFocus
        error={formState.errors.email?.message}
        {...register('email')}
      />
    </SignInForm>
  );
}
