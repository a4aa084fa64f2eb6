import { zodResolver } from '@hookform/resolvers/zod';
import { type Favorite, nameSchema } from '@sidehill/core/records';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import { z } from 'zod';
import type { RecordEdit } from '../../services/records';
import { Switch } from '../../ui/Switch';
import { fromLngLat } from '../map/camera';
import { useMapInstance } from '../map/hooks';
import { EditorPanel } from '../records/EditorPanel';
import { NameField } from '../records/NameField';
import type { MapToolProps } from '../shell/mapTool';

const formSchema = z.object({ name: nameSchema, usesCurrentView: z.boolean() });

/** Edits `favorite`, or saves the current view without it. */
export function FavoriteEditor({ favorite }: MapToolProps & { favorite?: Favorite }): ReactNode {
  const map = useMapInstance();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: favorite?.name ?? '', usesCurrentView: !favorite },
  });
  const { errors, isDirty } = form.formState;

  function buildEdit({
    name,
    usesCurrentView,
  }: z.infer<typeof formSchema>): RecordEdit<'favorite'> {
    const view = { ...fromLngLat(map.getCenter()), zoom: map.getZoom() };
    return {
      type: 'favorite',
      id: favorite?.id ?? createId(),
      fields: { name, ...(usesCurrentView && view) },
    };
  }

  return (
    <EditorPanel
      title={favorite ? 'Edit favourite' : 'New favourite'}
      subtitle="A favourite brings the map back to a view."
      form={form}
      hasUnsavedChanges={isDirty}
      buildEdit={buildEdit}
    >
      <NameField autoFocus error={errors.name?.message} {...form.register('name')} />
      {favorite && (
        <Controller
          control={form.control}
          name="usesCurrentView"
          render={({ field }) => (
            <Switch label="Use the current view" isOn={field.value} onChange={field.onChange} />
          )}
        />
      )}
    </EditorPanel>
  );
}
