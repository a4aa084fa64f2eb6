import { zodResolver } from '@hookform/resolvers/zod';
import { markerSchema, type NewRecordByType } from '@sidehill/core/records';
import { SPACING } from '@sidehill/core/theme';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { PhotoField } from '@/components/photos/PhotoField';
import { ColorPicker } from '@/components/records/ColorPicker';
import { useDeleteRecord } from '@/components/records/useDeleteRecord';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useSaveOnce } from '@/components/ui/useSave';
import { navigateToMap } from '@/lib/map/hooks';
import { getPhotoPath } from '@/lib/photos/photoPath';
import { useAccount } from '@/lib/services/hooks';
import { IconPicker } from './IconPicker';
import { MarkerBadge } from './MarkerBadge';

const formSchema = markerSchema.pick({
  name: true,
  icon: true,
  color: true,
  notes: true,
  photoId: true,
});

interface MarkerEditorProps {
  /** A stored marker, or the initial fields of a new one, which has no `id`. */
  marker: NewRecordByType['marker'] & { id?: string };
}

export function MarkerEditor({ marker }: MarkerEditorProps): ReactNode {
  const { map, records } = useAccount();
  const saveChange = useSaveOnce();
  const deleteRecord = useDeleteRecord();
  const { id, name, icon, color, notes = null, photoId = null } = marker;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name, icon, color, notes, photoId },
  });
  const [chosenIcon, chosenColor] = useWatch({ control, name: ['icon', 'color'] });
  const hasUnsavedPhoto = id === undefined && photoId !== null;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty || hasUnsavedPhoto);

  function closeEditor(): void {
    disableDiscardGuard();
    map.closeMode();
    navigateToMap();
  }

  function saveMarker(values: z.infer<typeof formSchema>): void {
    const fields = {
      ...values,
      notes: values.notes || null,
      photoPath: values.photoId && getPhotoPath(values.photoId),
    };
    const writeMarker = (): unknown =>
      id
        ? records.updateRecord('marker', id, fields)
        : records.createRecord('marker', { ...marker, ...fields });
    if (saveChange(writeMarker, 'Marker saved')) closeEditor();
  }

  return (
    <Screen
      title={id ? 'Edit marker' : 'New marker'}
      headerAction={
        <View style={styles.preview}>
          <MarkerBadge icon={chosenIcon} color={chosenColor} />
        </View>
      }
      footer={
        <Row>
          {id !== undefined && (
            <Button
              variant="destructive"
              label="Delete"
              onPress={() => deleteRecord('marker', { id, name }, closeEditor)}
            />
          )}
          <Button label="Save" onPress={() => void handleSubmit(saveMarker)()} />
        </Row>
      }
    >
      <FormField control={control} name="name" label="Name" selectTextOnFocus enterKeyHint="done" />
      <Controller
        control={control}
        name="icon"
        render={({ field }) => <IconPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      <FormField control={control} name="notes" label="Notes" multiline />
      <Controller
        control={control}
        name="photoId"
        render={({ field }) => (
          <PhotoField photoId={field.value ?? null} onChange={field.onChange} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingRight: SPACING.md },
});
