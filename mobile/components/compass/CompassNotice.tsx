import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { HeadingState } from '@/lib/heading/headingService';

/** Says why the heading cannot be trusted, and renders nothing when it can. */
export function CompassNotice({ status }: Pick<HeadingState, 'status'>): ReactNode {
  if (status === 'unavailable') return <Notice message="This phone has no compass sensor." />;
  return (
    status === 'disturbed' && (
      <Notice
        tone="warning"
        message="Calibrate the compass: move away from your rifle, truck and magnets, and wave the phone in a figure 8."
      />
    )
  );
}
