import { X } from 'lucide-react';
import { type ReactNode, useId } from 'react';
import { useAccount } from '../../services/context';
import { IconButton } from '../../ui/IconButton';
import { useReturnFocus } from '../../ui/useReturnFocus';
import { useShortcut } from './useShortcut';

interface PanelProps {
  title: string;
  subtitle?: string;
  /** Shown before the title. */
  badge?: ReactNode;
  /** The fixed row of buttons below the scrolling body. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The card over the map. Its close button and Escape end the current mode. */
export function Panel({ title, subtitle, badge, actions, children }: PanelProps): ReactNode {
  const { workspace } = useAccount();
  const titleId = useId();
  const closePanel = (): boolean => workspace.requestPanel(null);
  useShortcut('escape', closePanel);
  useReturnFocus();

  return (
    <section
      aria-labelledby={titleId}
      className="surface flex min-h-0 flex-col @max-2xl:mt-auto @max-2xl:max-h-[55%]"
    >
      <header className="flex items-center gap-3 pt-3 pr-2 pb-2 pl-4">
        {badge}
        <div className="min-w-0 flex-1">
          <h2 id={titleId} className="title text-2xl leading-6.5">
            {title}
          </h2>
          {subtitle && <p className="mt-0.5 text-[13px] text-secondary-text">{subtitle}</p>}
        </div>
        <IconButton
          icon={X}
          label="Close"
          shortcut="Esc"
          className="self-start"
          onClick={closePanel}
        />
      </header>
      {/* Focusable so that the keyboard can scroll a body that has no controls. */}
      <div
        tabIndex={0}
        className="flex flex-col gap-4 overflow-y-auto px-4 pt-1 pb-4 -outline-offset-2"
      >
        {children}
      </div>
      {actions && (
        <footer className="flex items-center gap-2 border-t border-border px-4 py-3">
          {actions}
        </footer>
      )}
    </section>
  );
}
