/** Tells the listener when another browser tab changes or erases an entry. */
export function watchOtherTabs(
  key: string,
  listener: () => void,
  signal: AbortSignal,
): void {
  const onChange = (event: StorageEvent): void => {
    if (event.key === key) listener();
  };
  window.addEventListener('storage', onChange, { signal });
}
