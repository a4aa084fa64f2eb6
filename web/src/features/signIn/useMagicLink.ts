import { useEffect, useState } from 'react';
import { type MagicLink, parseMagicLink } from './magicLink';

function readMagicLink(): MagicLink | null {
  return parseMagicLink(new URL(location.href));
}

/** Returns the link that the page was opened with. Dismissing it removes the code from the URL. */
export function useMagicLink(): { magicLink: MagicLink | null; dismissMagicLink: () => void } {
  const [magicLink, setMagicLink] = useState(readMagicLink);

  // A second link in the same tab differs only in its fragment, so the page does not reload.
  useEffect(() => {
    const handleHashChange = (): void => setMagicLink(readMagicLink());
    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  }, []);

  function dismissMagicLink(): void {
    history.replaceState(null, '', '/');
    setMagicLink(null);
  }

  return { magicLink, dismissMagicLink };
}
