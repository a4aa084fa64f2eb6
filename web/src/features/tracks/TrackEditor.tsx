import { zodResolver } from '@hookform/resolvers/zod';
import type { Track } from '@sidehill/core/records';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DetailsFields } from '../records/DetailsFields';
import { detailsSchema } from '../records/detailsSchema';
import { EditorPanel } from '../records/EditorPanel';

export function TrackEditor({ track }: { track: Track }): ReactNode {
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name: track.name, color: track.color, notes: track.notes ?? '' },
  });

  return (
    <EditorPanel
      title="Edit track"
      form={form}
      hasUnsavedChanges={form.formState.isDirty}
      buildEdit={(values) => ({
        type: 'track',
        id: track.id,
        fields: { ...values, notes: values.notes || null },
      })}
    >
      <DetailsFields form={form} autoFocus />
    </EditorPanel>
  );
}
