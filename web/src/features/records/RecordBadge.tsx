import { MARKER_ICON_PATHS, MARKER_ICON_VIEW_BOX } from '@sidehill/core/markerIcons';
import {
  DEFAULT_RECORD_COLOR,
  type MarkerIcon,
  RECORD_COLOR_STYLES,
  type RecordColor,
} from '@sidehill/core/records';
import { clsx } from 'clsx';
import { Circle, Footprints, Pentagon, Spline, Star } from 'lucide-react';
import type { ReactNode } from 'react';
import type { SavedRecord } from '../../storage/recordCache';

const SHAPE_ICONS = { line: <Spline />, polygon: <Pentagon />, circle: <Circle /> };

/** A record's icon on its colour: round for a point, as on the map, and square otherwise. */
export function RecordBadge({ savedRecord }: { savedRecord: SavedRecord }): ReactNode {
  const { type, record } = savedRecord;
  switch (type) {
    case 'marker':
      return <MarkerBadge icon={record.icon} color={record.color} />;
    case 'shape':
      return <Badge color={record.color ?? DEFAULT_RECORD_COLOR}>{SHAPE_ICONS[record.type]}</Badge>;
    case 'track':
      return (
        <Badge color={record.color}>
          <Footprints />
        </Badge>
      );
    case 'favorite':
      return (
        <Badge color="black" isRound>
          <Star className="size-4 fill-current" />
        </Badge>
      );
  }
}

export function MarkerBadge({ icon, color }: { icon: MarkerIcon; color: RecordColor }): ReactNode {
  return (
    <Badge color={color} isRound>
      <MarkerGlyph icon={icon} />
    </Badge>
  );
}

export function MarkerGlyph({ icon }: { icon: MarkerIcon }): ReactNode {
  return (
    <svg aria-hidden viewBox={MARKER_ICON_VIEW_BOX} className="size-5.5 fill-current">
      <path d={MARKER_ICON_PATHS[icon]} />
    </svg>
  );
}

interface BadgeProps {
  color: RecordColor;
  isRound?: boolean;
  children: ReactNode;
}

function Badge({ color, isRound = false, children }: BadgeProps): ReactNode {
  const { fill, glyph } = RECORD_COLOR_STYLES[color];
  return (
    <span
      className={clsx(
        'grid size-8.5 shrink-0 place-items-center inset-ring inset-ring-text/20 night:bg-accent! night:text-on-accent!',
        isRound ? 'rounded-pill' : 'rounded-sm',
      )}
      style={{ background: fill, color: glyph }}
    >
      {children}
    </span>
  );
}
