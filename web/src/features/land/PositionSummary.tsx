import { formatCoordinates } from '@sidehill/core/coordinates';
import type { Position } from '@sidehill/core/geodesy';
import { formatElevation } from '@sidehill/core/units';
import { useQuery } from '@tanstack/react-query';
import { Copy, Mountain } from 'lucide-react';
import type { ReactNode } from 'react';
import { toast } from 'sonner';
import { useUser } from '../../services/hooks';
import { IconButton } from '../../ui/IconButton';
import { fetchElevationM } from './fetchElevation';

/** The coordinates of `position`, and the elevation of the ground there. */
export function PositionSummary({ position: { lat, lon } }: { position: Position }): ReactNode {
  const { coordFormat, units } = useUser();
  const text = formatCoordinates({ lat, lon }, coordFormat);
  const { data: elevationM = null } = useQuery({
    queryKey: ['elevation', lat, lon],
    queryFn: () => fetchElevationM({ lat, lon }),
  });

  return (
    <div className="flex items-center rounded-sm bg-subdued px-3 text-[13px] whitespace-nowrap">
      <span className="font-mono select-all">{text}</span>
      <IconButton
        icon={Copy}
        label="Copy coordinates"
        className="*:size-4"
        onClick={() => void copyCoordinates(text)}
      />
      {elevationM !== null && (
        <span title="Ground elevation" className="ml-auto flex items-center gap-1 font-semibold">
          <Mountain className="size-3.5 text-secondary-text" />
          {formatElevation(elevationM, units)}
        </span>
      )}
    </div>
  );
}

async function copyCoordinates(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    toast('Coordinates copied');
  } catch {
    toast.error("Your browser didn't allow copying. Select the coordinates instead.");
  }
}
