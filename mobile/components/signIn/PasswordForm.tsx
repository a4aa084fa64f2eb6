import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema } from '@sidehill/core/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/lib/services/hooks';
import { createSubmitHandler } from '@/components/ui/createSubmitHandler';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/ui/inputProps';
import type { CodePurpose, StepProps } from './signInStep';

export function PasswordForm({ email, onStepChange }: StepProps): ReactNode {
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email, password: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const submitForm = createSubmitHandler(form, session.signIn);

  function openCodeRequest(purpose: CodePurpose): void {
    onStepChange({ name: 'codeRequest', email: form.getValues('email'), purpose });
  }

  return (
    <>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      {!!errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      <Button
        variant="outlined"
        icon="mail-outline"
        label="E-mail me a sign-in link"
        onPress={() => openCodeRequest('magicLink')}
      />
      <Row>
        <Button variant="text" label="Create account" onPress={() => openCodeRequest('signUp')} />
        <Button
          variant="text"
          label="Forgot password"
          onPress={() => openCodeRequest('passwordReset')}
        />
      </Row>
    </>
  );
}
