import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/lib/services/hooks';

export function CompassWarning(): ReactNode {
  const isDisturbed = useStore(useServices().heading.store, ({ status }) => status === 'disturbed');
  return (
    isDisturbed && (
      <Notice
        tone="warning"
        message="The compass may be wrong. Move the phone away from your rifle and magnets."
      />
    )
  );
}
