import { X } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import type { ReactNode } from 'react';
import { useReturnFocus } from './useReturnFocus';

interface DialogProps {
  title: string;
  description: string;
  onClose: () => void;
  /** The fixed row of buttons below the scrolling body. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, description, onClose, actions, children }: DialogProps): ReactNode {
  // Radix restores focus only to its own trigger, and these dialogs open from application state.
  useReturnFocus();

  return (
    <RadixDialog.Root open onOpenChange={onClose}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-40 flex items-center justify-center bg-backdrop p-2 sm:p-4">
          <RadixDialog.Content className="surface relative flex max-h-full w-120 min-w-0 flex-col gap-4 rounded-sheet py-6 outline-none">
            <RadixDialog.Close
              aria-label="Close"
              className="absolute top-5 right-4 grid size-9 place-items-center rounded-sm text-secondary-text hover:bg-pressed"
            >
              <X />
            </RadixDialog.Close>
            <div className="pr-14 pl-6">
              <RadixDialog.Title className="title text-[28px] leading-8">{title}</RadixDialog.Title>
              <RadixDialog.Description className="mt-1 wrap-anywhere text-secondary-text">
                {description}
              </RadixDialog.Description>
            </div>
            {/* Focusable so that the keyboard can scroll a body that has no controls. */}
            <div
              tabIndex={0}
              className="flex flex-col gap-4 overflow-y-auto px-6 py-1 -outline-offset-2 empty:hidden"
            >
              {children}
            </div>
            {actions && <div className="flex flex-wrap justify-end gap-2 px-6">{actions}</div>}
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}
