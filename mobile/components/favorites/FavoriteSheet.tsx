import type { ReactNode } from 'react';
import { PositionSummary } from '@/components/map/PositionSummary';
import { NavigateButton } from '@/components/navigation/NavigateButton';
import { useDeleteRecord } from '@/components/records/useDeleteRecord';
import { useSheetRecord } from '@/components/records/useSheetRecord';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { ModeProps } from '@/lib/map/mapMode';
import { useAccount } from '@/lib/services/hooks';

export function FavoriteSheet({ mode }: ModeProps<'favorite'>): ReactNode {
  const { map } = useAccount();
  const deleteRecord = useDeleteRecord();
  const favorite = useSheetRecord('favorite', mode.id);
  if (!favorite) return null;

  return (
    <Sheet
      title={favorite.name}
      subtitle="Favourite"
      leading={<IconTile name="star-outline" size={40} />}
      onClose={map.closeMode}
      footer={<NavigateButton target={favorite} />}
    >
      <PositionSummary position={favorite} />
      <Row>
        <Button
          variant="outlined"
          label="Rename"
          onPress={() => map.setMode({ name: 'nameFavorite', favorite })}
        />
        <Button
          variant="destructive"
          label="Delete"
          onPress={() => deleteRecord('favorite', favorite)}
        />
      </Row>
    </Sheet>
  );
}
