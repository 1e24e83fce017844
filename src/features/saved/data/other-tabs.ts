/** On a phone, nothing else writes to the app's storage. */
export function watchOtherTabs(
  _key: string,
  _listener: () => void,
  _signal: AbortSignal,
): void {}
