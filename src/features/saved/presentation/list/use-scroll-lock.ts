/** On a phone, an active gesture already cancels the list's own scrolling. */
export function useScrollLock(_isLocked: () => boolean): void {}
