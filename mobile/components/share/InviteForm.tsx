import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useToast } from 'react-native-toast-notifications';
import { createSubmitHandler } from '@/components/ui/createSubmitHandler';
import { EMAIL_INPUT_PROPS } from '@/components/ui/inputProps';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/lib/services/hooks';

export function InviteForm({ form }: { form: UseFormReturn<{ email: string }> }): ReactNode {
  const { share } = useAccount();
  const toast = useToast();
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
