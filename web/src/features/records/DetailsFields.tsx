import type { ReactNode } from 'react';
import { Controller, type UseFormReturn, useFormState } from 'react-hook-form';
import type { z } from 'zod';
import { TextArea } from '../../ui/TextField';
import { ColorPicker } from './ColorPicker';
import type { detailsSchema } from './detailsSchema';
import { NameField } from './NameField';

interface DetailsFieldsProps {
  form: UseFormReturn<z.infer<typeof detailsSchema>>;
  autoFocus?: boolean;
}

/** The name, colour and notes of a shape or a track. */
export function DetailsFields({ form, autoFocus }: DetailsFieldsProps): ReactNode {
  const { control, register } = form;
  const { errors } = useFormState({ control });

  return (
    <>
      <NameField autoFocus={autoFocus} error={errors.name?.message} {...register('name')} />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker {...field} />}
      />
      <TextArea label="Notes" error={errors.notes?.message} {...register('notes')} />
    </>
  );
}
