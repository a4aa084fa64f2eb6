import { formatCoordinates } from '@sidehill/core/coordinates';
import type { Position } from '@sidehill/core/geodesy';
import { Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { toast } from 'sonner';
import { useUser } from '../../services/hooks';
import { IconButton } from '../../ui/IconButton';

export function Coordinates({ position }: { position: Position }): ReactNode {
  const text = formatCoordinates(position, useUser().coordFormat);

  async function copyText(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      toast('Coordinates copied');
    } catch {
      toast.error("Your browser didn't allow copying. Select the coordinates instead.");
    }
  }

  return (
    <div className="flex items-center justify-between rounded-sm bg-subdued pl-3">
      <span className="font-mono text-[13px] select-all">{text}</span>
      <IconButton icon={Copy} label="Copy coordinates" onClick={() => void copyText()} />
    </div>
  );
}
