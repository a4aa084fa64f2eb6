import { zodResolver } from '@hookform/resolvers/zod';
import { favoriteSchema } from '@sidehill/core/records';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MapPressBlocker } from '@/components/map/MapPressBlocker';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { useSaveOnce } from '@/components/ui/useSave';
import type { ModeProps } from '@/lib/map/mapMode';
import { generateRecordName } from '@/lib/records/defaults';
import { useAccount } from '@/lib/services/hooks';

/** Renames `mode.favorite`, or saves the map's current view as a new favourite. */
export function FavoriteNameSheet({ mode: { favorite } }: ModeProps<'nameFavorite'>): ReactNode {
  const { adapters, map, records } = useAccount();
  const saveChange = useSaveOnce();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(favoriteSchema.pick({ name: true })),
    defaultValues: {
      name: favorite?.name ?? generateRecordName('View', adapters.clock.getNowMs()),
    },
  });

  function writeFavorite(name: string): void {
    const { zoom } = map.store.getState().view;
    if (favorite) records.updateRecord('favorite', favorite.id, { name });
    else records.createRecord('favorite', { name, ...map.getCenter(), zoom });
  }

  const submitForm = handleSubmit(({ name }) => {
    if (saveChange(() => writeFavorite(name), 'Favourite saved')) map.closeMode();
  });

  return (
    <Sheet
      title={favorite ? 'Rename favourite' : 'Save this view'}
      subtitle={favorite ? undefined : 'Move the map to the view you want to come back to.'}
      hasChanges={formState.isDirty}
      onClose={map.closeMode}
      footer={<Button label="Save" onPress={() => void submitForm()} />}
    >
      <MapPressBlocker />
      <FormField control={control} name="name" label="Name" selectTextOnFocus enterKeyHint="done" />
    </Sheet>
  );
}
