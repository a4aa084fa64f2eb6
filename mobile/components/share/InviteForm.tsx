import { zodResolver } from '@hookform/resolvers/zod';
import { inviteRequestSchema } from '@sidehill/core/share';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useToast } from 'react-native-toast-notifications';
import { createSubmitHandler } from '@/components/signIn/createSubmitHandler';
import { EMAIL_INPUT_PROPS } from '@/components/signIn/inputProps';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/lib/services/hooks';

export function InviteForm(): ReactNode {
  const { share } = useAccount();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(inviteRequestSchema),
    defaultValues: { email: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submitForm = createSubmitHandler(form, async (request) => {
    await share.inviteContact(request);
    form.reset();
    Keyboard.dismiss();
    toast.show('Invitation sent');
  });

  return (
    <>
      <FormField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Partner's e-mail"
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {!!errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      <Button
        variant="outlined"
        icon="person-add-outline"
        label="Invite"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
