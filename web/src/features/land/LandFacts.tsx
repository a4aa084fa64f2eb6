import type { Position } from '@sidehill/core/geodesy';
import { getLandColor } from '@sidehill/core/mapStyle';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useThemeName } from '../../ui/useThemeName';
import { LandSwatch } from './LandSwatch';
import { useLandInfo } from './useLandInfo';

/** Below this zoom, small parcels are simplified or absent. */
const MIN_RELIABLE_ZOOM = 10;

/** Lists the owner, access, hunting unit and data source at `position`. */
export function LandFacts({ position }: { position: Position }): ReactNode {
  const reading = useLandInfo(position);
  const themeName = useThemeName();

  if (!reading) return <p className="text-secondary-text">Looking up the land…</p>;
  if (reading.zoom < MIN_RELIABLE_ZOOM) {
    return <p className="text-secondary-text">Zoom in to see who owns this land.</p>;
  }
  const { landClass, access, ownerText, nameText, accessText, unitText, sourceText } =
    reading.landInfo;
  return (
    <dl className="grid grid-cols-[auto_1fr] gap-x-5 gap-y-2 wrap-anywhere [&>dt]:whitespace-nowrap [&>dt]:text-secondary-text">
      <dt>Owner</dt>
      <dd>
        <span className="flex items-center gap-2 font-semibold">
          {landClass && <LandSwatch color={getLandColor(landClass, themeName)} swatch="tint" />}
          {ownerText}
        </span>
        {nameText}
      </dd>
      <dt>Access</dt>
      <dd
        className={clsx(
          access === 'closed' && 'font-semibold text-error-text',
          access === 'restricted' && 'font-semibold text-warning-text',
        )}
      >
        {accessText}
      </dd>
      <dt>Unit</dt>
      <dd>{unitText}</dd>
      {sourceText && (
        <>
          <dt>Source</dt>
          <dd>{sourceText}</dd>
        </>
      )}
    </dl>
  );
}
