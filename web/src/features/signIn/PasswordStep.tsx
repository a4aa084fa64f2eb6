import { zodResolver } from '@hookform/resolvers/zod';
import { signIn, type SignInRequest, signInRequestSchema } from '@sidehill/core/account';
import { useMutation } from '@tanstack/react-query';
import { Mail } from 'lucide-react';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { useAppServices } from '../../services/context';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import type { CodePurpose } from './codePurposes';
import { SignInForm } from './SignInForm';

interface PasswordStepProps {
  defaultEmail: string;
  onCodeNeeded: (purpose: CodePurpose, email: string) => void;
}

export function PasswordStep({ defaultEmail, onCodeNeeded }: PasswordStepProps): ReactNode {
  const { anonymousApi, session } = useAppServices();
  const hasExpired = useStore(session.store, (state) => state.expiredEmail !== null);
  const { register, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: defaultEmail, password: '' },
  });
  const request = useMutation({
    mutationFn: (credentials: SignInRequest) => signIn(anonymousApi, credentials),
    onSuccess: session.startSession,
  });
  const startCodeFlow = (purpose: CodePurpose): void => onCodeNeeded(purpose, getValues('email'));

  return (
    <>
      <SignInForm
        title="Sign in"
        description="Use the same account as on your phone."
        submitLabel="Sign in"
        request={request}
        onSubmit={handleSubmit((credentials) => request.mutate(credentials))}
      >
        {hasExpired && (
          <Notice tone="info">
            You were signed out. Your changes are safe on this computer and sync when you sign in.
          </Notice>
        )}
        <TextField
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus
          error={formState.errors.email?.message}
          {...register('email')}
        />
        <TextField
          label="Password"
          type="password"
          autoComplete="current-password"
          error={formState.errors.password?.message}
          {...register('password')}
        />
      </SignInForm>
      <Button icon={Mail} onClick={() => startCodeFlow('signIn')}>
        E-mail me a sign-in link
      </Button>
      <div className="-mx-3.5 flex justify-between">
        <Button variant="text" onClick={() => startCodeFlow('signUp')}>
          Create an account
        </Button>
        <Button variant="text" onClick={() => startCodeFlow('resetPassword')}>
          Forgot password?
        </Button>
      </div>
    </>
  );
}
