import { zodResolver } from '@hookform/resolvers/zod';
import {
  MIN_PASSWORD_LENGTH,
  verifyCode,
  type VerifyCodeRequest,
  verifyCodeRequestSchema,
} from '@sidehill/core/account';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '../../services/context';
import { TextField } from '../../ui/TextField';
import { CODE_PURPOSES, type CodePurpose } from './codePurposes';
import { SignInForm } from './SignInForm';

interface CodeStepProps {
  purpose: CodePurpose;
  email: string;
}

export function CodeStep({ purpose, email }: CodeStepProps): ReactNode {
  const { anonymousApi, session } = useAppServices();
  const { passwordLabel, submitLabel } = CODE_PURPOSES[purpose];
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(verifyCodeRequestSchema),
    defaultValues: { email, code: '' },
  });
  const request = useMutation({
    mutationFn: (body: VerifyCodeRequest) => verifyCode(anonymousApi, body),
    onSuccess: session.startSession,
  });

  return (
    <SignInForm
      title="Check your e-mail"
      description={`Enter the code we sent to ${email}. It works once, for 15 minutes.`}
      submitLabel={submitLabel}
      request={request}
      onSubmit={handleSubmit((body) => request.mutate(body))}
    >
      <TextField
        label="Code"
        autoComplete="one-time-code"
        spellCheck={false}
        autoFocus
        className="font-mono tracking-widest uppercase"
        error={formState.errors.code?.message}
        {...register('code')}
      />
      {passwordLabel && (
        <TextField
          label={passwordLabel}
          type="password"
          autoComplete="new-password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          error={formState.errors.password?.message}
          {...register('password')}
        />
      )}
    </SignInForm>
  );
}
