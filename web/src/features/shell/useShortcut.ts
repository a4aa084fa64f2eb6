import { useHotkeys } from 'react-hotkeys-hook';
import { useAccount } from '../../services/context';
import { useIsSignedIn } from '../../services/hooks';

/**
 * Calls `handler` for `keys`, in the syntax of react-hotkeys-hook. A dialog or an expired session
 * suspends every shortcut, and a form field every shortcut but Escape.
 */
export function useShortcut(keys: string | string[], handler: () => unknown): void {
  const { workspace } = useAccount();
  const isSignedIn = useIsSignedIn();

  useHotkeys(
    keys,
    (event) => {
      const isTyping =
        event.target instanceof Element && event.target.matches('input, select, textarea');
      if (event.defaultPrevented || workspace.store.getState().dialog) return;
      if (isTyping && event.key !== 'Escape') return;
      event.preventDefault();
      handler();
    },
    { enabled: isSignedIn, enableOnFormTags: true },
  );
}
