import { zodResolver } from '@hookform/resolvers/zod';
import type { Position } from '@sidehill/core/geodesy';
import {
  DEFAULT_MARKER_ICON,
  DEFAULT_RECORD_COLOR,
  type Marker,
  markerIconSchema,
} from '@sidehill/core/records';
import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import { z } from 'zod';
import { useAccount } from '../../services/context';
import type { RecordEdit } from '../../services/records';
import { TextArea } from '../../ui/TextField';
import { getUncoveredCenter } from '../map/camera';
import { useMapInstance } from '../map/hooks';
import { type PhotoChoice, PhotoField } from '../photos/PhotoField';
import { ColorPicker } from '../records/ColorPicker';
import { detailsSchema } from '../records/detailsSchema';
import { EditorPanel } from '../records/EditorPanel';
import { NameField } from '../records/NameField';
import { MarkerBadge } from '../records/RecordBadge';
import type { MapToolProps } from '../shell/mapTool';
import { IconPicker } from './IconPicker';
import { PositionField } from './PositionField';

const formSchema = detailsSchema.extend({
  icon: markerIconSchema,
  position: z.object(
    { lat: z.number(), lon: z.number() },
    'Enter coordinates like 45.01234, -110.01234',
  ),
});
type FormValues = z.infer<typeof formSchema>;

function getDefaultValues(marker: Marker | undefined, { lat, lon }: Position): FormValues {
  return {
    name: marker?.name ?? '',
    icon: marker?.icon ?? DEFAULT_MARKER_ICON,
    color: marker?.color ?? DEFAULT_RECORD_COLOR,
    notes: marker?.notes ?? '',
    position: { lat, lon },
  };
}

/** Edits `marker`, or creates one without it. */
export function MarkerEditor({
  marker,
  startPosition,
}: MapToolProps & { marker?: Marker }): ReactNode {
  const { attachments, sync } = useAccount();
  const map = useMapInstance();
  const [photo, setPhoto] = useState<PhotoChoice>({ id: marker?.photoId ?? null });
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getDefaultValues(marker, marker ?? startPosition ?? getUncoveredCenter(map)),
  });
  const { control, register } = form;
  const { errors, isDirty } = form.formState;
  const [icon, color] = useWatch({ control, name: ['icon', 'color'] });
  const hasPhotoChanged = photo.id !== (marker?.photoId ?? null);

  async function buildEdit({
    position,
    notes,
    ...values
  }: FormValues): Promise<RecordEdit<'marker'>> {
    // The photo is stored first, so that no saved marker refers to a missing one.
    if (photo.unsavedJpeg)
      await attachments.writePhoto(photo.id, await photo.unsavedJpeg.arrayBuffer());
    const hasMoved = position.lat !== marker?.lat || position.lon !== marker.lon;
    return {
      type: 'marker',
      id: marker?.id ?? createId(),
      fields: {
        ...values,
        notes: notes || null,
        ...(!marker && { kind: 'manual', recordedAt: new Date(sync.getNowMs()).toISOString() }),
        ...(hasMoved && { ...position, altM: null }),
        ...(hasPhotoChanged && { photoId: photo.id, photoPath: null }),
      },
    };
  }

  return (
    <EditorPanel
      title={marker ? 'Edit marker' : 'New marker'}
      subtitle="Click the map or drag the pin to move it."
      form={form}
      hasUnsavedChanges={isDirty || hasPhotoChanged}
      buildEdit={buildEdit}
    >
      <NameField autoFocus error={errors.name?.message} {...register('name')} />
      <Controller control={control} name="icon" render={({ field }) => <IconPicker {...field} />} />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker {...field} />}
      />
      <TextArea label="Notes" error={errors.notes?.message} {...register('notes')} />
      <PhotoField value={photo} onChange={setPhoto} />
      <Controller
        control={control}
        name="position"
        render={({ field }) => (
          <PositionField
            {...field}
            error={errors.position?.message}
            pin={<MarkerBadge icon={icon} color={color} />}
          />
        )}
      />
    </EditorPanel>
  );
}
