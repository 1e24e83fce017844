import { useEffect, type RefObject } from 'react';
import type { HoldStore } from './hold';

/** Stops the browser from also making a scroll, a menu or a click of a gesture. */
export function useBrowserGuard(
  view: RefObject<HTMLElement | null>,
  hold: HoldStore,
): void {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: false, signal: listening.signal };
    const list = view.current;
    let hasHeld = false;

    const block = (event: Event): void => {
      if (hold.getState() && event.cancelable) event.preventDefault();
    };
    // Moves keep going to the touched element, even once it has left the page.
    const follow = ({ target }: TouchEvent): void =>
      target?.addEventListener('touchmove', block, options);
    // A click that comes from the keyboard has a `detail` of 0.
    const swallow = (click: MouseEvent): void => {
      if (hasHeld && click.detail > 0) click.stopPropagation();
    };
    const startOver = (): void => void (hasHeld = hold.getState() !== null);

    list?.addEventListener('pointerdown', startOver, options);
    list?.addEventListener('touchstart', follow, options);
    list?.addEventListener('touchmove', block, options);
    list?.addEventListener('contextmenu', block, options);
    list?.addEventListener('click', swallow, options);
    const unsubscribe = hold.subscribe((held) => {
      if (held) hasHeld = true;
    });
    return () => {
      listening.abort();
      unsubscribe();
    };
  }, [view, hold]);
}
