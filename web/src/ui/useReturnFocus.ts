import { useEffect, useState } from 'react';

/** On unmount, returns focus to the element that had it on mount, unless another has taken it. */
export function useReturnFocus(): void {
  const [opener] = useState(document.activeElement);

  useEffect(
    () => () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );
}
