import { useEffect } from 'react';

/** Stops the browser from turning a touch drag into a scroll. */
export function useScrollLock(isLocked: () => boolean): void {
  useEffect(() => {
    const block = (event: Event): void => {
      if (isLocked() && event.cancelable) event.preventDefault();
    };
    // Moves keep going to the touched element, even once it has left the page.
    const follow = ({ target }: TouchEvent): void =>
      target?.addEventListener('touchmove', block, { passive: false });

    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    document.addEventListener('touchstart', follow, options);
    document.addEventListener('touchmove', block, options);
    document.addEventListener('contextmenu', block, options);
    return () => listening.abort();
  }, [isLocked]);
}
