import { zodResolver } from '@hookform/resolvers/zod';
import { getErrorMessage, UnreachableError } from '@sidehill/core/api';
import { MAP_STYLE_LABELS } from '@sidehill/core/mapStyle';
import { MAX_AREA_MIN_ZOOM } from '@sidehill/core/offline';
import { nameSchema } from '@sidehill/core/records';
import { type MapStyleName, TILESET_MAX_ZOOMS } from '@sidehill/core/tiles';
import { formatByteCount, formatDistance } from '@sidehill/core/units';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useSaveOnce } from '@/components/ui/useSave';
import { useMapPress } from '@/lib/map/hooks';
import type { ModeProps } from '@/lib/map/mapMode';
import { measureRectangle, moveNearestCorner, toBoundingBox } from '@/lib/offline/areaRectangle';
import { useOfflineAreas } from '@/lib/offline/hooks';
import { findExceededLimit } from '@/lib/offline/limits';
import { useRequirePro, useUnits } from '@/lib/profile/hooks';
import { generateRecordName } from '@/lib/records/defaults';
import { useAccount } from '@/lib/services/hooks';
import { useAreaEstimate } from './useAreaEstimate';

/** A missing vector tile does not fall back to its parent, so a lower limit would zoom in to blank. */
const LOWEST_MAX_ZOOM = TILESET_MAX_ZOOMS.topo;
const DEFAULT_MAX_ZOOM = 16;

const formSchema = z.object({ name: nameSchema });

export function AreaSelectionSheet({ mode }: ModeProps<'offlineArea'>): ReactNode {
  const { adapters, map, offlineAreas } = useAccount();
  const units = useUnits();
  const requirePro = useRequirePro();
  const saveChange = useSaveOnce();
  // A hybrid area holds the tiles of all three styles.
  const [style, setStyle] = useState<MapStyleName>('hybrid');
  const [minZoom, setMinZoom] = useState(0);
  const [maxZoom, setMaxZoom] = useState(DEFAULT_MAX_ZOOM);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: generateRecordName('Area', adapters.clock.getNowMs()) },
  });
  useMapPress((position) =>
    map.setMode({ ...mode, corners: moveNearestCorner(mode.corners, position) }),
  );

  const area = { bbox: toBoundingBox(mode.corners), style, minZoom, maxZoom };
  const { widthM, heightM } = measureRectangle(area.bbox);
  const { data: estimate, error, isFetching, refetch } = useAreaEstimate(area);
  const limitMessage = findExceededLimit(useOfflineAreas(), estimate?.byteCount ?? 0);

  const submitForm = handleSubmit(({ name }) => {
    if (
      !estimate ||
      !saveChange(() => offlineAreas.addArea({ ...area, name, estimatedBytes: estimate.byteCount }))
    )
      return;
    map.closeMode();
    router.navigate('/offline');
  });

  const footer = (
    <>
      {limitMessage !== null && <Notice tone="warning" message={limitMessage} />}
      {error && (
        <Notice
          tone="warning"
          message={getErrorMessage(error)}
          onPress={error instanceof UnreachableError ? () => void refetch() : undefined}
        />
      )}
      <Button
        icon="cloud-download-outline"
        label={estimate ? `Download about ${formatByteCount(estimate.byteCount)}` : 'Download'}
        isLoading={isFetching}
        isDisabled={error !== null || limitMessage !== null}
        onPress={() => requirePro('offlineAreas', () => void submitForm())}
      />
    </>
  );

  return (
    <Sheet
      title={`${formatDistance(widthM, units)} × ${formatDistance(heightM, units)}`}
      subtitle="Tap the map to move a corner."
      hasChanges={formState.isDirty}
      onClose={map.closeMode}
      footer={footer}
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        isLabelHidden
        placeholder="Name"
        selectTextOnFocus
        enterKeyHint="done"
      />
      <SegmentedControl
        label="Map style"
        options={MAP_STYLE_LABELS}
        value={style}
        onChange={setStyle}
      />
      <Stepper
        label="Closest zoom"
        description="Higher gives sharper imagery"
        value={maxZoom}
        min={LOWEST_MAX_ZOOM}
        max={TILESET_MAX_ZOOMS.satellite}
        onChange={setMaxZoom}
      />
      <Stepper
        label="Widest zoom"
        description="0 shows the map from any height"
        value={minZoom}
        min={0}
        max={MAX_AREA_MIN_ZOOM}
        onChange={setMinZoom}
      />
    </Sheet>
  );
}
