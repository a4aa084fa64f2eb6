import type { ReactNode } from 'react';
import { Toaster } from 'sonner';

export function Toasts(): ReactNode {
  return (
    <Toaster
      position="top-right"
      offset={{ top: 12, right: 74 }}
      toastOptions={{
        unstyled: true,
        classNames: {
          toast:
            'control-plate flex min-h-12.5 w-full items-center gap-2 bg-map-control pl-4 font-sans backdrop-blur-lg',
          content: 'flex-1 py-2 pr-3',
          actionButton:
            'h-10 rounded-sm bg-map-control-border px-3.5 font-semibold hover:bg-accent hover:text-on-accent',
        },
      }}
    />
  );
}
