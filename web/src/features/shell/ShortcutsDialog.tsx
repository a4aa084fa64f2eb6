import type { ReactNode } from 'react';
import { useAccount } from '../../services/context';
import { Dialog } from '../../ui/Dialog';
import { Section } from '../../ui/Section';
import { MAP_TOOLS } from './mapTools';

const MODIFIER = navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl';

/** The keys of each action, by section. */
const SHORTCUTS: Record<string, Record<string, string[]>> = {
  Tools: {
    Search: ['/'],
    ...Object.fromEntries(
      MAP_TOOLS.map(({ label, shortcut }) => [label, [shortcut.toUpperCase()]]),
    ),
    Undo: [MODIFIER, 'Z'],
    Close: ['Esc'],
  },
  Map: {
    'Go to the map': ['G'],
    'Click the crosshair': ['Enter'],
    Pan: ['←', '↑', '↓', '→'],
    Zoom: ['+', '−'],
    'Next base map': ['B'],
    '3D terrain': ['T'],
  },
  'Saved items': {
    Browse: ['↑', '↓'],
    'Select several': ['Shift', '↓'],
    'Select all': [MODIFIER, 'A'],
    Edit: ['E'],
    Delete: ['Delete'],
  },
};

export function ShortcutsDialog(): ReactNode {
  const { workspace } = useAccount();

  return (
    <Dialog
      title="Keyboard shortcuts"
      description="Tab to a pin or a point of a shape, and the arrow keys move it."
      onClose={workspace.closeDialog}
    >
      {Object.entries(SHORTCUTS).map(([title, actions]) => (
        <Section key={title} title={title}>
          <dl className="grid sm:grid-cols-2 gap-x-8 gap-y-1.5">
            {Object.entries(actions).map(([action, keys]) => (
              <div key={action} className="flex items-center justify-between">
                <dt>{action}</dt>
                <dd className="flex gap-1">
                  {keys.map((key) => (
                    <kbd key={key} className="keycap">
                      {key}
                    </kbd>
                  ))}
                </dd>
              </div>
            ))}
          </dl>
        </Section>
      ))}
    </Dialog>
  );
}
