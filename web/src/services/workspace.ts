import type { ProFeature } from '@sidehill/core/account';
import type { Position } from '@sidehill/core/geodesy';
import { createStore, type StoreApi } from 'zustand';
import type { SavedRecord } from '../storage/recordCache';

/** What the card over the map shows. The map has one mode at a time. */
export type PanelState =
  | { kind: 'point'; position: Position; name?: string }
  | { kind: 'selection'; keys: ReadonlySet<string> }
  | { kind: 'editor'; savedRecord: SavedRecord }
  | { kind: 'tool'; toolId: string; startPosition?: Position };

type DialogState =
  | { kind: 'account' | 'signOut' | 'deleteAccount' | 'shortcuts' }
  | { kind: 'upgrade'; feature: ProFeature }
  | { kind: 'import'; files?: File[] }
  | { kind: 'export' }
  | { kind: 'delete'; savedRecords: SavedRecord[] }
  | { kind: 'discard'; nextPanel: PanelState | null };

export interface WorkspaceState {
  panel: PanelState | null;
  dialog: DialogState | null;
  /** Whether leaving `panel` would lose input. */
  hasUnsavedChanges: boolean;
}

export interface WorkspaceService {
  store: StoreApi<WorkspaceState>;
  /** Shows `panel`, or none for null. With unsaved changes it asks first, and returns false. */
  requestPanel(panel: PanelState | null): boolean;
  /** Shows `panel` without asking. */
  replacePanel(panel: PanelState | null): void;
  setHasUnsavedChanges(hasUnsavedChanges: boolean): void;
  openDialog(dialog: DialogState): void;
  closeDialog(): void;
}

export function createWorkspaceService(): WorkspaceService {
  const store = createStore<WorkspaceState>(() => ({
    panel: null,
    dialog: null,
    hasUnsavedChanges: false,
  }));

  return {
    store,
    requestPanel(panel) {
      const { hasUnsavedChanges } = store.getState();
      store.setState(
        hasUnsavedChanges ? { dialog: { kind: 'discard', nextPanel: panel } } : { panel },
      );
      return !hasUnsavedChanges;
    },
    replacePanel: (panel) => store.setState({ panel }),
    setHasUnsavedChanges: (hasUnsavedChanges) => store.setState({ hasUnsavedChanges }),
    openDialog: (dialog) => store.setState({ dialog }),
    closeDialog: () => store.setState({ dialog: null }),
  };
}

export function createSelectionPanel(keys: Iterable<string>): PanelState | null {
  const keySet = new Set(keys);
  return keySet.size > 0 ? { kind: 'selection', keys: keySet } : null;
}
