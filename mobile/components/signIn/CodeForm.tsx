import { zodResolver } from '@hookform/resolvers/zod';
import { verifyCodeRequestSchema } from '@sidehill/core/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/components/ui/useBackButton';
import { useServices } from '@/lib/services/hooks';
import { createSubmitHandler } from '@/components/ui/createSubmitHandler';
import type { StepProps } from './signInStep';

export function CodeForm({
  email,
  code = '',
  onStepChange,
}: StepProps & { code?: string }): ReactNode {
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(verifyCodeRequestSchema),
    defaultValues: { email, code },
  });
  const { errors, isSubmitting } = form.formState;
  const submitForm = createSubmitHandler(form, session.verifyCode);
  const goBack = (): void => onStepChange({ name: 'password', email });
  useBackButton(goBack);

  return (
    <>
      <Text role="heading" variant="heading">
        {code ? 'Is this you?' : 'Check your e-mail'}
      </Text>
      <Text color="secondaryText">
        {code
          ? `You are signing in as ${email}.`
          : `Open the link we sent to ${email}, or type its code. It works for 15 minutes.`}
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {!!errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="text" label="Back to sign-in" onPress={goBack} />
    </>
  );
}
