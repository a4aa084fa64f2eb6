import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_RECORD_COLOR, type RecordColor, trackSchema } from '@sidehill/core/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Row } from '@/components/ui/Row';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useSaveOnce } from '@/components/ui/useSave';
import { ColorPicker } from './ColorPicker';

const detailsSchema = trackSchema.pick({ name: true, color: true, notes: true });
export type RecordDetails = z.infer<typeof detailsSchema>;

interface RecordDetailsSheetProps {
  title: string;
  subtitle?: string;
  initialValues: { name: string; color?: RecordColor | null; notes?: string | null };
  /** Writes the record. If it throws, the sheet stays open with the user's input. */
  onSave: (details: RecordDetails) => unknown;
  successMessage: string;
  /** A destructive button, which calls `closeSheet` once it has removed the record. */
  removal?: { label: string; onPress: (closeSheet: () => void) => void };
}

/** The form for the name, colour and notes of a track or a shape. */
export function RecordDetailsSheet({
  title,
  subtitle,
  initialValues,
  onSave,
  successMessage,
  removal,
}: RecordDetailsSheetProps): ReactNode {
  const saveChange = useSaveOnce();
  const { name, color, notes = null } = initialValues;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name, color: color ?? DEFAULT_RECORD_COLOR, notes },
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeSheet(): void {
    disableDiscardGuard();
    router.back();
  }

  function saveDetails(details: RecordDetails): void {
    if (saveChange(() => onSave({ ...details, notes: details.notes || null }), successMessage))
      closeSheet();
  }

  const footer = (
    <Row>
      {removal && (
        <Button
          variant="destructive"
          label={removal.label}
          onPress={() => removal.onPress(closeSheet)}
        />
      )}
      <Button
        label="Save"
        isLoading={formState.isSubmitting}
        onPress={() => void handleSubmit(saveDetails)()}
      />
    </Row>
  );
  return (
    <ModalSheet title={title} subtitle={subtitle} footer={footer}>
      <FormField control={control} name="name" label="Name" selectTextOnFocus enterKeyHint="done" />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      <FormField control={control} name="notes" label="Notes" multiline />
    </ModalSheet>
  );
}
