import { useEffect } from 'react';
import { useAccount } from '../../services/context';

/** While `hasUnsavedChanges`, leaving the panel or the page asks for confirmation. */
export function useUnsavedChanges(hasUnsavedChanges: boolean): void {
  const { workspace } = useAccount();

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    const confirmUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    workspace.setHasUnsavedChanges(true);
    window.addEventListener('beforeunload', confirmUnload);
    return () => {
      workspace.setHasUnsavedChanges(false);
      window.removeEventListener('beforeunload', confirmUnload);
    };
  }, [workspace, hasUnsavedChanges]);
}
