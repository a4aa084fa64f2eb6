import { zodResolver } from '@hookform/resolvers/zod';
import { magicLinkRequestSchema, newPasswordSchema } from '@sidehill/core/account';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/components/ui/useBackButton';
import { useServices } from '@/lib/services/hooks';
import { createSubmitHandler } from '@/components/ui/createSubmitHandler';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/components/ui/inputProps';
import type { CodePurpose, StepProps } from './signInStep';

const TITLES: Record<CodePurpose, string> = {
  magicLink: 'Sign in by e-mail',
  signUp: 'Create your account',
  passwordReset: 'Reset your password',
};

const formSchema = magicLinkRequestSchema.extend({ password: newPasswordSchema.optional() });

export function CodeRequestForm({
  email,
  purpose,
  onStepChange,
}: StepProps & { purpose: CodePurpose }): ReactNode {
  const { session } = useServices();
  const hasPassword = purpose !== 'magicLink';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email, password: hasPassword ? '' : undefined },
  });
  const { errors, isSubmitting } = form.formState;
  const submitForm = createSubmitHandler(form, async ({ password, ...request }) => {
    await session.requestMagicLink(request, password);
    onStepChange({ name: 'code', email: request.email });
  });
  const goBack = (): void => onStepChange({ name: 'password', email: form.getValues('email') });
  useBackButton(goBack);

  return (
    <>
      <Text role="heading" variant="heading">
        {TITLES[purpose]}
      </Text>
      <FormField {...EMAIL_INPUT_PROPS} control={form.control} name="email" />
      {hasPassword && (
        <FormField
          {...PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label="New password"
          autoComplete="new-password"
          onSubmitEditing={submitForm}
        />
      )}
      {!!errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      <Button label="Send e-mail" isLoading={isSubmitting} onPress={submitForm} />
      <Button variant="text" label="Back to sign-in" onPress={goBack} />
    </>
  );
}
