import { calculatePathBounds } from '@sidehill/core/geodesy';
import {
  calculateHorizontalDistanceM,
  calculateSightingError,
  createErrorRing,
  createSightLine,
  needsAccuracyWarning,
} from '@sidehill/core/remoteMarker';
import {
  formatCardinalPoint,
  formatElevation,
  formatRange,
  type UnitSystem,
} from '@sidehill/core/units';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { MapPressBlocker } from '@/components/map/MapPressBlocker';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useSaveOnce } from '@/components/ui/useSave';
import type { ModeProps } from '@/lib/map/mapMode';
import { useRequirePro, useUnits } from '@/lib/profile/hooks';
import { applyHeading, type RemoteMarkerDraft } from '@/lib/remoteMarker/draft';
import { createRemoteMarkerFields } from '@/lib/remoteMarker/markerFields';
import { type RemoteTarget, useRemoteTarget } from '@/lib/remoteMarker/useRemoteTarget';
import { useAccount } from '@/lib/services/hooks';
import { CompassBearingButton } from './CompassBearingButton';
import { CompassWarning } from './CompassWarning';
import { RangefinderLink } from './RangefinderLink';
import { SightingFields } from './SightingFields';

export function RemoteMarkerSheet({ mode: { draft } }: ModeProps<'remoteMarker'>): ReactNode {
  const { adapters, map, records } = useAccount();
  const units = useUnits();
  const requirePro = useRequirePro();
  const saveChange = useSaveOnce();
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const { source, sighting } = useRemoteTarget(draft);

  const showSighting = useEffectEvent(() => {
    if (!source || !sighting) return;
    map.showBounds(
      calculatePathBounds([
        ...createSightLine(source, sighting),
        ...createErrorRing(source, sighting),
      ]),
    );
  });
  useEffect(() => showSighting(), [draft]);

  function setDraft(newDraft: RemoteMarkerDraft): void {
    map.setMode({ name: 'remoteMarker', draft: newDraft });
  }

  function saveMarker(): void {
    setHasTriedToSave(true);
    if (!source || !sighting) return;
    const fields = createRemoteMarkerFields(source, sighting, adapters.clock.getNowMs());
    const id = adapters.createId();
    if (!saveChange(() => records.createRecord('marker', fields, id), 'Marker saved')) return;
    map.setMode({ name: 'marker', id });
    map.showBounds(calculatePathBounds(createErrorRing(source, sighting)));
  }

  return (
    <Sheet
      title="Remote Marker"
      subtitle={describeTarget({ source, sighting }, units)}
      hasChanges={draft.form.range !== ''}
      onClose={map.closeMode}
      footer={
        <Row>
          <CompassBearingButton onHeading={(heading) => setDraft(applyHeading(draft, heading))} />
          <Button
            label="Save"
            isDisabled={!source}
            onPress={() => requirePro('remoteMarker', saveMarker)}
          />
        </Row>
      }
    >
      {source && needsAccuracyWarning(source.accuracyM) && (
        <Notice
          tone="warning"
          message={`Weak GPS. The marker could be ${formatElevation(source.accuracyM, units)} off.`}
        />
      )}
      <MapPressBlocker />
      <CompassWarning />
      <SightingFields draft={draft} areEmptyFieldsInvalid={hasTriedToSave} onChange={setDraft} />
      <RangefinderLink draft={draft} onReading={setDraft} />
    </Sheet>
  );
}

function describeTarget({ source, sighting }: RemoteTarget, units: UnitSystem): string {
  if (!source) return 'Waiting for your GPS position…';
  if (!sighting) return 'Enter the range and bearing.';
  const distance = formatRange(
    calculateHorizontalDistanceM(sighting.rangeM, sighting.inclinationDeg),
    units,
  );
  const lateralError = formatRange(calculateSightingError(source, sighting).lateralM, units);
  return `${distance} ${formatCardinalPoint(sighting.bearingDeg)}, within ${lateralError} left or right`;
}
