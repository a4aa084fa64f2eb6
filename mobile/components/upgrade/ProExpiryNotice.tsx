import { formatDuration } from 'date-fns/formatDuration';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

interface ProExpiryNoticeProps {
  remainingDays: number;
  onPress?: () => void;
}

export function ProExpiryNotice({ remainingDays, onPress }: ProExpiryNoticeProps): ReactNode {
  return (
    <Notice
      tone="warning"
      message={`Pro ends within ${formatDuration({ days: remainingDays })}. Renew before you head out, or your offline maps will stop working.`}
      onPress={onPress}
    />
  );
}
